/**
 * A phone's way to the server, as a `fetch`. `allow(count, fault)` lets that many calls through.
 * The next one is then "held" where it is, "cut" before it arrives, or "lost" on its way back.
 */
export const createLink = ({ isOnline, onRequest }) => {
  let [left, fault] = [Infinity, null];
  const releases = [];
  let onHeld = () => {};

  const hold = (signal) =>
    new Promise((resolve, reject) => {
      releases.push(resolve);
      signal.addEventListener("abort", reject);
      onHeld();
    });

  return {
    /** Resolves if a call is held. */
    allow: (count, thenFault) => {
      [left, fault] = [count, thenFault];
      releases.splice(0).forEach((release) => release());
      return new Promise((resolve) => (onHeld = resolve));
    },

    fetch: async (url, { signal, ...init }) => {
      if (!isOnline()) throw new Error("No network");
      onRequest({ ...init, path: new URL(url).pathname });
      const fate = (left -= 1) < 0 ? fault : null;
      if (fate === "held") await hold(signal);
      else if (fate) left = Infinity;
      if (fate === "cut") throw new Error("Cut");
      // What has set out arrives, though the phone may have stopped waiting for it.
      const reply = await fetch(url, init);
      if (fate !== "lost" && !signal.aborted) return reply;
      await reply.arrayBuffer();
      throw new Error("Reply lost");
    },
  };
};
