import { LIVE_REFUSALS, TRY_AGAIN_LATER } from "../../core/api/liveStream.js";

export const CHECK_EVERY_MS = 30_000;

/** What the sockets of cars and watchers share: ways to end, and work that ends with them. */
export const manageConnection = (socket, log) => {
  const cleanUps = [];
  let isAlive = true;

  const isOpen = () => socket.readyState === socket.OPEN;
  const close = (code, reason) => {
    // A paused socket would not hear the answer.
    socket.resume();
    socket.close(code, reason);
  };
  const onClose = (cleanUp) =>
    socket.readyState === socket.CLOSED ? cleanUp() : cleanUps.push(cleanUp);
  const fail = (error) => {
    if (isOpen()) log.error(error);
    close(TRY_AGAIN_LATER, "serverError");
  };
  const every = (intervalMs, work) => {
    const run = () => {
      timer = setTimeout(run, intervalMs);
      work()?.catch(fail);
    };
    // Connections that open together, as after a restart, must not do their work together.
    let timer = setTimeout(run, Math.random() * intervalMs);
    onClose(() => clearTimeout(timer));
  };

  socket.on("close", () => cleanUps.forEach((cleanUp) => cleanUp()));
  for (const sign of ["pong", "message"]) socket.on(sign, () => (isAlive = true));
  every(CHECK_EVERY_MS, () => {
    if (!isAlive) return socket.terminate();
    isAlive = false;
    socket.ping();
  });

  return {
    isOpen,
    onClose,
    every,
    fail,
    refuse: (name, reason = name) => close(LIVE_REFUSALS[name], reason),
    putOff: (reason) => close(TRY_AGAIN_LATER, reason),
  };
};
