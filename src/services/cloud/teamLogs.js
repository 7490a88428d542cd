import { markGap } from "../logbook/gaps.js";
import { replaceLaps } from "../logbook/laps.js";
import { insertBlocks } from "../logbook/samples.js";
import { createSession, deleteSession, getSession } from "../logbook/sessions.js";
import { downloadLog } from "./logDownload.js";
import { isSameOwner, ownerKey } from "./owners.js";

export const teamLogJobId = (logId) => `download:${logId}`;

const copyIdOf = async (db, owner, logId) => {
  const copy = await db
    .selectFrom("teamLogs")
    .select("sessionId")
    .where("owner", "=", ownerKey(owner))
    .where("sessionId", "like", `shared-${logId}%`)
    .executeTakeFirst();
  return copy?.sessionId ?? `shared-${logId}-${owner.userId.slice(0, 8)}`;
};

/** Downloads teammates' logs. Each is shown only while the account that fetched it is signed in. */
export const createTeamLogs = ({ db, account, transfers, storage }) => {
  const keep = (owner, { id: logId, ownerHandle, checksum }, log) =>
    db.transaction().execute(async (trx) => {
      const id = await copyIdOf(trx, owner, logId);
      const { vehicleName, ...session } = log.session;
      const options = { ownerHandle, vehicleName, checksum };
      await deleteSession(trx, id);
      await createSession(trx, { ...session, id, kind: "shared", state: "saved", options });
      await replaceLaps(trx, id, log.laps);
      await insertBlocks(trx, id, log.blocks);
      for (const gap of log.gaps) await markGap(trx, id, gap);
      const isHidden = Number(!isSameOwner(owner, account.owner()));
      const copy = { sessionId: id, owner: ownerKey(owner), isHidden };
      await trx.insertInto("teamLogs").values(copy).execute();
    });

  transfers.define("teamLog", {
    kind: "log",
    run: async ({ owner, payload: { logId } }, tools) => {
      const cloudLog = await tools.call("GET", `/shared/${logId}`);
      const source = { id: await copyIdOf(db, owner, logId), path: `/shared/${logId}/log` };
      await keep(
        owner,
        cloudLog,
        await downloadLog(storage.files, tools, { ...cloudLog, ...source }),
      );
    },
  });

  /** Resolves to the id of the log's session, once the logbook has the log as it is listed. */
  return async (cloudLog) => {
    const sessionId = await copyIdOf(db, account.required().owner, cloudLog.id);
    if ((await getSession(db, sessionId))?.options.checksum === cloudLog.checksum) return sessionId;
    const id = await transfers.add({
      id: teamLogJobId(cloudLog.id),
      type: "teamLog",
      direction: "down",
      title: cloudLog.summary.trackName,
      totalBytes: cloudLog.sizeBytes,
      payload: { logId: cloudLog.id },
    });
    await transfers.whenDone(id);
    return sessionId;
  };
};
