// Vectors in the phone's own axes, as arrays of three numbers.

export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

/** a + times * b */
export const plus = (a, b, times = 1) => [
  a[0] + times * b[0],
  a[1] + times * b[1],
  a[2] + times * b[2],
];

export const ZERO = [0, 0, 0];

export const scaled = (a, times) => plus(ZERO, a, times);

export const norm = (a) => Math.sqrt(dot(a, a));

export const unit = (a) => scaled(a, 1 / (norm(a) || 1));

/** The part of `a` that is square to the unit vector `axis`. */
export const squareTo = (a, axis) => plus(a, axis, -dot(a, axis));
