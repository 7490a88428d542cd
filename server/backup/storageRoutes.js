import { idParams } from "../media/routes.js";
import { deleteUploads } from "../media/uploads.js";

const listCarsOf = (db, ownerId) =>
  db.selectFrom("liveCars").select(["id", "openedAt"]).where("ownerId", "=", ownerId).execute();

/** What the server holds for an account beside its backup. */
export const storageRoutes = (app) => {
  const { db, settings } = app;

  app.get("/storage", {
    onRequest: app.requireUser,
    schema: {
      summary: "The room that your files take, your exports, live streams and unfinished uploads",
    },
    handler: async ({ user }) => {
      const uploads = db.selectFrom("uploads").where("ownerId", "=", user.id);
      const sizes = await uploads
        .select(({ fn }) => ["kind", fn.sum("sizeBytes").as("bytes")])
        .groupBy("kind")
        .execute();
      return {
        quotaBytes: settings.userQuotaBytes,
        bytesByKind: Object.fromEntries(sizes.map(({ kind, bytes }) => [kind, Number(bytes)])),
        unfinished: await uploads
          .select(["id", "kind", "sizeBytes", "receivedBytes", "touchedAt"])
          .where("completedAt", "is", null)
          .execute(),
        exports: await db
          .selectFrom("exports")
          .select(["id", "state", "sizeBytes"])
          .where("userId", "=", user.id)
          .execute(),
        streams: await listCarsOf(db, user.id),
      };
    },
  });

  app.delete("/storage/:id", {
    onRequest: app.requireUser,
    schema: { summary: "Delete an unfinished upload", params: idParams },
    handler: async ({ user, params }, reply) => {
      await deleteUploads(app, (eb) =>
        eb.and({ ownerId: user.id, id: params.id }).and("completedAt", "is", null),
      );
      return reply.code(204).send();
    },
  });
};
