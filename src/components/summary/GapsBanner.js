import { useTranslation } from "react-i18next";
import { formatClock } from "../../../core/utils/format.js";
import { useDevices } from "../../hooks/devices/useDevices.js";
import { Banner } from "../common/index.js";

const MOST_LISTED = 4;

export const GapsBanner = ({ gaps }) => {
  const { t } = useTranslation("summary");
  const { all } = useDevices();
  if (gaps.length === 0) return null;
  const sourceOf = (deviceId) =>
    all.find(({ id }) => id === deviceId)?.name ?? t([`sources.${deviceId}`, "sources.device"]);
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
