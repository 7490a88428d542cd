import { PHONE_ID } from "../deviceRecords.js";
import { createSessionFeed } from "./sessionFeed.js";

const POSITION_TYPES = ["gnss", "logger"];

/** The devices that a session listens to: those chosen, less cameras, with the phone as standby. */
const sourcesFor = (records, deviceIds) => {
  const chosen = records.filter(
    ({ id, type }) => deviceIds.includes(id) && type !== "actioncam" && id !== PHONE_ID,
  );
  // A simulated car is somewhere else than the phone, which therefore cannot stand in for it.
  const isSimulated = chosen.some(
    ({ type, options }) => options.simulated && POSITION_TYPES.includes(type),
  );
  return [...chosen.map(({ id }) => id), ...(isSimulated ? [] : [PHONE_ID])];
};

/** Holds a session's devices, and feeds `listeners` from them, until `close`. */
export const openFeed = ({ hub, clock }, { deviceIds, ...listeners }) => {
  const feed = createSessionFeed({ clock, wallClock: clock.wallNow, ...listeners });
  let holds = [];
  let isClosed = false;
  const start = () => {
    if (isClosed) return;
    holds = sourcesFor(hub.records(), deviceIds).map(hub.hold);
    holds.forEach(({ device }) => feed.add(device));
  };
  // If the stored devices cannot be read, the phone still times the session.
  hub.load().then(start, start);
  return {
    now: feed.now,
    close: () => {
      if (isClosed) return;
      isClosed = true;
      feed.close();
      holds.forEach(({ release }) => release());
    },
  };
};
