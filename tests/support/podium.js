import { once } from "node:events";
import { createServer } from "node:net";
import { createInterface } from "node:readline";

/**
 * A stand-in for Podium's telemetry socket, on loopback. It takes keys that begin with "good", and
 * hangs up on others as the real one is reported to. `samples` holds each record by channel name.
 */
export const startPodium = async ({ heartbeatMs = 50, onSample } = {}) => {
  const [sockets, samples, auths] = [new Set(), [], []];
  let isDown = false;

  const server = createServer((socket) => {
    if (isDown) return socket.destroy();
    const write = (message) => socket.write(`${JSON.stringify(message)}\n`);
    let [key, names, lt] = [null, null, 0];
    const timer = setInterval(() => names && write({ hb: { lt } }), heartbeatMs);
    sockets.add(socket);
    socket.on("error", () => {});
    socket.on("close", () => {
      clearInterval(timer);
      sockets.delete(socket);
    });
    createInterface({ input: socket })
      .on("error", () => {})
      .on("line", (line) => {
        const { cmd, s: record } = JSON.parse(line);
        if (cmd) {
          auths.push(cmd.auth);
          key = cmd.auth.deviceId;
          return key.startsWith("good")
            ? write({ status: "ok", utc: Date.now(), lt })
            : socket.end();
        }
        if (record.meta) return void (names = record.meta.map(({ nm }) => nm));
        const present = names.filter((_, index) => record.d.at(-1) & (1 << index));
        const sample = Object.fromEntries(present.map((name, index) => [name, record.d[index]]));
        lt = record.t;
        return onSample ? onSample(sample, key) : samples.push(sample);
      });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const hangUp = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `tcp://127.0.0.1:${server.address().port}`,
    samples,
    auths,
    setDown: (next) => (isDown = next) && hangUp(),
    stop: () => {
      hangUp();
      server.close();
    },
  };
};
