import { useState } from "react";
import { useTranslation } from "react-i18next";
import { REFERENCES } from "../../../core/model/session.js";
import { formatDateTime, formatLapTime } from "../../../core/utils/format.js";
import { useRecords } from "../../hooks/recording/useReferenceLaps.js";
import { AppText, ChoiceRow, Section } from "../common/index.js";
import { describeSession, ReferenceLapModal } from "./ReferenceLapModal.js";
import { TargetTimeModal } from "./TargetTimeModal.js";

const detailOf = (t, { reference, targetMs, lap }, record) => {
  if (record === null) return t(`reference.missing.${reference}`);
  return t(`reference.details.${reference}`, {
    time: formatLapTime(targetMs ?? (lap ?? record)?.timeMs, 2),
    date: record && formatDateTime(record.startedAt),
    number: lap?.number,
    session: lap && describeSession(lap.session),
  });
};

/** What the delta is measured against: `{reference}`, with its `targetMs` or its `lap`. */
export const ReferenceOptions = ({ value, onChange, track, vehicleName }) => {
  const { t } = useTranslation("recording");
  const [asking, setAsking] = useState(null);
  const records = useRecords(track?.id, vehicleName);
  const close = () => setAsking(null);
  const answer = (detail) => {
    onChange({ reference: asking, ...detail });
    close();
  };

  return (
    <Section title={t("reference.title")}>
      <ChoiceRow
        options={REFERENCES.map((name) => ({ value: name, label: t(`reference.names.${name}`) }))}
        value={value?.reference}
        onChange={(reference) =>
          reference === "lap" || reference === "target"
            ? setAsking(reference)
            : onChange({ reference })
        }
      />
      {value && records && (
        <AppText variant="secondary">{detailOf(t, value, records[value.reference])}</AppText>
      )}
      {asking === "lap" && (
        <ReferenceLapModal track={track} onChoose={(lap) => answer({ lap })} onClose={close} />
      )}
      {asking === "target" && (
        <TargetTimeModal
          suggestedMs={value?.targetMs ?? records?.allTimeBest?.timeMs}
          onChoose={answer}
          onClose={close}
        />
      )}
    </Section>
  );
};
