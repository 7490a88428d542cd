// What the crew tells a driver. A message is "sent", then "delivered", then perhaps "spoken".
import { randomUUID } from "node:crypto";
import { carTopic, driverTopic } from "./topics.js";

const LISTED = 20;

const selectMessages = (db, carId) =>
  db
    .selectFrom("liveMessages")
    .innerJoin("users", "users.id", "authorId")
    .select(["liveMessages.id", "handle as from", "text", "sentAt", "state"])
    .where("carId", "=", carId);

const publishMessage = async ({ db, bus }, carId, id) => {
  const message = await selectMessages(db, carId)
    .where("liveMessages.id", "=", id)
    .executeTakeFirst();
  if (message) bus.publish(carTopic(carId), { type: "message", car: carId, ...message });
  return message;
};

/** The latest ones, oldest first. */
export const listMessages = async (db, carId) =>
  (await selectMessages(db, carId).orderBy("sentAt", "desc").limit(LISTED).execute()).reverse();

export const sendMessage = async (app, car, { id = randomUUID(), authorId, text }) => {
  await app.db
    .insertInto("liveMessages")
    .values({ carId: car.id, id, authorId, text, sentAt: Date.now(), state: "sent" })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const message = await publishMessage(app, car.id, id);
  app.bus.publish(driverTopic(car.ownerId), { type: "messageSent" });
  return message;
};

export const noteReceipt = async (app, carId, { id, state }) => {
  await app.db
    .updateTable("liveMessages")
    .set({ state })
    .where((eb) => eb.and({ carId, id }))
    .execute();
  await publishMessage(app, carId, id);
};

export const deleteMessagesOf = (db, authorId) =>
  db.deleteFrom("liveMessages").where("authorId", "=", authorId).execute();
