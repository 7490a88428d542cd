import { sql } from "kysely";

const STATEMENTS = [
  sql`create table vehicles (
    id text primary key,
    name text not null,
    notes text not null default ''
  )`,
  sql`create table sessions (
    id text primary key,
    kind text not null,
    trackId text,
    track text,
    vehicleId text references vehicles on delete set null,
    startedAt integer not null,
    endedAt integer,
    deviceIds text not null,
    state text not null,
    uploadState text not null,
    liveStream integer not null,
    options text not null
  )`,
  sql`create index sessionsByStart on sessions (startedAt, state, kind)`,
  sql`create index sessionsByTrack on sessions (trackId)`,
  sql`create table laps (
    id text primary key,
    sessionId text not null references sessions on delete cascade,
    number integer not null,
    startMs integer not null,
    timeMs integer not null,
    sectorMs text not null,
    timedValid integer not null,
    invalidReason text,
    tag text,
    overruledValid integer,
    valid integer generated always as (coalesce(overruledValid, timedValid)),
    unique (sessionId, number)
  )`,
  sql`create table sampleBlocks (
    id integer primary key autoincrement,
    sessionId text not null references sessions on delete cascade,
    stream text not null,
    firstMs integer not null,
    lastMs integer not null,
    count integer not null,
    bytes blob not null
  )`,
  sql`create index sampleBlocksByTime on sampleBlocks (sessionId, stream, firstMs, lastMs)`,
  sql`create table gaps (
    sessionId text not null references sessions on delete cascade,
    deviceId text not null,
    startMs integer not null,
    endMs integer,
    primary key (sessionId, deviceId, startMs)
  )`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await statement.execute(db);
};
