import { sql } from "kysely";

const STATEMENTS = [
  sql`alter table sessions add column notes text not null default ''`,
  sql`alter table sessions add column conditions text`,
  sql`alter table vehicles add column mergedInto text`,
  sql`alter table vehicles add column isDeleted integer`,
  sql`create index lapsByPace on laps (sessionId, valid, reversed, timeMs)`,
  sql`create index sessionsByVehicle on sessions (vehicleId, state, startedAt)`,
];

/** Version 0.1.0 let a vehicle take another's name. Numbered, each can be chosen or merged. */
const numberNamesakes = async (db) => {
  const vehicles = await db.selectFrom("vehicles").selectAll().orderBy("rowid").execute();
  const [used, seen] = [new Set(vehicles.map(({ name }) => name.toLowerCase())), new Set()];
  for (const { id, name } of vehicles) {
    const key = name.toLowerCase();
    if (seen.has(key)) {
      let number = 2;
      while (used.has(`${key} (${number})`)) number += 1;
      used.add(`${key} (${number})`);
      await sql`update vehicles set name = ${`${name} (${number})`} where id = ${id}`.execute(db);
    }
    seen.add(key);
  }
};

export const up = async (db) => {
  for (const statement of STATEMENTS) await statement.execute(db);
  await numberNamesakes(db);
};
