// About a third of a 16 ms frame.
const BUDGET_US = 5000;

/**
 * Long work, spread over the fixes that follow so that none of them blocks the screen. A job is a
 * generator that yields the rough cost of each step in microseconds, as measured with no JIT. No
 * clock is read, so a replay does the same work at the same fixes as the drive did.
 */
export const createJobs = () => {
  const queue = [];
  const work = (budgetUs = BUDGET_US) => {
    let spentUs = 0;
    while (queue.length > 0 && spentUs < budgetUs) {
      const { done, value } = queue[0].next();
      if (done) queue.shift();
      else spentUs += value;
    }
  };
  return { add: (job) => queue.push(job), work, finish: () => work(Infinity) };
};

/** Yielded before and after a step that cannot be split, it gives that step a fix of its own. */
export const WHOLE_BUDGET_US = BUDGET_US;

export const runNow = (job) => {
  for (;;) {
    const { done, value } = job.next();
    if (done) return value;
  }
};

const BATCH = 64;

/** A loop as part of a job; `costUs` is the cost of one round. */
export function* repeat(count, costUs, round) {
  for (let from = 0; from < count; from += BATCH) {
    const to = Math.min(count, from + BATCH);
    for (let index = from; index < to; index++) round(index);
    yield (to - from) * costUs;
  }
}
