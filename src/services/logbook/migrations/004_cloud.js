import { sql } from "kysely";

export const up = async (db) => {
  await sql`create table dataUsage (
    month text not null,
    kind text not null,
    mobileBytes integer not null,
    unmeteredBytes integer not null,
    primary key (month, kind)
  )`.execute(db);

  // No cascade from sessions: the queue has files to clear away when a session goes.
  await sql`create table transfers (
    id text primary key,
    createdAt integer not null,
    job text not null
  )`.execute(db);
};
