import { useTranslation } from "react-i18next";
import { lapEndMs } from "../../../core/model/lap.js";
import { formatClock } from "../../../core/utils/format.js";
import { useDevices } from "../../hooks/devices/useDevices.js";
import { Badge, Banner } from "../common/index.js";

const MOST_LISTED = 4;

const useSourceName = () => {
  const { t } = useTranslation("summary");
  const { all } = useDevices();
  return (deviceId) =>
    all.find(({ id }) => id === deviceId)?.name ?? t([`sources.${deviceId}`, "sources.device"]);
};

/** How much of a lap each source missed. `gaps` are those that touch the lap. */
export const GapBadges = ({ lap, gaps }) => {
  const { t } = useTranslation("summary");
  const sourceOf = useSourceName();
  const missedMs = new Map();
  for (const { deviceId, startMs, endMs } of gaps) {
    const ms = Math.min(endMs ?? Infinity, lapEndMs(lap)) - Math.max(startMs, lap.startMs);
    missedMs.set(deviceId, (missedMs.get(deviceId) ?? 0) + ms);
  }
  return [...missedMs].map(([deviceId, ms]) => {
    const facts = { source: sourceOf(deviceId), seconds: Math.max(1, Math.round(ms / 1000)) };
    return <Badge key={deviceId} tone="warning" icon="alert" label={t("lapGap", facts)} />;
  });
};

export const GapsBanner = ({ gaps }) => {
  const { t } = useTranslation("summary");
  const sourceOf = useSourceName();
  if (gaps.length === 0) return null;
  const listed = gaps.slice(0, MOST_LISTED).map(({ deviceId, startMs, endMs }) =>
    t(endMs === null ? "openGap" : "gap", {
      source: sourceOf(deviceId),
      at: formatClock(startMs),
      seconds: Math.round((endMs - startMs) / 1000),
    }),
  );
  if (gaps.length > MOST_LISTED) listed.push(t("moreGaps", { count: gaps.length - MOST_LISTED }));
  return (
    <Banner tone="warning" title={t("gaps", { count: gaps.length })} message={listed.join("\n")} />
  );
};
