import { useTranslation } from "react-i18next";
import { bestLap, lapsSameWayAs } from "../../../core/model/lap.js";
import { Section } from "../common/index.js";
import { TimeChart } from "./TimeChart.js";

export const LapTimesCard = ({ laps }) => {
  const { t } = useTranslation("summary");
  const valid = lapsSameWayAs(bestLap(laps), laps).filter((lap) => lap.valid);
  if (valid.length < 2) return null;
  return (
    <Section title={t("lapTimes")}>
      <TimeChart
        times={valid}
        labelOf={({ number }) => String(number)}
        describe={(range) => t("chartLabel", range)}
      />
    </Section>
  );
};
