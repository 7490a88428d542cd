/** The value that `share` of `values` lie below; undefined if there are none. */
export const quantile = (values, share) =>
  [...values].sort((a, b) => a - b)[Math.floor(share * (values.length - 1))];
