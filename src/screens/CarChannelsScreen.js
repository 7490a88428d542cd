import { useTranslation } from "react-i18next";
import { DEFAULT_CAR_SETUP } from "../../core/model/carSetup.js";
import { AppText, ChoiceRow, EmptyState, Screen } from "../components/common/index.js";
import { DeviceStatus } from "../components/devices/DeviceStatus.js";
import { OwnCarChannels } from "../components/devices/OwnCarChannels.js";
import { StandardCarChannels } from "../components/devices/StandardCarChannels.js";
import { useCarSetupChange } from "../hooks/devices/useCarChannels.js";
import { useDeviceConnections, useDevices } from "../hooks/devices/useDevices.js";

const Channels = ({ device }) => {
  const { t } = useTranslation("car");
  const saving = useCarSetupChange(device.id);
  useDeviceConnections([device]);
  const { channels, skipped, ...setup } = device.options.car ?? DEFAULT_CAR_SETUP;
  const mustChoose =
    device.reads.includes("request") && channels.some(({ source }) => source === "can");
  const isListening = mustChoose && setup.isListening;

  return (
    <Screen title={t("title")} subtitle={device.name}>
      <DeviceStatus device={device} />
      {mustChoose && (
        <>
          <ChoiceRow
            label={t("mode.label")}
            options={[
              { value: false, label: t("mode.ask") },
              { value: true, label: t("mode.listen") },
            ]}
            value={isListening}
            onChange={(value) => saving.mutate((current) => ({ ...current, isListening: value }))}
          />
          <AppText variant="secondary">
            {t(isListening ? "mode.listenHint" : "mode.askHint")}
          </AppText>
        </>
      )}
      <OwnCarChannels
        device={device}
        channels={channels}
        restingSource={mustChoose && (isListening ? "request" : "can")}
      />
      {device.reads.includes("standard") && !isListening && (
        <StandardCarChannels device={device} skipped={skipped} />
      )}
    </Screen>
  );
};

export const CarChannelsScreen = ({ route }) => {
  const { t } = useTranslation("car");
  const { paired, isLoaded } = useDevices();
  const device = paired.find(({ id }) => id === route.params.deviceId);
  if (device?.reads.length > 0) return <Channels device={device} />;
  return <Screen>{isLoaded && <EmptyState icon="link-off" title={t("notOffered")} />}</Screen>;
};
