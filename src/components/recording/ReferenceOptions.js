import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDateTime, formatLapTime } from "../../../core/utils/format.js";
import { useAllTimeBest } from "../../hooks/recording/useReferenceLaps.js";
import { OptionRow, Section } from "../common/index.js";
import { ReferenceLapModal } from "./ReferenceLapModal.js";

/** What the delta is measured against. `lap` is the one chosen by hand, if any. */
export const ReferenceOptions = ({ value, onChange, track, vehicleName, lap, onChooseLap }) => {
  const { t } = useTranslation("recording");
  const [isChoosing, setChoosing] = useState(false);
  const record = useAllTimeBest(track, vehicleName);

  const details = {
    sessionBest: t("reference.sessionBestDetail"),
    allTimeBest: record
      ? t("reference.allTimeBestDetail", {
          time: formatLapTime(record.timeMs),
          date: formatDateTime(record.startedAt),
        })
      : t("reference.noAllTimeBest"),
    lap:
      value === "lap"
        ? t("reference.chosenLap", {
            time: formatLapTime(lap.timeMs),
            number: lap.number,
            session: lap.sessionLabel,
          })
        : t("reference.lapDetail"),
  };

  return (
    <Section title={t("reference.title")}>
      {Object.entries(details).map(([choice, detail]) => (
        <OptionRow
          key={choice}
          title={t(`reference.${choice}`)}
          subtitle={detail}
          selected={value === choice}
          onPress={() => (choice === "lap" ? setChoosing(true) : onChange(choice))}
        />
      ))}
      {isChoosing && (
        <ReferenceLapModal
          track={track}
          onClose={() => setChoosing(false)}
          onChoose={(chosen) => {
            onChooseLap(chosen);
            setChoosing(false);
          }}
        />
      )}
    </Section>
  );
};
