import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useDeviceLog } from "../../hooks/devices/useDeviceDetail.js";
import { AppText } from "../common/index.js";

// The details that hold a code, and where the locale explains it.
const CODE_TEXTS = { problem: "problems", status: "status" };
const timeFormat = new Intl.DateTimeFormat(undefined, { timeStyle: "medium" });

export const DeviceLogList = ({ device }) => {
  const { t } = useTranslation("devices");
  const describe = ([name, value]) =>
    t(CODE_TEXTS[name] ? `${CODE_TEXTS[name]}.${value}` : `log.${name}`, {
      value,
      defaultValue: `${name} ${value}`,
    });
  return (
    <FlatList
      data={useDeviceLog(device)}
      ListEmptyComponent={<AppText variant="secondary">{t("log.empty")}</AppText>}
      renderItem={({ item: { at, event, details } }) => (
        <View style={styles.entry}>
          <AppText variant="strong">{t([`status.${event}`, `log.${event}`], event)}</AppText>
          <AppText variant="secondary">
            {[timeFormat.format(at), ...Object.entries(details).map(describe)].join(" · ")}
          </AppText>
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({ entry: { paddingVertical: 8 } });
