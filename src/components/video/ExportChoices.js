import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatLapTime } from "../../../core/utils/format.js";
import { Banner, ListRow, Section, SwitchRow } from "../common/index.js";
import { LapListModal } from "./LapListModal.js";

const GAUGE_ICONS = {
  speed: "speedometer",
  delta: "plus-minus-variant",
  lapTime: "timer-outline",
  map: "map-marker-path",
};

const LapRow = ({ label, laps, lap, onChoose }) => {
  const { t } = useTranslation("video");
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t(label, { number: lap.number })}
        subtitle={formatLapTime(lap.timeMs)}
        onPress={() => setOpen(true)}
      />
      <LapListModal
        visible={isOpen}
        title={t("export.chooseLap")}
        laps={laps}
        chosen={lap}
        onChoose={onChoose}
        onClose={() => setOpen(false)}
      />
    </>
  );
};

/** The laps and the gauges. `draft` comes from `useExportDraft`. */
export const ExportChoices = ({ draft }) => {
  const { t } = useTranslation("video");
  const { plan, laps, firstLap, lastLap, gauges } = draft;
  const deltaNote = plan.reference
    ? t("export.against", { number: plan.reference.number })
    : t("export.noReference");
  return (
    <>
      <Section title={t("export.lapsTitle")}>
        <LapRow label="export.from" laps={laps} lap={firstLap} onChoose={draft.setFirstLap} />
        <LapRow
          label="export.to"
          laps={laps.filter(({ number }) => number >= firstLap.number)}
          lap={lastLap}
          onChoose={draft.setLastLap}
        />
        {plan.isPartial && <Banner tone="warning" message={t("export.partial")} />}
        {plan.isTooLong && <Banner tone="danger" message={t("export.tooLong")} />}
      </Section>
      <Section title={t("export.overlay")}>
        {Object.entries(GAUGE_ICONS).map(([name, icon]) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`export.gauges.${name}`)}
            subtitle={name === "delta" && deltaNote}
            disabled={name === "delta" && !plan.reference}
            value={gauges.includes(name)}
            onChange={(isOn) => draft.setGauge(name, isOn)}
          />
        ))}
      </Section>
    </>
  );
};
