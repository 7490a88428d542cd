import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSessionDevices } from "../../hooks/devices/useDevices.js";
import { Banner, Button, Section } from "../common/index.js";
import { DeviceRow } from "./DeviceRow.js";
import { LoosePhoneBanner } from "./LoosePhoneBanner.js";

/** Chooses a session's devices (`value` is their ids), and shows whether each is ready. */
export const SessionDevicePicker = ({ value, onChange }) => {
  const { t } = useTranslation("devices");
  const navigation = useNavigation();
  const { phone, paired, chosen, clash } = useSessionDevices(value, onChange);
  const ids = chosen.map(({ id }) => id);
  const toggle = (id) =>
    onChange(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
  const camera = chosen.find(({ type }) => type === "actioncam");
  const onWifi = chosen.find(({ transport }) => transport === "wifi");
  const add = (
    <Button label={t("add")} variant="plain" onPress={() => navigation.navigate("AddDevice")} />
  );

  return (
    <Section title={t("title")} action={add}>
      {phone && (
        <DeviceRow
          device={phone}
          onPress={() => navigation.navigate("DeviceDetail", { deviceId: phone.id })}
        />
      )}
      {paired.map((device) => (
        <DeviceRow
          key={device.id}
          device={device}
          selected={ids.includes(device.id)}
          onPress={() => toggle(device.id)}
        />
      ))}
      {clash && (
        <Banner
          tone="warning"
          title={t("clash.title")}
          message={t("clash.message", { first: clash[0].name, second: clash[1].name })}
        />
      )}
      {camera && onWifi && (
        <Banner message={t("clash.camera", { camera: camera.name, other: onWifi.name })} />
      )}
      <LoosePhoneBanner />
    </Section>
  );
};
