import { sql } from "kysely";

export const up = (db) => sql`alter table sessions add column lineup text`.execute(db);
