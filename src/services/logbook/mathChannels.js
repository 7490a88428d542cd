import { usersOf } from "../../../core/analysis/mathChannels.js";
import { t } from "../../../core/text/i18n.js";

export const listMathChannels = (db) =>
  db.selectFrom("mathChannels").selectAll().orderBy("name").execute();

/** Saves a channel that has passed `mathChannelSchema`. */
export const saveMathChannel = (db, channel) =>
  db
    .insertInto("mathChannels")
    .values(channel)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(channel))
    .execute();

export const deleteMathChannel = async (db, { id, name }) => {
  const users = usersOf(name, await listMathChannels(db));
  if (users.length > 0) {
    throw new Error(t("analysis:errors.inUse", { name, users: users.join(", ") }));
  }
  await db.deleteFrom("mathChannels").where("id", "=", id).execute();
};
