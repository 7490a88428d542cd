import { once } from "node:events";
import { createServer } from "node:net";

const MAX_UNSENT_BYTES = 1024 * 1024;

/** Serves a simulated device's TCP side on loopback. Resolves to `{port, close}`. */
export const serveSimulation = async (simulation, port = 0) => {
  const sockets = new Set();
  const server = createServer({ noDelay: true }, async (socket) => {
    sockets.add(socket);
    socket.on("error", () => socket.destroy());
    socket.on("close", () => sockets.delete(socket));
    // Like a real logger, it drops what a slow client has no room for.
    const send = (bytes) => socket.writableLength < MAX_UNSENT_BYTES && socket.write(bytes);
    try {
      const device = await simulation.transports.tcp.connect("", send, () => socket.end());
      socket.on("data", device.write).on("close", device.close);
    } catch {
      socket.resetAndDestroy();
    }
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  const close = () => {
    sockets.forEach((socket) => socket.destroy());
    return new Promise((resolve) => server.close(resolve));
  };
  return { port: server.address().port, close };
};
