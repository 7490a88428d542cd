import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useBluetoothScan } from "../../hooks/devices/useAddDevice.js";
import { AppText, Button, ListRow, Section } from "../common/index.js";
import { ProblemBanner } from "./ProblemBanner.js";

export const BluetoothScan = ({ type, onChoose }) => {
  const { t } = useTranslation("devices");
  const { found, problem, isScanning, again } = useBluetoothScan(type);
  const title = t("transports.ble");
  return (
    <Section
      title={title}
      action={isScanning && <ActivityIndicator aria-label={t("scan.scanning")} />}
    >
      {problem && <ProblemBanner problem={problem} subject={title} onRetry={again} />}
      {!problem && found.length === 0 && (
        <AppText variant="secondary">{t(isScanning ? "scan.scanning" : "scan.nothing")}</AppText>
      )}
      {found.map((device) => (
        <ListRow
          key={device.address}
          icon="bluetooth"
          tone={device.model ? "info" : "neutral"}
          title={device.name || device.model}
          subtitle={t("scan.row", {
            model: device.model ?? t("scan.unknown"),
            rssi: device.rssi ?? "?",
          })}
          onPress={() => onChoose(device)}
        />
      ))}
      {!isScanning && !problem && (
        <Button label={t("scan.again")} variant="secondary" onPress={again} />
      )}
    </Section>
  );
};
