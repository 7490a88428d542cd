import { sql } from "kysely";

export const listClips = (db, sessionId) =>
  db
    .selectFrom("clips")
    .selectAll()
    .where("sessionId", "=", sessionId)
    .orderBy("offsetMs")
    .execute();

/** Moves every chapter of a take along the session's clock. */
export const shiftTake = (db, { sessionId, takeId, byMs }) =>
  db
    .updateTable("clips")
    .set({ offsetMs: sql`${sql.ref("offsetMs")} + ${Math.round(byMs)}` })
    .where("sessionId", "=", sessionId)
    .where("takeId", "=", takeId)
    .execute();

export const noteCameraStart = (db, { sessionId, deviceId, offsetMs }) =>
  db
    .insertInto("cameraStarts")
    .values({ sessionId, deviceId, offsetMs: Math.round(offsetMs) })
    .execute();

export const listCameraStarts = (db, sessionId, deviceId) =>
  db
    .selectFrom("cameraStarts")
    .selectAll()
    .where("sessionId", "=", sessionId)
    .where("deviceId", "=", deviceId)
    .orderBy("offsetMs")
    .execute();
