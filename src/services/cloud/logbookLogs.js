// Between the logbook's tables and the contents of a log archive.
import { listClips } from "../logbook/clips.js";
import { listGaps, markGap } from "../logbook/gaps.js";
import { listLaps, replaceLaps } from "../logbook/laps.js";
import { insertBlocks, readBlocks } from "../logbook/samples.js";
import { createSession, deleteSession } from "../logbook/sessions.js";
import { vehicleNamed } from "../logbook/vehicles.js";

export const readSessionLog = async (db, session) => ({
  session,
  laps: await listLaps(db, session.id),
  gaps: await listGaps(db, session.id),
  blocks: await readBlocks(db, session.id),
  clips: (await listClips(db, session.id)).map((clip) => ({
    ...clip,
    extension: clip.fileUri.match(/\.(\w{1,8})$/)?.[1] ?? "mp4",
  })),
});

/** A driver's own log comes back under its session's id, and a teammate's under the server's. */
export const localSessionId = (cloudLog, userId) =>
  cloudLog.ownerId === userId ? cloudLog.sessionId : `shared-${cloudLog.id}`;

/** Adds a downloaded log whole, or not at all. A teammate's replaces its older copy. */
export const keepDownloadedLog = (db, { cloudLog, userId, log }) =>
  db.transaction().execute(async (transaction) => {
    const id = localSessionId(cloudLog, userId);
    const { vehicleName, ...session } = log.session;
    const { ownerHandle, checksum } = cloudLog;
    if (cloudLog.ownerId === userId) {
      const vehicle = await vehicleNamed(transaction, vehicleName);
      Object.assign(session, { vehicleId: vehicle?.id, uploadState: "uploaded" });
    } else {
      await deleteSession(transaction, id);
      Object.assign(session, { kind: "shared", options: { ownerHandle, vehicleName, checksum } });
    }
    await createSession(transaction, { ...session, id, state: "saved" });
    await replaceLaps(transaction, id, log.laps);
    await insertBlocks(transaction, id, log.blocks);
    for (const gap of log.gaps) await markGap(transaction, id, gap);
  });
