// Renders run on the instance that took the request. Their state is in the database and their
// files in the shared media folder, so any instance can report, serve or cancel them.
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { fileChecksum } from "../media/mediaFiles.js";
import { RenderError } from "./ffmpeg.js";
import { renderVideo, RESULT_NAME } from "./renderVideo.js";

const UNFINISHED = ["queued", "rendering"];

const REPORT_EVERY_MS = 500;
/** A render that has not reported for this long died with its instance. */
const SILENT_MS = 30_000;
/** An export that the app has not asked about for this long is removed. */
const FORGOTTEN_MS = 60 * 60_000;

export const createRenderQueue = ({ db, folder, concurrency, log }) => {
  /** id -> {request, abort, progress, finished}, oldest first. `finished` is set once it starts. */
  const jobs = new Map();
  const folderOf = (id) => join(folder, id);
  const removeFiles = (id) => rm(folderOf(id), { recursive: true, force: true });

  /** False when the row is gone, which is how a cancel on another instance arrives. */
  const update = async (id, values) => {
    const { numUpdatedRows } = await db
      .updateTable("exports")
      .set({ ...values, reportedAt: Date.now() })
      .where("id", "=", id)
      .executeTakeFirst();
    return numUpdatedRows > 0;
  };

  const render = async (id, job) => {
    const { signal } = job.abort;
    try {
      await update(id, { state: "rendering" });
      const onProgress = (progress) => (job.progress = progress);
      const sizeBytes = await renderVideo(job.request, {
        folder: folderOf(id),
        signal,
        onProgress,
      });
      const checksum = await fileChecksum(join(folderOf(id), RESULT_NAME));
      if (!(await update(id, { state: "done", progress: 1, sizeBytes, checksum })))
        await removeFiles(id);
    } catch (cause) {
      await removeFiles(id);
      const explained = cause instanceof RenderError;
      if (!explained && !signal.aborted) log.error(cause);
      const error = explained ? cause.message : "The server could not render this clip.";
      await update(id, { state: "failed", error });
    }
  };

  const startWaiting = () => {
    for (const [id, job] of [...jobs].slice(0, concurrency)) {
      job.finished ??= render(id, job)
        .catch((error) => log.error(error))
        .finally(() => {
          jobs.delete(id);
          startWaiting();
        });
    }
  };

  const stop = async (id) => {
    const job = jobs.get(id);
    job?.abort.abort();
    await (job?.finished ?? jobs.delete(id));
  };

  const remove = async (id) => {
    await stop(id);
    await db.deleteFrom("exports").where("id", "=", id).execute();
    await removeFiles(id);
  };

  const report = async () => {
    for (const [id, { progress }] of jobs) if (!(await update(id, { progress }))) await stop(id);
  };

  const sweep = async () => {
    const interrupted = await db
      .updateTable("exports")
      .set({ state: "failed", error: "The server restarted during the export. Try again." })
      .where("state", "in", UNFINISHED)
      .where("reportedAt", "<", Date.now() - SILENT_MS)
      .returning("id")
      .execute();
    for (const { id } of interrupted) await removeFiles(id);
    const forgotten = await db
      .selectFrom("exports")
      .select("id")
      .where("askedAt", "<", Date.now() - FORGOTTEN_MS)
      .execute();
    for (const { id } of forgotten) await remove(id);
  };

  const every = (ms, work) => setInterval(() => work().catch((error) => log.error(error)), ms);
  const timers = [every(REPORT_EVERY_MS, report), every(SILENT_MS, sweep)];

  return {
    folderOf,
    remove,
    sweep,
    length: () => jobs.size,
    add: (id, request) => {
      jobs.set(id, { request, abort: new AbortController(), progress: 0 });
      startWaiting();
    },
    close: async () => {
      timers.forEach(clearInterval);
      await Promise.all([...jobs.keys()].map(stop));
    },
  };
};
