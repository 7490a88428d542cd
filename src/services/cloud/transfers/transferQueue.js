import EventEmitter from "eventemitter3";
import { t } from "../../../../core/text/i18n.js";
import { createObservable, subscribeToAll } from "../../../utils/observable.js";
import { ApiError } from "../apiError.js";
import { createJobStore } from "./jobStore.js";
import { allowanceFor, mayPassByItself, retryDelayMs } from "./pacing.js";
import { newConnection, takeStep } from "./transferStep.js";

const HEADER_ROOM_BYTES = 2000;
const QUEUED = { state: "queued", error: null, retryAt: null };

const remainingBytes = (job) => Math.max(0, job.totalBytes - job.offset);

/**
 * Moves files a chunk at a time, the smallest job first, and survives restarts. A job's type names
 * a handler: `{kind, open, move, finish?, onState?, discard?}`; docs/data-use.md describes them.
 */
export const createTransferQueue = (dependencies) => {
  const { db, api, traffic, network, account, onFailure, now = Date.now } = dependencies;
  const { retryDelay = retryDelayMs } = dependencies;
  const handlers = new Map();
  const connections = new Map();
  const cancelling = new Set();
  const endings = new EventEmitter();
  const view = createObservable([]);
  let active = null;
  let timer = null;
  let unsubscribe = null;

  const waitReason = (job) => {
    if (job.userId && job.userId !== account.get()?.user.id) return "signedOut";
    const bytes = remainingBytes(job) + HEADER_ROOM_BYTES;
    return traffic.check({ kind: job.kind, bytes, approved: job.allowanceBytes > 0 }).reason;
  };

  const describe = (job) => {
    const reason = waitReason(job);
    const queuedStatus = reason ? "waiting" : connections.has(job.id) ? "running" : "queued";
    const status = job.state === "queued" ? queuedStatus : job.state;
    return { ...job, status, reason, remainingBytes: remainingBytes(job) };
  };

  const publish = () => view.set(store.all().map(describe));
  const store = createJobStore(db, publish);

  const setState = async (id, changes) => {
    await store.update(id, changes);
    const job = store.get(id);
    if (job) await handlers.get(job.type)?.onState?.(job, job.state);
  };

  const fail = (id, error, madeProgress) => {
    const job = store.get(id);
    const failures = job.failures + 1;
    const delayMs = retryDelay(error, { failures, madeProgress });
    onFailure(error, job);
    return setState(id, {
      state: "failed",
      failures,
      error: { code: error.code, message: error.message, temporary: mayPassByItself(error) },
      retryAt: delayMs === null ? null : now() + delayMs,
    });
  };

  const advance = async (id, signal) => {
    if (!connections.has(id)) connections.set(id, newConnection());
    const connection = connections.get(id);
    const update = (changes, spentBytes = 0) => {
      const allowanceBytes = Math.max(0, store.get(id).allowanceBytes - spentBytes);
      return store.update(id, { ...changes, allowanceBytes });
    };
    try {
      if (!connection.isOpen) await setState(id, QUEUED);
      const job = store.get(id);
      const handler = handlers.get(job.type);
      if (!(await takeStep({ job, handler, connection, signal, api, update, now }))) return;
      connections.delete(id);
      await store.remove(id);
      endings.emit(id);
    } catch (error) {
      connections.delete(id);
      const onlyWaits = signal.aborted || error.code === "signed_out";
      if (!onlyWaits) await fail(id, error, connection.madeProgress);
    }
  };

  const canGo = (job) => handlers.has(job.type) && !cancelling.has(job.id) && !waitReason(job);
  const retriesByItself = (job) =>
    job.state === "failed" && job.retryAt !== null && network.get().online;

  const pump = () => {
    clearTimeout(timer);
    publish();
    if (active) {
      const job = store.get(active.id);
      if (job && (!unsubscribe || job.state === "paused" || !canGo(job))) active.controller.abort();
    }
    if (active || !unsubscribe) return;

    const free = store.all().filter(canGo);
    const retries = free.filter(retriesByItself);
    const [next] = [
      ...free.filter((job) => job.state === "queued"),
      ...retries.filter((job) => job.retryAt <= now()),
    ].sort((a, b) => a.totalBytes - b.totalBytes);

    if (next) {
      const current = (active = { id: next.id, controller: new AbortController() });
      current.ended = advance(next.id, current.controller.signal)
        .catch((error) => onFailure(error, next))
        .then(() => {
          active = null;
          pump();
        });
    } else if (retries.length > 0) {
      timer = setTimeout(pump, Math.min(...retries.map((job) => job.retryAt)) - now());
    }
  };

  const change = (id, changes) => {
    const saved = setState(id, changes);
    pump();
    return saved;
  };

  const retryOnNewNetwork = () => {
    if (!network.get().online) return;
    const due = store.all().filter((job) => job.state === "failed" && job.error.temporary);
    for (const job of due) change(job.id, { retryAt: now() }).catch((e) => onFailure(e, job));
  };

  const resume = (id) => change(id, { ...QUEUED, failures: 0 });

  const sendNow = async (id) => {
    const job = store.get(id);
    if (job) await change(id, { ...QUEUED, allowanceBytes: allowanceFor(remainingBytes(job)) });
  };

  const cancel = async (id) => {
    if (cancelling.has(id)) return;
    cancelling.add(id);
    try {
      pump();
      if (active?.id === id) await active.ended;
      const job = store.get(id);
      if (!job) return;
      connections.delete(id);
      await store.remove(id);
      await handlers.get(job.type)?.discard?.(job);
      endings.emit(id, new ApiError("cancelled", t("common:errors.cancelled")));
    } finally {
      cancelling.delete(id);
    }
  };

  return {
    /** Every job with its `status` (queued, running, waiting, paused or failed) and `reason`. */
    get: view.get,
    subscribe: view.subscribe,
    refresh: pump,
    resume,
    sendNow,
    cancel,
    pause: (id) => change(id, { state: "paused" }),

    define: (type, handler) => {
      handlers.set(type, handler);
      if (unsubscribe) pump();
    },

    start: async () => {
      await store.load();
      const stops = [
        subscribeToAll([traffic, account], pump),
        network.subscribe(retryOnNewNetwork),
      ];
      unsubscribe = () => stops.forEach((stop) => stop());
      pump();
    },

    stop: async () => {
      unsubscribe?.();
      unsubscribe = null;
      pump();
      await active?.ended;
    },

    /** `{id, type, title, totalBytes, payload, kind?, sessionId?, userId?}`. A known id resumes. */
    add: async ({ approved = false, ...fields }) => {
      const { id, type, totalBytes } = fields;
      if (store.get(id)) await (approved ? sendNow(id) : resume(id));
      else {
        const fresh = { offset: 0, furthestOffset: 0, failures: 0, createdAt: now(), ...QUEUED };
        const allowanceBytes = approved ? allowanceFor(totalBytes) : 0;
        const job = { ...fresh, ...fields, kind: fields.kind ?? handlers.get(type).kind };
        await store.insert({ ...job, allowanceBytes });
        await change(id, {});
      }
      return id;
    },

    /** Resolves when the job is done or unknown, and rejects if it is cancelled. */
    whenDone: (id) =>
      new Promise((resolve, reject) => {
        if (!store.get(id)) resolve();
        else endings.once(id, (error) => (error ? reject(error) : resolve()));
      }),

    cancelWhere: async (matches) => {
      await Promise.all(
        store
          .all()
          .filter(matches)
          .map((job) => cancel(job.id)),
      );
    },

    /** Takes back every "Send now". */
    withdrawApprovals: async () => {
      const approved = store.all().filter((job) => job.allowanceBytes > 0);
      await Promise.all(approved.map((job) => change(job.id, { allowanceBytes: 0 })));
    },
  };
};
