// What every DELETE has in common.
import { releaseReserveIfFull } from "../media/diskRoom.js";

const REMEMBERED_MS = 365 * 86_400_000;

const keyOf = ({ method, user, headers }) => {
  const key = headers["idempotency-key"];
  return (
    method === "DELETE" && user && /^[\w-]{1,64}$/.test(key ?? "") && { ownerId: user.id, key }
  );
};

/**
 * A DELETE finds room on a full disk. With an `Idempotency-Key` it is done once: a phone that lost
 * the reply may repeat it days later, and must not remove what another phone has uploaded since.
 */
export const guardDeletes = (app) => {
  app.addHook("preHandler", async (request, reply) => {
    if (request.method !== "DELETE") return;
    await releaseReserveIfFull(app.settings);
    const key = keyOf(request);
    const done = app.db.selectFrom("doneDeletes").select("doneAt");
    if (key && (await done.where((eb) => eb.and(key)).executeTakeFirst())) {
      return reply.code(204).send();
    }
  });

  app.addHook("onSend", async (request, reply) => {
    const key = reply.statusCode === 204 && keyOf(request);
    if (!key) return;
    await app.db
      .insertInto("doneDeletes")
      .values({ ...key, doneAt: Date.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
      .catch((error) => request.log.error(error));
  });
};

export const forgetOldDeletes = (db) =>
  db
    .deleteFrom("doneDeletes")
    .where("doneAt", "<", Date.now() - REMEMBERED_MS)
    .execute();
