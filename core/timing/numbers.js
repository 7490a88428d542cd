export const clamp = (value, low, high) => (value < low ? low : value > high ? high : value);

export const mix = (from, to, share) => from + share * (to - from);

/** An angle in radians, brought into -π to π. */
export const wrapRadians = (angle) => angle - 2 * Math.PI * Math.round(angle / (2 * Math.PI));

/** Math.hypot guards against overflow, and is several times slower for it. */
export const lengthOf = (x, y) => Math.sqrt(x * x + y * y);

/** The last index from 0 to `count - 1` whose rising `keyAt` is at most `key`; 0 if there is none. */
export const floorIndex = (count, keyAt, key) => {
  let low = 0;
  let high = count - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (keyAt(middle) <= key) low = middle;
    else high = middle - 1;
  }
  return low;
};

export const square = (value) => value * value;

/** The share of a quantity with this memory that is forgotten in `seconds`. */
export const fading = (seconds, memoryS) => 1 - Math.exp(-seconds / memoryS);
