// A session's `uploadState`, a clip's `cloudUrl` and whether a team log shows are never set on their
// own. They are worked out here, for whoever is signed in, from the cloud's list and the queue.
import { sql } from "kysely";
import { CLIP, SESSION } from "../../../core/api/backupParts.js";
import { updateSession } from "../logbook/sessions.js";
import { itemId } from "./backup/cloudIndex.js";
import { ownerKey } from "./owners.js";

/** Whether a delete that is still in the queue will take this item from the cloud. */
export const isBeingDeleted = (jobs, item) =>
  jobs.some(
    (job) =>
      job.holdsAll ||
      [itemId(item), itemId({ kind: SESSION, key: item.sessionId })].includes(job.itemId),
  );

const uploadStateOf = (jobs, sessionId, isHeld) => {
  const uploads = jobs.filter(
    (job) => job.sessionId === sessionId && job.type === "sync" && job.direction === "up",
  );
  const isLogQueued = uploads.some(({ payload }) => payload.kind === SESSION);
  if (!isLogQueued && !isHeld) return "local";
  if (uploads.some(({ state }) => state === "failed")) return "failed";
  return isLogQueued ? "uploading" : "uploaded";
};

const cloudUrlOf = (_jobs, clipId, isHeld) => (isHeld ? `/clips/${clipId}` : null);

const COLUMNS = [
  {
    kind: SESSION,
    table: "sessions",
    session: "id",
    column: "uploadState",
    valueOf: uploadStateOf,
  },
  {
    kind: CLIP,
    table: "clips",
    session: "clips.sessionId",
    column: "cloudUrl",
    valueOf: cloudUrlOf,
  },
];

/** For all sessions, or those in `sessionIds`. It writes only what differs, as screens read again. */
export const showUploadStates = ({ db, account, transfers }, sessionIds) =>
  db.transaction().execute(async (trx) => {
    const owner = account.owner() ? ownerKey(account.owner()) : "";
    const jobs = transfers.get();
    for (const { kind, table, session, column, valueOf } of COLUMNS) {
      const rows = await trx
        .selectFrom(table)
        .leftJoin("cloudItems as item", (join) =>
          join.on("owner", "=", owner).on("item.kind", "=", kind).onRef("key", "=", "id"),
        )
        .select(["id", `${session} as sessionId`, `${column} as shown`, "version"])
        .$if(Boolean(sessionIds), (query) => query.where(session, "in", sessionIds))
        .execute();
      for (const { id, sessionId, shown, version } of rows) {
        const value = valueOf(
          jobs,
          id,
          version && !isBeingDeleted(jobs, { kind, key: id, sessionId }),
        );
        if (value !== shown)
          await trx.updateTable(table).set(column, value).where("id", "=", id).execute();
      }
    }
    if (sessionIds) return;

    const turned = await trx
      .updateTable("teamLogs")
      .set({ isHidden: sql`not isHidden` })
      .where(sql`isHidden = (owner = ${owner})`)
      .returning("sessionId")
      .execute();
    // Lists of sessions read again only when that table is written.
    for (const { sessionId } of turned)
      await updateSession(trx, sessionId, { uploadState: "local" });
  });
