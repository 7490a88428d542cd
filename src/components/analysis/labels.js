import {
  formatDateTime,
  formatDelta,
  formatLapTime,
  formatNumber,
} from "../../../core/utils/format.js";

const FEET_PER_METRE = 1 / 0.3048;

export const formatGraphValue = ({ isDelta, decimals }, value) =>
  isDelta ? formatDelta(value) : formatNumber(value, decimals);

export const formatAxisValue = (axis, x, units) => {
  if (axis === "time") return formatLapTime(x, 2);
  return units === "imperial" ? `${Math.round(x * FEET_PER_METRE)} ft` : `${Math.round(x)} m`;
};

export const trackNameOf = (session, t) => session.track?.name ?? t("unknownTrack");

/** Whose session it is, or for the driver's own, when it was. */
export const originOf = ({ kind, options, startedAt }, t) => {
  if (kind === "guest") return options.ownerHandle || t("home:kinds.guest");
  if (kind !== "shared") return formatDateTime(startedAt);
  return options.ownerHandle
    ? t("laps.sharedBy", { owner: options.ownerHandle })
    : t("laps.shared");
};
