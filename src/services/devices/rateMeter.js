const WINDOW_MS = 4000;
const MAX_MARKS = 256;

/** The rate of the last few seconds, from the times given to `mark`. */
export const createRateMeter = () => {
  let marks = [];
  return {
    mark: (tMs) => {
      if (tMs < marks[marks.length - 1]) marks = [];
      marks.push(tMs);
      while (tMs - marks[0] > WINDOW_MS || marks.length > MAX_MARKS) marks.shift();
    },
    hz: () => {
      const spanMs = marks[marks.length - 1] - marks[0];
      return spanMs > 0 ? Math.round(((marks.length - 1) * 10_000) / spanMs) / 10 : 0;
    },
  };
};
