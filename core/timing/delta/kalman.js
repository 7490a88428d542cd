/**
 * A Kalman filter, changed by one small linear step at a time. Given a `journal` (an array), it
 * notes the steps there, for `createSmoother` to walk back over.
 */
export const createKalman = (state, covariance, journal) => {
  let size = state.length;

  /** Adds states that start at zero with these variances, and are independent of the rest. */
  const addStates = (variances) => {
    for (const variance of variances) {
      covariance.push(new Array(size).fill(0));
      for (const row of covariance) row.push(0);
      covariance[size][size] = variance;
      size = state.push(0);
    }
  };

  /** state[target] = keep * state[target] + take * state[source] */
  const transition = (target, keep, source, take) => {
    state[target] = keep * state[target] + take * state[source];
    const own = covariance[target];
    const other = covariance[source];
    const variance =
      keep * keep * own[target] + 2 * keep * take * own[source] + take * take * other[source];
    for (let i = 0; i < size; i++) covariance[i][target] = own[i] = keep * own[i] + take * other[i];
    own[target] = variance;
    filter.journal?.push({ target, keep, source, take });
  };

  /** Adds process noise to two states: a variance to each, and their covariance. */
  const addNoise = (one, other, ownVariance, otherVariance, shared) => {
    covariance[one][one] += ownVariance;
    covariance[other][other] += otherVariance;
    covariance[one][other] = covariance[other][one] += shared;
  };

  /** Adds process noise that moves the states `indexes` together, along `direction`. */
  const addNoiseAlong = (indexes, direction, variance) =>
    indexes.forEach((row, i) =>
      indexes.forEach(
        (column, j) => (covariance[row][column] += variance * direction[i] * direction[j]),
      ),
    );

  /**
   * One measurement, which moves with the five states `indexes` by `jacobian`. An innovation of
   * over `sigmas` is put down to a sudden change in the first of them. Returns the innovation's
   * square over its expected variance.
   */
  const observe = (indexes, jacobian, innovation, noise, sigmas) => {
    const { 0: first, 1: second, 2: third, 3: fourth, 4: fifth } = indexes;
    const { 0: a, 1: b, 2: c, 3: d, 4: e } = jacobian;
    // The covariance of each state with the measurement.
    const cross = [];
    for (let i = 0; i < size; i++) {
      const row = covariance[i];
      cross[i] =
        a * row[first] + b * row[second] + c * row[third] + d * row[fourth] + e * row[fifth];
    }
    let variance = noise;
    for (let i = 0; i < indexes.length; i++) variance += jacobian[i] * cross[indexes[i]];
    const normalised = (innovation * innovation) / variance;
    const excess = (innovation * innovation) / (sigmas * sigmas) - variance;
    if (excess > 0) {
      covariance[first][first] += excess / (a * a);
      cross[first] += excess / a;
      variance += excess;
    }
    for (let i = 0; i < size; i++) {
      const gain = cross[i] / variance;
      if (gain === 0) continue;
      const row = covariance[i];
      state[i] += gain * innovation;
      for (let j = 0; j <= i; j++) covariance[j][i] = row[j] -= gain * cross[j];
    }
    filter.journal?.push({ indexes, jacobian, innovation, variance, cross });
    return normalised;
  };

  /** A filter that runs on from here by itself, with no journal. */
  const fork = () =>
    createKalman(
      state.slice(),
      covariance.map((row) => row.slice()),
      null,
    );

  const filter = {
    state,
    covariance,
    journal,
    addStates,
    transition,
    addNoise,
    addNoiseAlong,
    observe,
    fork,
  };
  return filter;
};

/**
 * The Bryson-Frazier smoother, which inverts no matrix. `undo` takes a journal's steps, last first.
 * `correctionOf` then gives what the later measurements add to a state with that covariance row.
 */
export const createSmoother = (size) => {
  const adjoint = new Array(size).fill(0);
  const correctionOf = (row) => {
    let sum = 0;
    for (let i = 0; i < row.length; i++) sum += row[i] * adjoint[i];
    return sum;
  };
  const undo = (step) => {
    if (step.cross) {
      const { indexes, jacobian } = step;
      const weight = (step.innovation - correctionOf(step.cross)) / step.variance;
      for (let i = 0; i < indexes.length; i++) adjoint[indexes[i]] += jacobian[i] * weight;
    } else {
      const carried = adjoint[step.target];
      adjoint[step.target] = step.keep * carried;
      adjoint[step.source] += step.take * carried;
    }
  };
  return { undo, correctionOf };
};
