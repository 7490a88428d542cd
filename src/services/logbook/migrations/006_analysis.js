import { sql } from "kysely";

export const up = async (db) => {
  await sql`create table mathChannels (
    id text primary key,
    name text not null unique,
    expression text not null,
    unit text not null
  )`.execute(db);
  await sql`create table analysisLayouts (
    id text primary key,
    name text not null unique,
    panes text not null,
    channelIds text not null
  )`.execute(db);
};
