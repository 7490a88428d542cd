import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, ListRow, OptionRow } from "../common/index.js";
import { DeviceBadges } from "./DeviceBadges.js";
import { describeLink, TYPE_ICONS } from "./deviceLooks.js";

/** With `selected` given, the row is a checkbox and shows its status only while ticked. */
export const DeviceRow = ({ device, selected, onPress }) => {
  const { t } = useTranslation("devices");
  const Surface = selected === undefined ? ListRow : OptionRow;
  const advice = device.problem
    ? `problems.${device.problem}`
    : device.status === "disconnected" && "idle";
  return (
    <Surface
      testID={`device-${device.protocol}`}
      icon={TYPE_ICONS[device.type]}
      title={device.type === "phone" ? t("types.phone.title") : device.name}
      subtitle={describeLink(t, device)}
      onPress={onPress}
      {...(selected !== undefined && { selected, role: "checkbox" })}
    >
      {selected !== false && <DeviceBadges device={device} />}
      {selected !== false && advice && (
        <AppText variant="secondary" style={styles.advice}>
          {t(advice)}
        </AppText>
      )}
    </Surface>
  );
};

const styles = StyleSheet.create({ advice: { marginTop: 6 } });
