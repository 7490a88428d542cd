import { CLIP, SESSION } from "../../../core/api/backupParts.js";
import { t } from "../../../core/text/i18n.js";
import { listClips } from "../logbook/clips.js";
import { itemId, listCloudItems, noteOnItem } from "./backup/cloudIndex.js";
import { readPlan } from "./backup/plans.js";
import { clashOf, hasFile, isToBackUp } from "./backup/standing.js";
import { ownerOfKey } from "./owners.js";
import { createTeamLogs, teamLogJobId } from "./teamLogs.js";
import { isBeingDeleted } from "./uploadStates.js";

export const sessionItem = (sessionId) => ({ kind: SESSION, key: sessionId, sessionId });
export const sessionJobId = (sessionId) => itemId(sessionItem(sessionId));

export const logJobId = (cloudLog, userId) =>
  cloudLog.ownerId === userId ? sessionJobId(cloudLog.sessionId) : teamLogJobId(cloudLog.id);

/** What a driver does with one session and its video in the cloud. */
export const createSessionSync = (dependencies) => {
  const { db, account, items, index, itemJobs, transfers } = dependencies;
  const fetchTeamLog = createTeamLogs(dependencies);

  /** `{log, clips}`: the session's item, and those of its clips on either side. */
  const lookAtSession = async (sessionId, owner = account.required().owner) => {
    const look = async (kind, key) => {
      const item = { ...(await items.look(owner, { kind, key })), sessionId };
      const isGoing = item.version && isBeingDeleted(transfers.get(), item);
      return isGoing ? { ...item, standing: "deleting" } : item;
    };
    const clipIds = new Set([
      ...(await listClips(db, sessionId)).map(({ id }) => id),
      ...(await listCloudItems(db, owner, { kind: CLIP, sessionId })).map(({ key }) => key),
    ]);
    const clips = [];
    for (const id of clipIds) clips.push(await look(CLIP, id));
    return {
      log: await look(SESSION, sessionId),
      clips: clips.filter(({ standing }) => standing !== "gone"),
    };
  };

  const fetchVideo = async (sessionId, isWanted = () => true) => {
    const { owner } = account.required();
    const { log, clips } = await lookAtSession(sessionId, owner);
    if (!log.parts) return;
    for (const clip of clips.filter(({ standing }) => standing === "missing").filter(isWanted)) {
      await itemJobs.sync(owner, clip, { fetch: true });
    }
  };

  const fetchOwnLog = async ({ sessionId, checksum, sizeBytes, summary }) => {
    const { owner } = account.required();
    const look = () => items.look(owner, sessionItem(sessionId));
    const log = { ...(await look()), sessionId };
    if (log.parts && log.checksum === checksum && log.standing !== "newer") {
      // The session opens at once, and with no signal too. Its video may have arrived since.
      index
        .check(owner)
        .then(() => fetchVideo(sessionId, (clip) => !clip.agreed))
        .catch(() => {});
      return sessionId;
    }
    const job = {
      direction: "down",
      ...(!log.parts && { title: summary.trackName, totalBytes: sizeBytes }),
    };
    await transfers.whenDone(await itemJobs.sync(owner, log, { fetch: !log.parts }, job));
    if (!(await look()).parts) throw new Error(t("cloud:errors.logGone"));
    // Video that this phone once had was removed to make room, and comes only when asked for.
    await fetchVideo(sessionId, (clip) => !clip.agreed);
    return sessionId;
  };

  // Such as the clips that went up for an export.
  const listClipsWithNoLog = () =>
    db
      .selectFrom("cloudItems as clip")
      .leftJoin("cloudItems as log", (join) =>
        join
          .onRef("log.owner", "=", "clip.owner")
          .on("log.kind", "=", SESSION)
          .onRef("log.key", "=", "clip.sessionId"),
      )
      .select(["clip.owner", "clip.kind", "clip.key", "clip.sessionId"])
      .where("clip.kind", "=", CLIP)
      .where((eb) => eb(eb.fn.coalesce("clip.agreed", "clip.sent"), "is not", null))
      .where("log.version", "is", null)
      .where("clip.sessionId", "not in", db.selectFrom("sessions").select("id"))
      .execute();

  const dropUnfinished = (owner, sessionId) =>
    itemJobs.addRemoval({
      owner,
      sessionId,
      path: `/sessions/${sessionId}/unfinished`,
      isTidying: true,
    });

  return {
    lookAtSession,
    fetchVideo,

    /** Resolves to the id of the log's session, once the logbook has the cloud's newest copy. */
    fetchLog: async (cloudLog) =>
      cloudLog.ownerId === account.required().user.id
        ? fetchOwnLog(cloudLog)
        : fetchTeamLog(cloudLog),

    /** Queues a session, or what has changed in it, and its video. */
    uploadSession: async (sessionId) => {
      const { owner } = account.required();
      const { log, clips } = await lookAtSession(sessionId, owner);
      if (!log.parts) throw new Error(t("cloud:errors.notSaved"));
      // With nothing to send, it makes sure that the server still has every file.
      const isDue = ({ standing }) => standing !== "same" || log.standing === "same";
      const due = clips.filter((clip) => clip.parts && isDue(clip));
      for (const item of [log, ...due]) await itemJobs.sync(owner, item, { send: true });
    },

    /** Resolves to the transfer's id. Of a clip that the cloud has, it only makes sure. */
    uploadClip: async (clipId, { approved } = {}) => {
      const { owner } = account.required();
      const clip = await items.look(owner, { kind: CLIP, key: clipId });
      if (!clip.parts) throw new Error(t("cloud:errors.videoGone"));
      const job = { approved, ...(clip.version && { kind: "export" }) };
      return itemJobs.sync(owner, clip, { send: true }, job);
    },

    /** Ends a conflict over `item` with the copy of one `side`: "mine" or "theirs". */
    settleConflict: (item, side) =>
      itemJobs.sync(
        account.required().owner,
        item,
        { keep: { side, clash: clashOf(item) } },
        { direction: side === "mine" ? "up" : "down" },
      ),

    sendItems: async (chosen) => {
      for (const item of chosen)
        await itemJobs.sync(account.required().owner, item, { send: true });
    },

    /** Queues again the uploads that a server has `lost`, where backup will not see to them. */
    resendLost: async (owner, lost) => {
      const plan = await readPlan(db, owner);
      const lostIds = new Set(lost.map(itemId));
      const isLeft = (item) => hasFile(item) && !isToBackUp({ ...item, standing: "new" }, plan);
      for (const id of lost.filter(isLeft)) {
        const item = await items.look(owner, id);
        const hasLog = item.session?.version || lostIds.has(sessionJobId(item.sessionId));
        if (item.standing === "new" && hasLog && !isBeingDeleted(transfers.get(), item)) {
          await itemJobs.sync(owner, item, { send: true });
        }
      }
    },

    /** Queues the deletion of an item, or of whatever else is at `path`. Resolves to the job's id. */
    deleteFromCloud: async ({ path, ...item }) =>
      path
        ? transfers.addRemoval({ path, title: item.title })
        : itemJobs.deleteFromCloud(account.required().owner, item),

    /** Takes back the video that went up only for an export. */
    dropClipsWithNoLog: async (owner, sessionId) => {
      const { log, clips } = await lookAtSession(sessionId, owner);
      const isWanted =
        log.version || transfers.get().some(({ id }) => id === sessionJobId(sessionId));
      if (!isWanted && clips.some(({ version, sent }) => version ?? sent)) {
        await dropUnfinished(owner, sessionId);
      }
    },

    /** Ends the transfers of sessions that were deleted, and clears away what they had begun. */
    dropOrphanedTransfers: async () => {
      const keptIds = new Set(
        (await db.selectFrom("sessions").select("id").execute()).map(({ id }) => id),
      );
      const isBringingIt = ({ payload }) => payload.kind === SESSION && payload.fetch;
      await transfers.cancelWhere(
        (job) =>
          job.sessionId &&
          !keptIds.has(job.sessionId) &&
          job.direction !== "remove" &&
          !isBringingIt(job),
      );
      for (const { owner: key, sessionId, ...clip } of await listClipsWithNoLog()) {
        await dropUnfinished(ownerOfKey(key), sessionId);
        await noteOnItem(db, ownerOfKey(key), clip, { agreed: null, sent: null });
      }
    },
  };
};
