import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Confirmed,
  EmptyState,
  IconButton,
  ListRow,
  Screen,
  SheetModal,
} from "../components/common/index.js";
import { DeviceFormModal } from "../components/devices/DeviceFormModal.js";
import { DeviceLogList } from "../components/devices/DeviceLogList.js";
import { describeLink } from "../components/devices/deviceLooks.js";
import { DeviceStatus } from "../components/devices/DeviceStatus.js";
import { LiveValues } from "../components/devices/LiveValues.js";
import { SimulatorFaults } from "../components/devices/SimulatorFaults.js";
import { useDeviceActions } from "../hooks/devices/useDeviceDetail.js";
import { useDeviceConnections, useDevices } from "../hooks/devices/useDevices.js";

const Detail = ({ device, navigation }) => {
  const { t } = useTranslation("devices");
  const [modal, setModal] = useState(null);
  const close = () => setModal(null);
  const { saving, forgetting } = useDeviceActions(device, close);
  useDeviceConnections([device]);
  const isPaired = device.type !== "phone";

  return (
    <Screen
      title={isPaired ? device.name : t("types.phone.title")}
      subtitle={describeLink(t, device)}
      actions={
        isPaired && <IconButton icon="pencil" label={t("edit")} onPress={() => setModal("edit")} />
      }
    >
      <DeviceStatus device={device} />
      {device.reads.length > 0 && (
        <ListRow
          icon="car-cog"
          title={t("car:title")}
          subtitle={t(device.reads.includes("can") ? "car:hint" : "car:hintStandard")}
          onPress={() => navigation.navigate("CarChannels", { deviceId: device.id })}
        />
      )}
      {device.type !== "actioncam" && <LiveValues values={device.values} />}
      <ListRow
        icon="text-box-outline"
        title={t("log.title")}
        subtitle={t("log.counts", device.counts)}
        onPress={() => setModal("log")}
      />
      {device.options.simulated && <SimulatorFaults device={device} />}
      {isPaired && (
        <Confirmed
          mutation={forgetting}
          title={t("forget.title", { name: device.name })}
          message={t("forget.message")}
          confirmLabel={t("forget.confirm")}
        >
          {(ask) => <Button label={t("forget.action")} variant="danger" onPress={ask} />}
        </Confirmed>
      )}

      <SheetModal visible={modal === "log"} title={t("log.title")} scroll={false} onClose={close}>
        <DeviceLogList device={device} />
      </SheetModal>
      <DeviceFormModal
        visible={modal === "edit"}
        title={t("edit")}
        protocol={device.protocol}
        id={device.id}
        saving={saving}
        onSave={saving.mutate}
        onClose={close}
      />
    </Screen>
  );
};

export const DeviceDetailScreen = ({ route, navigation }) => {
  const { t } = useTranslation("devices");
  const { all, isLoaded } = useDevices();
  const device = all.find(({ id }) => id === route.params.deviceId);
  if (device) return <Detail device={device} navigation={navigation} />;
  return (
    <Screen>{isLoaded && <EmptyState icon="link-off" title={t("problems.forgotten")} />}</Screen>
  );
};
