import { useTranslation } from "react-i18next";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { Banner, Button } from "../common/index.js";
import { ReportThisButton } from "../support/ReportThisButton.js";

const FIXED_IN_SETTINGS = [
  "bluetoothDenied",
  "localNetworkDenied",
  "locationDenied",
  "locationApproximate",
];

/** What went wrong with a device, what to do, and the buttons that do it. */
export const ProblemBanner = ({ problem, subject, onRetry }) => {
  const { t } = useTranslation("devices");
  const askLocation = problem === "locationNotAsked";
  const message = t(`problems.${problem}`);
  return (
    <Banner tone={askLocation ? "info" : "warning"} message={message}>
      <View style={styles.actions}>
        {FIXED_IN_SETTINGS.includes(problem) && Platform.OS !== "web" && (
          <Button label={t("openSettings")} onPress={() => Linking.openSettings()} />
        )}
        {onRetry && (
          <Button
            label={t(askLocation ? "allowLocation" : "retry")}

            onPress={() => onRetry({ askLocation })}
          />
        )}
        {!askLocation && <ReportThisButton topic="devices" context={`${subject}: ${message}`} />}
      </View>
    </Banner>
  );
};

const styles = StyleSheet.create({ actions: { gap: 8, marginTop: 8 } });
