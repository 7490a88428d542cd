import { useState } from "react";
import { useTranslation } from "react-i18next";
import { lapContext } from "../../../core/text/trackWording.js";
import { formatClock, formatLapTime } from "../../../core/utils/format.js";
import { Banner, ListRow, OptionRow, Section, SwitchRow } from "../common/index.js";
import { LapListModal } from "./LapListModal.js";

const GAUGE_ICONS = {
  speed: "speedometer",
  delta: "plus-minus-variant",
  lapTime: "timer-outline",
  map: "map-marker-path",
};

const DELTA_NOTES = ["export.noReference", "export.against", "export.againstEachWay"];

const LapRow = ({ label, context, laps, lap, onChoose }) => {
  const { t } = useTranslation("video");
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t(label, { number: lap.number, context })}
        subtitle={formatLapTime(lap.timeMs)}
        onPress={() => setOpen(true)}
      />
      <LapListModal
        visible={isOpen}
        title={t("export.chooseLap", { context })}
        context={context}
        laps={laps}
        chosen={lap}
        onChoose={onChoose}
        onClose={() => setOpen(false)}
      />
    </>
  );
};

const CameraChoice = ({ plan, onChoose }) => {
  const { t } = useTranslation("video");
  if (plan.angles.length < 2) return null;
  return (
    <Section title={t("export.camera")}>
      {plan.angles.map((angle) => (
        <OptionRow
          key={angle.cameraId}
          icon="video"
          title={angle.clips[0].name}
          subtitle={t("export.filmed", {
            time: formatClock(angle.durationMs),
            count: angle.clips.length,
          })}
          selected={angle === plan.footage}
          onPress={() => onChoose(angle.cameraId)}
        />
      ))}
    </Section>
  );
};

/** The laps, the camera and the gauges. `draft` comes from `useExportDraft`. */
export const ExportChoices = ({ draft, track }) => {
  const { t } = useTranslation("video");
  const { plan, laps, firstLap, lastLap, gauges } = draft;
  const context = lapContext(track);
  const [number, other] = plan.references.map((lap) => lap.number);
  const deltaNote = t(DELTA_NOTES[plan.references.length], { number, other, context });
  return (
    <>
      <Section title={t("export.lapsTitle", { context })}>
        <LapRow
          label="export.from"
          context={context}
          laps={laps}
          lap={firstLap}
          onChoose={draft.setFirstLap}
        />
        <LapRow
          label="export.to"
          context={context}
          laps={laps.filter((lap) => lap.number >= firstLap.number)}
          lap={lastLap}
          onChoose={draft.setLastLap}
        />
        {plan.unfilmedMs > 0 && (
          <Banner
            tone="warning"
            message={t("export.partial", { seconds: (plan.unfilmedMs / 1000).toFixed(1) })}
          />
        )}
        {plan.isTooLong && <Banner tone="danger" message={t("export.tooLong", { context })} />}
      </Section>
      <CameraChoice plan={plan} onChoose={draft.setCameraId} />
      <Section title={t("export.overlay")}>
        {Object.entries(GAUGE_ICONS).map(([name, icon]) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`export.gauges.${name}`)}
            subtitle={name === "delta" && deltaNote}
            disabled={name === "delta" && !plan.references.length}
            value={gauges.includes(name)}
            onChange={(isOn) => draft.setGauge(name, isOn)}
          />
        ))}
      </Section>
    </>
  );
};
