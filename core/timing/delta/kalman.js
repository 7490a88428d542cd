/**
 * A Kalman filter over `size` states, changed by one small linear step at a time. Given a
 * `journal` (an array), it notes the steps there, and `hindsight` can then smooth over them.
 */
export const createKalman = (values, variances, journal) => {
  const size = values.length;
  const state = values.slice();
  const covariance = variances.map((variance, i) => values.map((_, j) => (i === j ? variance : 0)));

  /** state[target] = keep * state[target] + take * state[source] */
  const combine = (target, keep, source, take) => {
    state[target] = keep * state[target] + take * state[source];
    const [own, other] = [covariance[target], covariance[source]];
    const variance =
      keep * keep * own[target] + 2 * keep * take * own[source] + take * take * other[source];
    for (let i = 0; i < size; i++) {
      if (i !== target) covariance[i][target] = own[i] = keep * own[i] + take * other[i];
    }
    own[target] = variance;
    journal?.push({ target, keep, source, take });
  };

  /**
   * One measurement, `miss` from what the state foretold, that moves with the states `indexes` by
   * `slopes`. A miss of over `sigmas` is put down to a sudden change in state `indexes[0]`.
   */
  const observe = (indexes, slopes, miss, noise, sigmas) => {
    const link = [];
    const [a, b, c, d] = [
      covariance[indexes[0]],
      covariance[indexes[1]],
      covariance[indexes[2]],
      covariance[indexes[3]],
    ];
    const slopeA = slopes[0];
    const slopeB = slopes[1];
    const slopeC = slopes[2];
    const slopeD = slopes[3];
    for (let i = 0; i < size; i++) {
      link[i] = slopeA * a[i] + slopeB * b[i] + slopeC * c[i] + (d ? slopeD * d[i] : 0);
    }
    let spread = noise;
    for (let i = 0; i < indexes.length; i++) spread += slopes[i] * link[indexes[i]];
    const surprise = (miss * miss) / (sigmas * sigmas) - spread;
    if (surprise > 0) {
      a[indexes[0]] += surprise / (slopeA * slopeA);
      link[indexes[0]] += surprise / slopeA;
      spread += surprise;
    }
    for (let i = 0; i < size; i++) {
      const gain = link[i] / spread;
      const row = covariance[i];
      state[i] += gain * miss;
      for (let j = 0; j <= i; j++) covariance[j][i] = row[j] -= gain * link[j];
    }
    journal?.push({ indexes, slopes, miss, spread, link });
  };

  /** Marks this moment for `hindsight`. */
  const snapshot = (label) =>
    journal.push({ label, state: state.slice(), covariance: covariance.map((row) => row.slice()) });

  return { state, covariance, combine, observe, snapshot };
};

/**
 * Walks a journal backwards (the Bryson-Frazier smoother, which inverts no matrix). Each call takes
 * the next entry, and returns `{label, state}` for a snapshot: the state given all measurements.
 */
export const createHindsight = (size) => {
  const pull = new Array(size).fill(0);
  const along = (vector) => {
    let sum = 0;
    for (let i = 0; i < size; i++) sum += vector[i] * pull[i];
    return sum;
  };
  return (entry) => {
    if (entry.link) {
      const weight = (entry.miss - along(entry.link)) / entry.spread;
      entry.indexes.forEach((index, i) => (pull[index] += entry.slopes[i] * weight));
    } else if (entry.state) {
      const state = entry.state.map((value, i) => value + along(entry.covariance[i]));
      return { label: entry.label, state };
    } else {
      const carried = pull[entry.target];
      pull[entry.target] = entry.keep * carried;
      pull[entry.source] += entry.take * carried;
    }
    return null;
  };
};
