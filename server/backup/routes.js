import { setTimeout } from "node:timers/promises";
import { z } from "zod";
import {
  changesSince,
  CLIP,
  ERASURE,
  MAX_PARTS_BYTES,
  SESSION,
  withChanges,
} from "../../core/api/backupParts.js";
import { longList, MAX_LAPS } from "../../core/api/logLimits.js";
import { isPrivatePart } from "../../core/api/logParts.js";
import { createClipFiles } from "../clips/queries.js";
import { notFound } from "../http/errors.js";
import { holdReserve, requireRoom } from "../media/diskRoom.js";
import { transferRate } from "../media/routes.js";
import { deleteAbandonedUploads, eraseUploads } from "../media/uploads.js";
import { createLogEditor, createLogFiles } from "../sessions/logFiles.js";
import { deleteLogs } from "../sessions/queries.js";
import { forgetOldDeletes } from "./deletes.js";
import { baseSchema, partsSchema, titleSchema } from "./itemFiles.js";
import {
  changedError,
  changeItems,
  deleteItems,
  editsSince,
  eraseItems,
  findItem,
  listChanges,
  printsAtFork,
  putItem,
  requireVersion,
} from "./items.js";
import { storageRoutes } from "./storageRoutes.js";

const SWEEP_EVERY_MS = 6 * 3_600_000;
const FIRST_SWEEP_WAIT_MS = 5000;

const itemSchema = z.object({
  kind: z
    .string()
    .regex(/^\w{1,40}$/)
    .refine((kind) => kind !== ERASURE, "That kind is the server's own."),
  key: z.string().regex(/^[^\0]{1,300}$/),
});

export const backupRoutes = async (app) => {
  const { db, settings } = app;
  const options = { onRequest: app.requireUser, config: transferRate(app) };
  const filesByKind = new Map([
    [SESSION, createLogFiles(app)],
    [CLIP, createClipFiles(app)],
  ]);
  const editLog = createLogEditor(app, filesByKind.get(SESSION));

  app.onEraseUserData(({ userId }) =>
    changeItems(db, userId, async (trx) => {
      await eraseUploads({ db: trx, settings }, userId);
      await deleteLogs(trx, { ownerId: userId });
      await eraseItems(trx, userId);
    }),
  );

  const sweep = async () => {
    try {
      for (const files of filesByKind.values()) await files.takeStock();
      await deleteAbandonedUploads(app);
      await forgetOldDeletes(db);
      await holdReserve(settings);
    } catch (error) {
      app.log.error(error);
    }
  };
  // The first one reads every log that version 0.1.0 stored, which may outlast a plugin's time limit.
  const swept = sweep();
  await Promise.race([swept, setTimeout(FIRST_SWEEP_WAIT_MS, null, { ref: false })]);
  app.addHook("preHandler", () => swept);
  const timer = setInterval(sweep, SWEEP_EVERY_MS);
  app.addHook("onClose", async () => clearInterval(timer));

  app.get("/backup", {
    ...options,
    schema: {
      summary: "Your sessions, clips and other items that changed after a revision",
      querystring: z.object({ since: z.coerce.number().int().min(0).default(0) }),
    },
    handler: ({ user, query }) => listChanges(db, user.id, query.since),
  });

  app.post("/backup/read", {
    ...options,
    schema: {
      summary: "The parts of an item that differ from the version `since`, or the `known` prints",
      body: itemSchema.extend({
        since: baseSchema.optional(),
        known: partsSchema.optional(),
        agreed: z.object({ version: baseSchema, revision: z.int() }).optional(),
      }),
    },
    handler: async ({ user, body: { kind, key, since, known, agreed } }) => {
      await filesByKind.get(kind)?.requireWhole({ ownerId: user.id, itemId: key });
      const item = await findItem(db, { ownerId: user.id, kind, key });
      if (!item) throw notFound("That item");
      const changes = known ? changesSince(known, item.parts) : editsSince(item, since);
      const fork = agreed && printsAtFork(item, agreed);
      return { revision: item.revision, fork, ...(changes ? { changes } : { parts: item.parts }) };
    },
  });

  app.post("/backup/write", {
    ...options,
    bodyLimit: MAX_PARTS_BYTES,
    schema: {
      summary: "Change parts of an item, if it is still at the version `base`",
      body: itemSchema.extend({
        base: baseSchema,
        title: titleSchema,
        set: partsSchema,
        unset: longList(z.string(), MAX_LAPS),
      }),
    },
    handler: async ({ user, body: { kind, key, base, title, ...changes } }, reply) => {
      const id = { ownerId: user.id, kind, key };
      const item = await findItem(db, id);
      if ((item?.version ?? null) !== base) throw changedError();
      if (!item && filesByKind.has(kind)) throw notFound("That item");
      await requireRoom(settings, 0);

      const names = [...Object.keys(changes.set), ...changes.unset];
      if (kind === SESSION && !names.every(isPrivatePart)) await editLog(item, changes);
      else {
        await changeItems(db, user.id, async (trx) => {
          await requireVersion(trx, id, base);
          await putItem(trx, id, {
            partsFrom: (old) => withChanges(item ? old : {}, changes),
            about: { ...item?.about, title },
            sessionId: item?.sessionId,
          });
        });
      }
      return reply.code(204).send();
    },
  });

  app.delete("/backup", {
    ...options,
    schema: {
      summary: "Delete an item that has no file, if it is still at the version `base`",
      querystring: itemSchema
        .extend({ base: baseSchema.optional() })
        .refine(({ kind }) => !filesByKind.has(kind), "Use /sessions or /clips."),
    },
    handler: async ({ user, query: { kind, key, base } }, reply) => {
      const id = { ownerId: user.id, kind, key };
      await changeItems(db, user.id, async (trx) => {
        await requireVersion(trx, id, base);
        await deleteItems(trx, id);
      });
      return reply.code(204).send();
    },
  });

  storageRoutes(app);
};
