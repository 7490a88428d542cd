import { useTranslation } from "react-i18next";
import { useSimulatorFaults } from "../../hooks/devices/useDeviceDetail.js";
import { Section, SwitchRow } from "../common/index.js";

export const SimulatorFaults = ({ device }) => {
  const { t } = useTranslation("devices");
  return (
    <Section title={t("simulator.faults")}>
      {useSimulatorFaults(device).map(({ name, isOn, set }) => (
        <SwitchRow key={name} title={t(`simulator.${name}`)} value={isOn} onChange={set} />
      ))}
    </Section>
  );
};
