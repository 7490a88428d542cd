import { isAnothers } from "../../../core/analysis/comparison.js";
import { driverOf } from "../../../core/model/lineup.js";
import { lapContext } from "../../../core/text/trackWording.js";
import {
  formatDateTime,
  formatDayTime,
  formatDelta,
  formatLapTime,
  formatLength,
  formatNumber,
} from "../../../core/utils/format.js";

export const formatGraphValue = ({ isDelta, decimals }, value) =>
  isDelta ? formatDelta(1000 * value, decimals) : formatNumber(value, decimals);

export const formatAxisValue = (axis, x, units) =>
  axis === "time" ? formatLapTime(x, 2) : formatLength(x, units);

/** What a text about one lap is given, to word it as a lap or a run. */
export const lapWording = ({ lap, session }) => ({
  number: lap.number,
  context: lapContext(session.track),
});

export const trackNameOf = (session, t) => session.track?.name ?? t("unknownTrack");

/** Whose session it is, or for the driver's own, when it was. */
export const originOf = ({ kind, options, startedAt }, t) => {
  if (kind === "guest") return options.ownerHandle || t("home:kinds.guest");
  if (kind !== "shared") return formatDateTime(startedAt);
  return options.ownerHandle
    ? t("laps.sharedBy", { owner: options.ownerHandle })
    : t("laps.shared");
};

/** Who drove a lap, or if that is the driver, when. */
export const shortOriginOf = ({ lap, session }, t) => {
  const driver = lap && driverOf(lap, session.lineup);
  if (driver) return driver;
  return isAnothers(session)
    ? session.options.ownerHandle || originOf(session, t)
    : formatDayTime(session.startedAt);
};
