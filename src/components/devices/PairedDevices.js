import { useTranslation } from "react-i18next";
import { usePairedDevices } from "../../hooks/devices/useAddDevice.js";
import { AppText, Button, ListRow, Section } from "../common/index.js";

/** Android's paired Bluetooth Classic devices. The scan beside it explains a Bluetooth problem. */
export const PairedDevices = ({ type, onChoose }) => {
  const { t } = useTranslation("devices");
  const { paired, openSettings } = usePairedDevices(type);
  return (
    <Section title={t("transports.classic")}>
      <AppText variant="secondary">{t("classic.how")}</AppText>
      {paired.map((device) => (
        <ListRow
          key={device.address}
          icon="bluetooth-connect"
          tone={device.model ? "info" : "neutral"}
          title={device.name}
          subtitle={device.model ?? t("scan.unknown")}
          onPress={() => onChoose(device)}
        />
      ))}
      <Button label={t("classic.pair")} variant="secondary" onPress={openSettings} />
    </Section>
  );
};
