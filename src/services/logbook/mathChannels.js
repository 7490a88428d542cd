import { clearOfRecorded, usersOf } from "../../../core/analysis/mathChannels.js";
import { t } from "../../../core/text/i18n.js";
import { atomically } from "./writes.js";

export const listMathChannels = (db) =>
  db.selectFrom("mathChannels").selectAll().orderBy("name").execute();

/** Saves a channel that has passed `mathChannelSchema`. */
export const saveMathChannel = (db, channel) =>
  db
    .insertInto("mathChannels")
    .values(channel)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(channel))
    .execute();

/** Renames the maths channels that have one of `recordedNames`. Gives each one's `{from, to}`. */
export const freeRecordedNames = async (db, recordedNames) => {
  const saved = await listMathChannels(db);
  const cleared = clearOfRecorded(saved, recordedNames);
  const renames = cleared
    .map(({ name }, index) => ({ from: saved[index].name, to: name }))
    .filter(({ from, to }) => from !== to);
  if (renames.length > 0) {
    await atomically(db, async (transaction) => {
      for (const channel of cleared) await saveMathChannel(transaction, channel);
    });
  }
  return renames;
};

export const deleteMathChannel = async (db, { id, name }) => {
  const users = usersOf(name, await listMathChannels(db));
  if (users.length > 0) {
    throw new Error(t("analysis:errors.inUse", { name, users: users.join(", ") }));
  }
  await db.deleteFrom("mathChannels").where("id", "=", id).execute();
};
