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
