/** Marks a time with no data from a device. Call it again with `endMs` once the data is back. */
export const markGap = (db, sessionId, { deviceId, startMs, endMs }) => {
  const end = { endMs: Number.isFinite(endMs) ? Math.round(endMs) : null };
  return db
    .insertInto("gaps")
    .values({ sessionId, deviceId, startMs: Math.round(startMs), ...end })
    .onConflict((conflict) =>
      conflict.columns(["sessionId", "deviceId", "startMs"]).doUpdateSet(end),
    )
    .execute();
};

export const listGaps = (db, sessionId) =>
  db
    .selectFrom("gaps")
    .select(["deviceId", "startMs", "endMs"])
    .where("sessionId", "=", sessionId)
    .orderBy("startMs")
    .execute();
