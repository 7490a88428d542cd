import { isSameOwner } from "../owners.js";
import { waitReason } from "./jobStatus.js";
import { createPace, mayPassByItself, retryDelayMs } from "./pacing.js";
import { createTransferTools } from "./transferTools.js";

// No event tells of a new month, which lifts the cap.
const LOOK_AGAIN_MS = 60_000;

export const QUEUED = { state: "queued", error: null, retryAt: null };

/** Runs the queue's jobs one at a time, the smallest first. `pump` it after any change. */
export const createTransferRunner = ({ store, handlers, setState, end, publish }, dependencies) => {
  const { account, network, onFailure, now = Date.now, retryDelay = retryDelayMs } = dependencies;
  const pace = createPace(now);
  let isOn = false;
  let active = null;
  let timer = null;

  const isShown = ({ owner }) => owner.userId === null || isSameOwner(owner, account.owner());
  const reasonOf = (job) => {
    const removals = store.all().filter(({ direction }) => direction === "remove");
    return waitReason(job, removals, dependencies);
  };
  const canGo = (job) =>
    isOn && handlers.has(job.type) && isShown(job) && job.state !== "paused" && !reasonOf(job);
  const dueAt = (job) => {
    if (job.state === "queued") return 0;
    return network.get().online ? (job.retryAt ?? Infinity) : Infinity;
  };

  const fail = (job, error, changes) => {
    const madeProgress = job.furthestOffset > active.startedAtOffset;
    const failures = madeProgress ? 1 : job.failures + 1;
    const isCheap = job.direction === "remove" || error.wasFree;
    const delayMs = retryDelay(error, { failures, madeProgress, isCheap });
    pace.reset();
    onFailure(error, job);
    return setState(job.key, {
      ...changes,
      state: "failed",
      failures,
      error: { code: error.code, message: error.message, temporary: mayPassByItself(error) },
      retryAt: delayMs === null ? null : now() + delayMs,
    });
  };

  const run = async (key, controller) => {
    const { signal } = controller;
    const job = () => store.get(key);
    const update = async (changes) => {
      // Only new ground is progress, or a server that keeps forgetting would be retried for ever.
      const furthestOffset = Math.max(job().furthestOffset, changes.offset ?? 0);
      await store.update(key, { ...changes, furthestOffset });
      if (nextJob()?.key !== key) controller.abort();
    };
    const tools = createTransferTools({ job, update, signal, pace }, dependencies);
    try {
      if (job().state === "failed") await setState(key, QUEUED);
      const { askedAt } = job();
      await handlers.get(job().type).run(job(), tools);
      // Asked for again meanwhile, it may have more to do.
      if (job().askedAt === askedAt) await end(job());
    } catch (error) {
      await (signal.aborted
        ? store.update(key, tools.settle())
        : fail(job(), error, tools.settle()));
    }
  };

  const nextJob = () =>
    store
      .all()
      .filter((job) => dueAt(job) <= now() && canGo(job))
      .sort((a, b) => rankOf(a) - rankOf(b))[0];

  // Breaking off costs a call, so a job under way gives way only to a far smaller one.
  const rankOf = ({ key, totalBytes }) =>
    key === active?.key ? totalBytes / 2 - pace.chunkBytes() : totalBytes;

  const pump = () => {
    clearTimeout(timer);
    const next = active ? store.get(active.key) : nextJob();
    if (active && next && !canGo(next)) active.controller.abort();
    if (!active && next) {
      const controller = new AbortController();
      active = { key: next.key, controller, startedAtOffset: next.furthestOffset };
      active.ended = Promise.resolve()
        .then(() => run(next.key, controller))
        .catch((error) => onFailure(error, next))
        .then(() => {
          active = null;
          pump();
        });
    }
    if (!active && isOn && store.all().length > 0) {
      const waitsMs = store.all().flatMap((job) => (canGo(job) ? dueAt(job) - now() : []));
      timer = setTimeout(pump, Math.min(LOOK_AGAIN_MS, ...waitsMs));
    }
    publish();
  };

  return {
    pump,
    isShown,
    reasonOf,
    slowDown: pace.reset,
    isRunning: (job) => active?.key === job.key,
    /** Resolves once a job that may no longer go has stopped. */
    stopped: (job) => (active?.key === job.key ? active.ended : null),
    turn: (on) => {
      isOn = on;
      pump();
      return active?.ended;
    },
  };
};
