import { CLIP } from "../../../../core/api/backupParts.js";
import { startRepeatingJob } from "../../../../core/utils/repeatingJob.js";
import { createObservable } from "../../../utils/observable.js";
import { settleVehicles } from "../../logbook/vehicles.js";
import { isSameOwner } from "../owners.js";
import { sizeOf } from "./backupReport.js";
import { itemId } from "./cloudIndex.js";
import { changePlan, readPlan } from "./plans.js";
import { clashOf, hasFile, isToBackUp, isToMerge, isToRestore } from "./standing.js";

// A burst of edits is looked at once.
const SETTLE_MS = 500;
const IDLE_MS = 3_600_000;
// A thousand sessions would swamp the queue, so it gets a few logs, and a few videos, at a time.
const JOBS_AT_ONCE = 20;
const MAX_STUCK_JOBS = 20;
// An item whose transfers end with nothing changed must not spend data for ever.
const MAX_FRUITLESS_TRIES = 3;

const NOTHING = { plan: {}, items: [] };

const isVehicle = ({ kind }) => kind === "vehicles";
const isBehind = ({ standing }) => standing === "newer" || standing === "conflict";

/** What the `plan` wants done with an item, as the wishes of a sync job, or null. */
const wishesFor = (item, plan) => {
  if (plan.restore && isToRestore(item, plan.restore)) {
    const waitsForSession = item.kind === CLIP && !item.session.print;
    return waitsForSession ? null : { fetch: true, keep: { side: "theirs", clash: clashOf(item) } };
  }
  const follows =
    isToMerge(item) && (hasFile(item) || isVehicle(item) || plan.isOn || plan.restore);
  return follows || isToBackUp(item, plan) ? {} : null;
};

const startOf = ({ about }) => about?.startedAt ?? Number.MAX_SAFE_INTEGER;
const newestFirst = (a, b) => startOf(b) - startOf(a);

/** Keeps the queue fed with what backup and restore have yet to move, and reports on them. */
export const createBackupPlanner = (dependencies) => {
  const { db, account, items, itemJobs, transfers, traffic, onFailure, onRestored } = dependencies;
  const overview = createObservable(null);
  const tries = new Map();
  let loop = null;
  let timer = null;

  const tryOf = (item) => `${item.standing} ${item.revision} ${item.print}`;
  const triesAt = (item) => {
    const last = tries.get(itemId(item));
    return last?.at === tryOf(item) ? last.count : 0;
  };

  const feed = async (owner, due, plan) => {
    const jobs = transfers.get();
    const queuedIds = new Set(jobs.flatMap((job) => [job.id, job.itemId]));
    const isStuck = (job) => job.status === "failed" && job.retryAt === null;
    for (const isVideo of [false, true]) {
      const own = jobs.filter((job) => job.isAutomatic && (job.payload.kind === CLIP) === isVideo);
      if (own.filter(isStuck).length >= MAX_STUCK_JOBS) continue;
      const moving = own.filter((job) => !isStuck(job) && job.status !== "paused");
      const next = due
        .filter((item) => (item.kind === CLIP) === isVideo && !queuedIds.has(itemId(item)))
        .filter((item) => triesAt(item) < MAX_FRUITLESS_TRIES)
        .slice(0, Math.max(0, JOBS_AT_ONCE - moving.length));
      for (const item of next) {
        tries.set(itemId(item), { at: tryOf(item), count: triesAt(item) + 1 });
        await itemJobs.sync(owner, item, wishesFor(item, plan), {
          isAutomatic: true,
          unlessKnown: true,
        });
      }
    }
  };

  const review = async () => {
    await dependencies.dropOrphanedTransfers();
    const owner = account.owner();
    if (!owner) return overview.set(NOTHING);
    const [plan, all] = [await readPlan(db, owner), await items.survey(owner)];
    if (!isSameOwner(owner, account.owner())) return;

    // Until every renaming is in, two different vehicles can seem to share a name.
    if (!all.filter(isVehicle).some(isBehind)) await settleVehicles(db);

    const due = all.filter((item) => wishesFor(item, plan));
    const isAwaited = (item) => item.standing === "newer" || isToRestore(item, plan.restore);
    if (plan.restore && !all.some(isAwaited)) {
      plan.restore = null;
      await changePlan(db, owner, { restore: null });
      onRestored?.();
    }
    await feed(owner, due.sort(newestFirst), plan);
    overview.set({ plan, items: all });
  };

  const wake = () => {
    clearTimeout(timer);
    timer = null;
    return loop?.wake();
  };

  const replan = async (changes, isUnwanted = () => false) => {
    const { owner } = account.required();
    await changePlan(db, owner, changes);
    tries.clear();
    await wake();
    await transfers.cancelWhere(
      (job) => job.isAutomatic && isSameOwner(job.owner, owner) && isUnwanted(job),
    );
  };

  return {
    /** `{plan, items}` for the signed-in account, or null until they are known. */
    overview,
    wake,
    /** For after any change. The logbook is left alone while a session is being recorded. */
    wakeSoon: () => {
      if (loop && !traffic.isSessionRunning()) timer ??= setTimeout(wake, SETTLE_MS);
    },

    /** `changes` are any of `isOn` and `withVideo`. */
    setBackup: (changes) =>
      replan({ ...changes, wasErased: false }, ({ direction, payload }) => {
        const isVideoOff = changes.withVideo === false && payload.kind === CLIP;
        return direction === "up" && (changes.isOn === false || isVideoOff);
      }),

    restore: async ({ withVideo }) => {
      const all = await items.survey(account.required().owner);
      const size = sizeOf(all.filter((item) => isToRestore(item, { withVideo })));
      await replan({ restore: { withVideo, ...size } });
    },
    stopRestore: () => replan({ restore: null }, (job) => job.payload.fetch),

    start: () => {
      const onError = (error) => onFailure(error, { kind: "backup" });
      loop = startRepeatingJob({ job: review, waitMs: () => IDLE_MS, onError });
    },
    stop: async () => {
      const stopping = loop?.stop();
      clearTimeout(timer);
      loop = timer = null;
      await stopping;
    },
  };
};
