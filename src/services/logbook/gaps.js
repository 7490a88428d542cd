import { NO_GPS_MS } from "../../../core/model/frame.js";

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

const SAME_START_MS = 250;
const NOT_DEVICES = ["gps", "storage"];

/** Whether `gap` is the position that was lost with the device of `cause`. */
const isEchoOf = (cause, gap) =>
  gap.deviceId === "gps" &&
  !NOT_DEVICES.includes(cause.deviceId) &&
  Math.abs(gap.startMs - cause.startMs) <= SAME_START_MS &&
  gap.endMs <= (cause.endMs ?? Infinity) + NO_GPS_MS;

/** A session's gaps in order, with each dropout once. */
export const listGaps = async (db, sessionId) => {
  const gaps = await db
    .selectFrom("gaps")
    .select(["deviceId", "startMs", "endMs"])
    .where("sessionId", "=", sessionId)
    .orderBy("startMs")
    .execute();
  const neighboursOf = (index) => gaps.slice(Math.max(0, index - 2), index + 3);
  return gaps.filter((gap, index) => !neighboursOf(index).some((cause) => isEchoOf(cause, gap)));
};
