import { sql } from "kysely";

// Version 0.1.0 did not record who wrote a ticket on this phone. The app settles that as it starts.
const STATEMENTS = [
  sql`alter table tickets rename column fetchedForUser to ownerId`,
  sql`alter table tickets add column isOwnerUnknown integer not null default 0`,
  sql`alter table tickets add column triedServers text not null default '[]'`,
  sql`update tickets set isOwnerUnknown = 1 where ownerId is null`,
  sql`alter table ticketFiles drop column sentBytes`,
  sql`alter table ticketFiles drop column problem`,
  sql`update ticketFiles set state = 'waiting' where state = 'failed'`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await statement.execute(db);
};
