import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatNumber } from "../../../core/utils/format.js";
import { AppText, ChoiceRow, Section } from "../common/index.js";
import { TimeChart } from "../summary/TimeChart.js";

const DAY_MS = 86_400_000;

/** The least of a date that tells the sessions of a span apart. */
const dateFieldsFor = (spanMs) => {
  if (spanMs < DAY_MS / 2) return { hour: "numeric", minute: "2-digit" };
  return { month: "short", [spanMs < 365 * DAY_MS ? "day" : "year"]: "numeric" };
};

const Progress = ({ vehicle: { best, outings, progress } }) => {
  const { t } = useTranslation("season", { keyPrefix: "track" });
  if (progress.length < 2) return <AppText variant="secondary">{t("noProgress")}</AppText>;
  const spanMs = progress.at(-1).startedAt - progress[0].startedAt;
  const dates = new Intl.DateTimeFormat(undefined, dateFieldsFor(spanMs));
  const [gainedMs, count] = [progress[0].timeMs - best.timeMs, outings.length - progress.length];
  const notes = [
    t("progressWhy"),
    gainedMs >= 10 && t("gained", { seconds: formatNumber(gainedMs / 1000, 2) }),
    count > 0 && t("leftOut", { count }),
  ];
  return (
    <>
      <TimeChart
        times={progress}
        labelOf={({ startedAt }) => dates.format(startedAt)}
        describe={(range) => t("chartLabel", range)}
      />
      <AppText variant="secondary">{notes.filter(Boolean).join(" ")}</AppText>
    </>
  );
};

/** One vehicle at a time, since a kart's tenths vanish on a scale that also fits a car. */
export const ProgressChart = ({ season }) => {
  const { t } = useTranslation("season");
  const [chosenId, choose] = useState();
  const vehicle =
    season.find(({ vehicleId }) => vehicleId === chosenId) ??
    season.find(({ progress }) => progress.length > 1) ??
    season[0];
  const optionOf = ({ vehicleId, name }) => ({ value: vehicleId, label: name ?? t("noVehicle") });
  return (
    <Section title={t("track.progress")}>
      {season.length > 1 && (
        <ChoiceRow options={season.map(optionOf)} value={vehicle.vehicleId} onChange={choose} />
      )}
      <Progress vehicle={vehicle} />
    </Section>
  );
};
