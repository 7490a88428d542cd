// A session's `uploadState`, a clip's `cloudUrl` and whether a team log shows are never set on their
// own. They are worked out here, for whoever is signed in, from the cloud's list and the queue.
import { sql } from "kysely";
import { CLIP, SESSION } from "../../../core/api/backupParts.js";
import { itemId } from "./backup/cloudIndex.js";
import { ownerKey } from "./owners.js";

/** Whether a delete that is still in the queue will take this item from the cloud. */
export const isBeingDeleted = (jobs, item) =>
  jobs.some(
    (job) =>
      job.holdsAll ||
      [itemId(item), itemId({ kind: SESSION, key: item.sessionId })].includes(job.itemId),
  );

const oneOf = (values) => sql`(select value from json_each(${JSON.stringify(values)}))`;

// Written only where it differs, since each write has the screens read the table again.
const project = async (db, { table, column, value, only }) => {
  const isStale = (eb) => eb.and([sql`${sql.ref(column)} is not ${value}`, ...only]);
  const stale = await db.selectFrom(table).select(column).where(isStale).limit(1).execute();
  if (stale.length > 0) await db.updateTable(table).set(column, value).where(isStale).execute();
};

/** For all sessions, or those in `sessionIds`. */
export const showUploadStates = ({ db, account, transfers }, sessionIds) =>
  db.transaction().execute(async (trx) => {
    const owner = account.owner() ? ownerKey(account.owner()) : "";
    const jobs = transfers.get();
    const among = (column) => (sessionIds ? [sql`${sql.ref(column)} in ${oneOf(sessionIds)}`] : []);

    const deleting = oneOf(jobs.flatMap((job) => job.itemId ?? []));
    const isHeld = (kind, table) => sql`exists (select 1 from cloudItems as item
      where item.owner = ${owner} and item.kind = ${kind} and item.key = ${sql.ref(`${table}.id`)}
      and item.version is not null and ${Number(!jobs.some((job) => job.holdsAll))}
      and item.kind || ':' || item.key not in ${deleting}
      and ${SESSION} || ':' || item.sessionId not in ${deleting})`;

    const uploads = jobs.filter(({ type, direction }) => type === "sync" && direction === "up");
    const hasUpload = (matches) =>
      sql`id in ${oneOf(uploads.filter(matches).map((job) => job.sessionId ?? ""))}`;
    const isOfLog = (job) => job.payload.kind === SESSION;
    const hasFailed = (job) => job.state === "failed";
    const uploadState = sql`(case
      when not (${hasUpload(isOfLog)} or ${isHeld(SESSION, "sessions")}) then 'local'
      when ${hasUpload(hasFailed)} then 'failed'
      when ${hasUpload(isOfLog)} then 'uploading'
      else 'uploaded' end)`;

    for (const [table, column, value, idColumn] of [
      ["sessions", "uploadState", uploadState, "id"],
      [
        "clips",
        "cloudUrl",
        sql`(case when ${isHeld(CLIP, "clips")} then '/clips/' || id end)`,
        "sessionId",
      ],
      ["teamLogs", "isHidden", sql`(owner != ${owner})`, "sessionId"],
    ]) {
      await project(trx, { table, column, value, only: among(idColumn) });
    }
  });
