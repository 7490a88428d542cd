import { once } from "node:events";
import { connect, createServer } from "node:net";

/**
 * A loopback relay to a test's server that counts the bytes it carries. It drops the connection
 * each time the bytes sent up pass the next of `cutsAt`, and refuses all while `isDown`.
 */
export const startCountingProxy = async (serverUrl) => {
  const sockets = new Set();
  const proxy = { up: 0, down: 0, cuts: 0, cutsAt: [], isDown: false, dropsReplies: false };

  const listener = createServer({ noDelay: true }, (phone) => {
    const server = connect({ port: new URL(serverUrl).port, host: "127.0.0.1", noDelay: true });
    const drop = () => [phone, server].forEach((socket) => socket.destroy());
    for (const socket of [phone, server]) {
      sockets.add(socket);
      socket.on("error", drop).on("close", () => sockets.delete(socket) && drop());
    }
    phone.on("data", (bytes) => {
      if (proxy.isDown) return drop();
      proxy.up += bytes.length;
      if (!(proxy.up >= proxy.cutsAt[0])) return server.write(bytes);
      proxy.cutsAt.shift();
      proxy.cuts += 1;
      drop();
    });
    server.on("data", (bytes) => {
      if (proxy.dropsReplies) return drop();
      proxy.down += bytes.length;
      phone.write(bytes);
    });
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${listener.address().port}`,
    stop: () => {
      sockets.forEach((socket) => socket.destroy());
      listener.close();
    },
  });
};
