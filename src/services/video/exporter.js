// Takes one export at a time through upload, rendering, download and the gallery.
import { isTemporary } from "../cloud/apiError.js";
import { createObservable } from "../cloud/observable.js";
import { RESULT_CHUNK_BYTES } from "./exportRequest.js";
import { addExport, listUnfinishedExports, updateExport } from "./exports.js";
import { ensureRoom, mediaRef } from "./mediaFiles.js";

const POLL_MS = 700;
const RETRY_PAUSES_MS = [1000, 2000, 4000, 8000, 15_000, 30_000];
const CHUNK_TIMEOUT_MS = 60_000;

const pause = (ms, signal) =>
  new Promise((resolve, reject) => {
    const abort = () => {
      clearTimeout(timer);
      reject(new Error("Cancelled."));
    };
    const timer = setTimeout(() => {
      signal.removeEventListener("abort", abort);
      resolve();
    }, ms);
    if (signal.aborted) abort();
    else signal.addEventListener("abort", abort);
  });

const resultRef = (sessionId, id) => mediaRef(sessionId, `export-${id}.mp4`);

/**
 * `uploadClip(clip, {approved, signal, onProgress, onWaiting})` resolves once the server has it.
 * `progress` holds `{id, sessionId, step, fraction, waiting}` during an export, and otherwise null.
 */
export const createExporter = ({
  db,
  files,
  api,
  uploadClip,
  saveToGallery,
  newId,
  wait = pause,
}) => {
  const progress = createObservable(null);
  let running = null;
  const report = (changes) => progress.set({ ...progress.get(), ...changes });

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

  const upload = async ({ footage, approved }, signal) => {
    const { available } = await api.request("GET", "/exports/support", { signal });
    if (!available) {
      throw new Error(
        "This server cannot render video because ffmpeg is not installed on it. Ask whoever runs it.",
      );
    }
    for (const [index, { clip }] of footage.parts.entries()) {
      await uploadClip(clip, {
        approved,
        signal,
        onProgress: (fraction) => report({ fraction: (index + fraction) / footage.parts.length }),
        onWaiting: (waiting) => report({ waiting }),
      });
    }
  };

  const render = async (id, { footage, overlay, approved }, signal) => {
    const parts = footage.parts.map(({ clip, ...range }) => ({ clipId: clip.id, ...range }));
    const options = { kind: "export", approved, body: { parts, overlay } };
    report({ step: "queued", fraction: 0, waiting: null });
    // Not abortable: a cancel that overtook this request would leave the render running.
    let job = await persist(() => api.request("PUT", `/exports/${id}`, options), signal);
    await updateExport(db, id, { state: "rendering" });
    while (job.state !== "done") {
      if (job.state === "failed") throw new Error(job.error);
      report({ step: job.state, fraction: job.progress });
      await wait(POLL_MS, signal);
      job = await persist(() => api.request("GET", `/exports/${id}`, { signal }), signal);
    }
    return job.sizeBytes;
  };

  const download = async (id, { ref, sizeBytes, approved }, signal) => {
    for (let offset = 0; offset < sizeBytes;) {
      report({ step: "download", fraction: offset / sizeBytes });
      const expectedBytes = Math.min(RESULT_CHUNK_BYTES, sizeBytes - offset);
      const options = {
        kind: "export",
        approved,
        expectedBytes,
        signal,
        timeoutMs: CHUNK_TIMEOUT_MS,
      };
      const { bytes } = await persist(
        () => api.send("GET", `/exports/${id}/video?offset=${offset}`, options),
        signal,
      );
      if (bytes.length !== expectedBytes) throw new Error("The video arrived damaged. Try again.");
      await files.appendBytes(ref, bytes);
      offset += bytes.length;
    }
  };

  // If the server cannot be reached now, it removes the export by itself within the hour.
  const removeFromServer = (id) => api.request("DELETE", `/exports/${id}`).catch(() => {});

  const run = async (id, plan, signal) => {
    const { sessionId, footage, lapId, title, overlay, approved } = plan;
    const ref = resultRef(sessionId, id);
    await ensureRoom(files);
    const template = Object.keys(overlay).join(",");
    await addExport(db, { id, clipId: footage.parts[0].clip.id, lapId, title, template });

    let outcome = { state: "done", outputUri: ref };
    try {
      await upload(plan, signal);
      const sizeBytes = await render(id, plan, signal);
      await download(id, { ref, sizeBytes, approved }, signal);
    } catch (error) {
      outcome = { state: "failed", error: error.message };
    }
    if (progress.get().step !== "upload") await removeFromServer(id);
    if (signal.aborted) outcome = { state: "cancelled" };

    if (outcome.state !== "done") await files.deleteFile(ref);
    else await saveToGallery(ref, title).catch((error) => (outcome.error = error.message));
    await updateExport(db, id, outcome);
    return outcome;
  };

  return {
    progress,
    /** Resolves to `{state, error}` when it ends. Rejects only if it could not start. */
    start: async (plan) => {
      if (running) throw new Error("Another export is running. Wait for it, or cancel it.");
      const id = newId();
      const abort = new AbortController();
      progress.set({ id, sessionId: plan.sessionId, step: "upload", fraction: 0, waiting: null });
      running = { abort, finished: run(id, plan, abort.signal) };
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
      for (const { id, sessionId } of await listUnfinishedExports(db)) {
        if (id === progress.get()?.id) continue;
        await files.deleteFile(resultRef(sessionId, id));
        await updateExport(db, id, {
          state: "failed",
          error: "The app closed during the export. Export again.",
        });
        await removeFromServer(id);
      }
    },
  };
};
