import { sql } from "kysely";

// Version 0.1.0 did not record whose these were. An empty owner stands for the next to sign in.
const STATEMENTS = [
  sql`create table cloudItems (
    owner text not null,
    kind text not null,
    key text not null,
    revision integer not null default 0,
    firstRevision integer,
    version text,
    wasDeleted integer not null default 0,
    sessionId text,
    about text,
    clash text,
    agreed text,
    sent text,
    primary key (owner, kind, key)
  )`,
  sql`insert into cloudItems (owner, kind, key, sessionId, version)
    select '', 'session', id, id, 'unknown' from sessions where uploadState = 'uploaded'
    union all select '', 'clip', id, sessionId, 'unknown' from clips where cloudUrl is not null`,
  sql`create table teamLogs (
    sessionId text primary key references sessions on delete cascade,
    owner text not null,
    isHidden integer not null default 0
  )`,
  sql`insert into teamLogs (sessionId, owner) select id, '' from sessions where kind = 'shared'`,
  sql`create table backupPlans (owner text primary key, plan text not null)`,
  sql`create table sessionPrints (
    sessionId text primary key references sessions on delete cascade,
    print text not null
  )`,
];

const syncJob = (kind, key, direction) => ({
  id: `${kind}:${key}`,
  type: "sync",
  direction,
  payload: { kind, key, [direction === "up" ? "send" : "fetch"]: true },
});

const NEW_FORMS = {
  logUpload: ({ sessionId, payload: { ref, checksum } }) => ({
    ...syncJob("session", sessionId, "up"),
    partial: { ref, checksum: null },
    checksum,
  }),
  clipUpload: ({ payload: { clipId, checksum } }) => ({
    ...syncJob("clip", clipId, "up"),
    checksum,
  }),
  clipDownload: ({ payload: { clip, ref, checksum } }) => ({
    ...syncJob("clip", clip.id, "down"),
    partial: { ref, checksum },
  }),
  logDownload: ({ userId, payload: { cloudLog, ref, checksum } }) => ({
    ...(cloudLog.ownerId === userId
      ? { ...syncJob("session", cloudLog.sessionId, "down"), sessionId: cloudLog.sessionId }
      : { type: "teamLog", direction: "down", payload: { logId: cloudLog.id } }),
    partial: { ref, checksum },
  }),
  download: ({ payload: { ref, checksum } }) => ({ direction: "down", partial: { ref, checksum } }),
};

export const up = async (db) => {
  for (const statement of STATEMENTS) await statement.execute(db);
  for (const row of await db.selectFrom("transfers").selectAll().execute()) {
    // A "Send now" is dropped, since it does not say on which network it was given.
    const { userId, allowanceBytes, ...old } = JSON.parse(row.job);
    const job = { ...old, ...NEW_FORMS[old.type]({ ...old, userId }), owner: { userId } };
    await db
      .updateTable("transfers")
      .set({ job: JSON.stringify(job) })
      .where("id", "=", row.id)
      .execute();
  }
};
