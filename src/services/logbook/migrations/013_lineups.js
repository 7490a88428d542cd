import { sql } from "kysely";

export const up = async (db) => {
  await sql`alter table sessions add column lineup text`.execute(db);
  // A session's row holds its whole track, so the search for a track's bests reads this alone.
  await sql`drop index sessionsByTrack`.execute(db);
  await sql`create index sessionsByTrack
    on sessions (trackId, startedAt, state, kind, vehicleId, conditions, lineup, id)`.execute(db);
};
