import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, EmptyState, IconButton, Screen } from "../components/common/index.js";
import { DeviceRow } from "../components/devices/DeviceRow.js";
import { ProblemBanner } from "../components/devices/ProblemBanner.js";
import {
  isReady,
  useCheckAll,
  useDeviceConnections,
  useDevices,
} from "../hooks/devices/useDevices.js";

export const DevicesScreen = ({ navigation }) => {
  const { t } = useTranslation("devices");
  const { all, paired, isLoaded, loadError } = useDevices();
  const check = useCheckAll();
  const { reset } = check;
  useFocusEffect(useCallback(() => reset, [reset]));
  // Joining a device's Wi-Fi takes the phone off its own, so that waits for "Check all".
  useDeviceConnections(all.filter(({ options }) => !options.ssid || !check.isIdle));
  const readyCount = all.filter(isReady).length;
  const addDevice = () => navigation.navigate("AddDevice");
  const isBluetoothDenied = all.some(({ problem }) => problem === "bluetoothDenied");

  return (
    <Screen
      title={t("title")}
      actions={<IconButton icon="plus" label={t("add")} onPress={addDevice} />}
    >
      {loadError && <Banner tone="danger" title={t("loadFailed")} message={loadError} />}
      <Button
        label={t("checkAll")}
        icon="pulse"
        busy={check.isPending}
        onPress={() => check.mutate()}
      />
      {check.isSuccess && (
        <Banner
          tone={readyCount === all.length ? "success" : "warning"}
          title={t("checked", { ready: readyCount, count: all.length })}
        />
      )}
      {isBluetoothDenied && (
        <ProblemBanner problem="bluetoothDenied" subject={t("transports.ble")} />
      )}
      {all.map((device) => (
        <DeviceRow
          key={device.id}
          device={device}
          onPress={() => navigation.navigate("DeviceDetail", { deviceId: device.id })}
        />
      ))}
      {isLoaded && paired.length === 0 && (
        <EmptyState icon="satellite-variant" title={t("empty.title")} message={t("empty.message")}>
          <Button label={t("empty.action")} variant="secondary" onPress={addDevice} />
        </EmptyState>
      )}
    </Screen>
  );
};
