export const removalId = (path) => `remove:${path}`;

/** Runs a job from `addRemoval`. What the server does not have is as good as deleted. */
export const sendRemoval = ({ payload: { path, headers, onceKey } }, { call }) =>
  call("DELETE", path, { headers: { ...headers, "idempotency-key": onceKey } }).catch((error) => {
    if (error.code !== "not_found") throw error;
  });
