// Takes one export at a time through upload, rendering, download and the gallery.
import { t } from "../../../core/text/i18n.js";
import { createObservable } from "../../utils/observable.js";
import { cancelledError, isTemporary } from "../cloud/apiError.js";
import { ensureRoom, mediaRef } from "../files/mediaFiles.js";
import { pause, rejectOnAbort } from "./abortable.js";
import { addExport, listUnfinishedExports, updateExport } from "./exports.js";

const POLL_MS = 700;
const RETRY_PAUSES_MS = [1000, 2000, 4000, 8000, 15_000, 30_000];
const DOWNLOAD_PREFIX = "export:";

const resultRef = (sessionId, id) => mediaRef(sessionId, `export-${id}.mp4`);

/**
 * `cloud` is from `createCloudSync`. During an export `progress` holds
 * `{id, sessionId, step, fraction, waiting, stuckTransferId}`, and otherwise null.
 */
export const createExporter = ({
  db,
  files,
  api,
  account,
  traffic,
  cloud,
  saveToGallery,
  newId,
  onFailure,
  wait = pause,
}) => {
  const { transfers } = cloud;
  const progress = createObservable(null);
  let running = null;
  const report = (changes) => progress.set({ ...progress.get(), ...changes });

  // "Export anyway" is a yes like "Send now": for one kind of network, and until a pause.
  const isApproved = () => running.approvedOn === traffic.networkKind();
  const withdraw = () => running && (running.approvedOn = null);
  traffic.onWithdrawal(withdraw);

  /** Waits as long as the data policy says no, and rides out a short loss of signal. */
  const persist = async (call, signal) => {
    const pauses = [...RETRY_PAUSES_MS];
    for (;;) {
      try {
        const result = await call();
        report({ waiting: null });
        return result;
      } catch (error) {
        const pauseMs = error.code === "blocked" ? POLL_MS : isTemporary(error) && pauses.shift();
        if (!pauseMs) throw error;
        report({ waiting: error.message });
        await wait(pauseMs, signal);
      }
    }
  };

  /** Follows a job of the transfer queue to its end. One that was queued before outlives a cancel. */
  const transfer = async (enqueue, signal) => {
    if (signal.aborted) throw cancelledError();
    const queuedBefore = transfers.get().map(({ id }) => id);
    const id = await enqueue();
    const show = () => {
      const job = transfers.get().find((each) => each.id === id);
      if (!job) return;
      if (job.status === "paused") withdraw();
      const isMoving = ["queued", "running"].includes(job.status);
      report({ fraction: job.offset / job.totalBytes, stuckTransferId: isMoving ? null : id });
    };
    const unsubscribe = transfers.subscribe(show);
    show();
    try {
      await Promise.race([transfers.whenDone(id), rejectOnAbort(signal)]);
    } catch (error) {
      if (!queuedBefore.includes(id)) await transfers.cancel(id);
      throw error;
    } finally {
      unsubscribe();
      report({ stuckTransferId: null });
    }
  };

  const upload = async ({ footage, owner }, signal) => {
    const { available } = await api.request("GET", "/exports/support", {
      owner,
      signal,
      approved: isApproved,
    });
    if (!available) {
      throw new Error(t("video:errors.noFfmpeg"));
    }
    for (const clip of new Set(footage.parts.map((part) => part.clip))) {
      await transfer(() => cloud.uploadClip(clip.id, { approved: isApproved() }), signal);
    }
  };

  const render = async (id, { footage, overlay, owner }, signal) => {
    const parts = footage.parts.map(({ clip, ...range }) => ({ clipId: clip.id, ...range }));
    const options = { kind: "export", owner, approved: isApproved, body: { parts, overlay } };
    report({ step: "queued", fraction: 0, waiting: null });
    // Not abortable: a cancel that overtook this request would leave the render running.
    let job = await persist(() => api.request("PUT", `/exports/${id}`, options), signal);
    await updateExport(db, id, { state: "rendering" });
    while (job.state !== "done") {
      if (job.state === "failed") throw new Error(job.error);
      report({ step: job.state, fraction: job.progress });
      await wait(POLL_MS, signal);
      job = await persist(
        () => api.request("GET", `/exports/${id}`, { owner, signal, approved: isApproved }),
        signal,
      );
    }
    return job;
  };

  const download = async ({ id, sizeBytes, checksum }, { sessionId, title, owner }, signal) => {
    report({ step: "download", fraction: 0 });
    // One copy stays in the app, and one goes to the gallery.
    await ensureRoom(files, 2 * sizeBytes, 0);
    const source = { path: `/exports/${id}/video`, sizeBytes, checksum };
    const job = {
      id: DOWNLOAD_PREFIX + id,
      ref: resultRef(sessionId, id),
      sessionId,
      title,
      owner,
      approved: isApproved(),
    };
    return transfer(() => cloud.downloadFile({ ...source, ...job }), signal);
  };

  // With a poor signal the export ends on the phone, and the queue sees to the server.
  const removeFromServer = async (id, { owner, title }) => {
    const removal = { owner, title, path: `/exports/${id}`, isTidying: true };
    await transfers.isDoneAtOnce(await transfers.addRemoval(removal));
  };

  const run = async (id, plan, signal) => {
    const { sessionId, footage, lapId, title, overlay } = plan;
    const ref = resultRef(sessionId, id);
    await ensureRoom(files);
    const template = Object.keys(overlay).join(",");
    await addExport(db, { id, clipId: footage.parts[0].clip.id, lapId, title, template });

    let outcome = { state: "done", outputUri: ref };
    try {
      await upload(plan, signal);
      await download(await render(id, plan, signal), plan, signal);
    } catch (error) {
      const wasCancelled = signal.aborted || error.code === "cancelled";
      if (!wasCancelled) onFailure(error, progress.get().step);
      outcome = wasCancelled ? { state: "cancelled" } : { state: "failed", error: error.message };
    }
    if (signal.aborted) outcome = { state: "cancelled" };
    if (progress.get().step !== "upload") await removeFromServer(id, plan);
    if (outcome.state === "cancelled") await cloud.dropClipsWithNoLog(plan.owner, sessionId);

    if (outcome.state !== "done") await files.deleteFile(ref);
    else await saveToGallery(ref, title).catch((error) => (outcome.error = error.message));
    await updateExport(db, id, outcome);
    return outcome;
  };

  return {
    progress,
    /** Resolves to `{state, error}` when it ends. Rejects only if it could not start. */
    start: async (plan) => {
      if (running) throw new Error(t("video:errors.anotherExport"));
      const [id, { owner }] = [newId(), account.required()];
      const abort = new AbortController();
      progress.set({ id, sessionId: plan.sessionId, step: "upload", fraction: 0, waiting: null });
      running = { abort, approvedOn: plan.approved && traffic.networkKind() };
      running.finished = run(id, { ...plan, owner }, abort.signal);
      return running.finished.finally(() => {
        running = null;
        progress.set(null);
      });
    },

    /** Cancels the session's export, if it has one running, and waits until it is cleared away. */
    cancel: async (sessionId) => {
      if (progress.get()?.sessionId !== sessionId) return;
      running.abort.abort();
      await running.finished.catch(() => {});
    },

    /** Clears away exports that the app was closed in the middle of. */
    clearInterrupted: async () => {
      for (const { id, sessionId, title } of await listUnfinishedExports(db)) {
        if (id === progress.get()?.id) continue;
        await transfers.cancelWhere((job) => job.id === DOWNLOAD_PREFIX + id);
        await files.deleteFile(resultRef(sessionId, id));
        // Signed out, the phone has no say; the server removes the export within the hour.
        if (account.owner()) await removeFromServer(id, { owner: account.owner(), title });
        await updateExport(db, id, {
          state: "failed",
          error: t("video:errors.appClosed"),
        });
      }
    },
  };
};
