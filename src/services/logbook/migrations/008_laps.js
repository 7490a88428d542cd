import { sql } from "kysely";

const STATEMENTS = [
  sql`alter table laps add column cornerMs text`,
  sql`alter table laps add column errorMs integer`,
  sql`alter table laps add column reversed integer not null default 0`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await statement.execute(db);
};
