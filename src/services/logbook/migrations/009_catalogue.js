import { sql } from "kysely";

const learnedLines = sql`select json_extract(track, '$.startLine.aLat') from sessions
  where kind = 'live' and json_extract(options, '$.trackLearned')`;

const STATEMENTS = [
  sql`alter table tracks add column lengthM integer not null default 0`,
  // A search groups the versions of each track, and reads this alone.
  sql`drop index tracksForSearch`,
  sql`create index tracksForSearch on tracks (id, origin, searchText, lengthM, x, y, z)`,
  // A start line that a drive once learned is marked unofficial wherever it is still in use.
  sql`update tracks set packed = json_set(packed, '$.isLineLearned', json('true'))
    where origin = 'own' and json_extract(packed, '$.startLine.aLat') in (${learnedLines})`,
  sql`update sessions set track = json_set(track, '$.isLineLearned', json('true'))
    where json_extract(track, '$.startLine.aLat') in (${learnedLines})`,
  // Written with the stop itself, so that a kill cannot leave a session on the wrong layout.
  sql`create table unfiledSessions (
    sessionId text primary key references sessions on delete cascade
  )`,
  sql`create trigger sessionStopped after update of state on sessions
    when old.state in ('armed', 'running') and new.state = 'saved'
    begin insert or ignore into unfiledSessions values (new.id); end`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await statement.execute(db);
};
