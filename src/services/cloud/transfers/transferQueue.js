import EventEmitter from "eventemitter3";
import { newId } from "../../../utils/ids.js";
import { createObservable, subscribeToAll } from "../../../utils/observable.js";
import { cancelledError, signedOutError } from "../apiError.js";
import { remainingBytes } from "./jobStatus.js";
import { createJobStore, jobKey } from "./jobStore.js";
import { allowanceFor } from "./pacing.js";
import { removalId, sendRemoval } from "./removal.js";
import { createTransferRunner, QUEUED } from "./transferRunner.js";

const AT_ONCE_MS = 5000;

/**
 * All that waits to be sent to a server, fetched from it or deleted there. It survives restarts.
 * Each job has an owner, and is seen and run only under that owner. A job's type names a handler,
 * `{kind, run, discard?, onState?, onEnd?}`; docs/data-use.md describes them.
 */
export const createTransferQueue = (dependencies) => {
  const { db, traffic, network, account, storage, onFailure, now = Date.now } = dependencies;
  const handlers = new Map([["removal", { kind: "api", run: sendRemoval }]]);
  const endings = new EventEmitter();
  const view = createObservable([]);
  let stops = [];
  let lastAskedAt = 0;

  const describe = (job) => {
    const reason = runner.reasonOf(job);
    const queuedStatus = reason ? "waiting" : runner.isRunning(job) ? "running" : "queued";
    const status = job.state === "queued" ? queuedStatus : job.state;
    return { ...job, status, reason, remainingBytes: remainingBytes(job) };
  };
  const publish = () => view.set(store.all().filter(runner.isShown).map(describe));
  const find = (id) => view.get().find((job) => job.id === id);

  const setState = async (key, changes) => {
    await store.update(key, changes);
    const job = store.get(key);
    if (job) await handlers.get(job.type)?.onState?.(job);
  };

  const end = async (job, error) => {
    const ended = store.remove(job.key).then(async () => {
      if (job.partial) await storage.files.deleteFile(job.partial.ref);
      await handlers.get(job.type)?.onEnd?.(job);
    });
    endings.emit(job.key, ended, error);
    await ended;
  };

  const store = createJobStore(db, publish);
  const runner = createTransferRunner({ store, handlers, setState, end, publish }, dependencies);

  const change = async (job, changes) => {
    if (!job) return;
    const saved = setState(job.key, changes);
    runner.pump();
    await saved;
  };

  const changeWhere = (matches, changes) => {
    for (const job of store.all().filter(matches)) {
      change(job, changes).catch((error) => onFailure(error, job));
    }
  };

  const mayPass = (job) => job.state === "failed" && job.error.temporary;
  const retryAll = () => {
    runner.slowDown();
    if (network.get().online) changeWhere(mayPass, { retryAt: now() });
  };

  const consentFor = (job) => ({
    network: traffic.networkKind(),
    bytes: allowanceFor(remainingBytes(job)),
  });

  const cancelWhere = async (matches, circumstances = {}) => {
    await store.load();
    const jobs = store.all().filter((job) => !job.isCancelled && matches(job));
    // Saved first, so that a cancel which a kill cuts short is finished at the next start.
    await Promise.all(jobs.map((job) => change(job, { state: "paused", isCancelled: true })));
    await finishCancels(jobs, circumstances);
  };

  const finishCancels = async (jobs, circumstances) => {
    for (const { key, type } of jobs) {
      await runner.stopped({ key });
      if (store.get(key)) await handlers.get(type)?.discard?.(store.get(key), circumstances);
      if (store.get(key)?.isCancelled) await end(store.get(key), cancelledError());
    }
  };

  const add = async ({ approved, unlessKnown, owner = account.required().owner, ...fields }) => {
    await store.load();
    const known = store.get(jobKey({ owner, id: fields.id }));
    if (known && unlessKnown) return known.id;
    const { kind } = handlers.get(fields.type);
    const fresh = { kind, direction: "up", offset: 0, furthestOffset: 0, createdAt: now() };
    const job = {
      ...(known ?? { ...fresh, ...fields, owner }),
      ...QUEUED,
      payload: { ...known?.payload, ...fields.payload },
      isAutomatic: fields.isAutomatic,
      isCancelled: false,
      failures: 0,
      askedAt: (lastAskedAt = Math.max(lastAskedAt + 1, now())),
    };
    await store.insert(approved ? { ...job, consent: consentFor(job) } : job);
    await handlers.get(job.type).onState?.(job);
    if (!job.isAutomatic)
      changeWhere((other) => other.direction === "remove" && mayPass(other), QUEUED);
    runner.pump();
    return job.id;
  };

  /** Resolves to true once the job is done or unknown, and to false if `givesUp(job)` first. */
  const follow = (id, givesUp, patienceMs) =>
    new Promise((resolve, reject) => {
      const key = find(id)?.key;
      if (!key) return resolve(true);
      const leave = () => {
        clearTimeout(timer);
        unsubscribe();
        endings.off(key, onEnd);
      };
      const onEnd = (ended, error) => {
        leave();
        ended.then(() => (error ? reject(error) : resolve(true)), reject);
      };
      const giveUp = () => {
        leave();
        resolve(false);
      };
      const look = () => {
        if (store.get(key) && (find(id)?.key !== key || givesUp(find(id)))) giveUp();
      };
      const timer = patienceMs && setTimeout(giveUp, patienceMs);
      const unsubscribe = view.subscribe(look);
      endings.on(key, onEnd);
      look();
    });

  return {
    /** The phone's and the signed-in account's jobs, each with a `status` and a `reason` to wait. */
    get: view.get,
    subscribe: view.subscribe,
    refresh: runner.pump,
    /**
     * `{id, type, title, totalBytes, payload, owner?, kind?, sessionId?}`. A job with that id is
     * resumed, or with `unlessKnown` left as it is.
     */
    add,
    pause: (id) => change(find(id), { state: "paused", consent: null }),
    resume: (id) => change(find(id), { ...QUEUED, failures: 0 }),
    sendNow: (id) => change(find(id), find(id) && { ...QUEUED, consent: consentFor(find(id)) }),
    cancel: (id) => cancelWhere((job) => job.id === id && runner.isShown(job)),
    /** Reaches the jobs of every owner. `circumstances` go to each handler's `discard`. */
    cancelWhere,

    /** Queues `DELETE path`, which is tried until it is done. */
    addRemoval: ({ path, headers, ...fields }) =>
      add({
        id: removalId(path),
        type: "removal",
        ...fields,
        direction: "remove",
        totalBytes: 0,
        payload: { path, headers, onceKey: newId() },
      }),

    /** Rejects if the job is cancelled, or its account signs out. */
    whenDone: async (id) => {
      if (!(await follow(id, () => false))) throw signedOutError();
    },
    /** Resolves to whether the job got done soon, without failing or having to wait. */
    isDoneAtOnce: (id) =>
      follow(id, ({ status }) => !["queued", "running"].includes(status), AT_ONCE_MS),

    define: (type, handler) => {
      handlers.set(type, handler);
      runner.pump();
    },

    adopt: (owner) => store.load().then(() => store.adopt(owner).then(runner.pump)),

    start: async () => {
      await store.load();
      await finishCancels(
        store.all().filter((job) => job.isCancelled),
        {},
      );
      stops = [
        subscribeToAll([traffic, account], runner.pump),
        network.subscribe(retryAll),
        traffic.onWithdrawal(() => changeWhere((job) => job.consent, { consent: null })),
      ];
      runner.turn(true);
      retryAll();
    },

    stop: async () => {
      stops.splice(0).forEach((stop) => stop());
      await runner.turn(false);
    },
  };
};
