import { sql } from "kysely";

const LAP_DRIVER = sql`(
  select value ->> 'driver' from json_each(sessions.lineup, '$.changes')
  where key = 0 or value ->> 'fromMs' <= laps.startMs
  order by key desc limit 1
)`;

/** A condition on `laps` joined to `sessions`: the named driver drove it, or else the owner did. */
export const isDrivenBy = (driver) =>
  driver
    ? sql`${LAP_DRIVER} = ${driver} collate nocase`
    : sql`(sessions.lineup ->> 'changes' is null or ${LAP_DRIVER} = sessions.lineup ->> 'owner')`;
