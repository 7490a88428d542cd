/** Turns a clock that wraps every `periodMs` (the day, the GPS week) into one that runs on. */
export const createUnwrapper = (periodMs) => {
  let last = null;
  return (ms) => {
    last = last === null ? ms : ms + periodMs * Math.round((last - ms) / periodMs);
    return last;
  };
};
