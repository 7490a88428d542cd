import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { DataUseRow } from "../components/cloud/DataUseRow.js";
import { AppText, ChoiceRow, ListRow, Screen } from "../components/common/index.js";
import { VehicleList } from "../components/settings/VehicleList.js";
import { TrackCredits } from "../components/tracks/TrackCredits.js";
import { usePreferences } from "../hooks/settings/usePreferences.js";

export const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation("home", { keyPrefix: "settings" });
  const { units, setUnits, appearance, setAppearance } = usePreferences();
  const optionsOf = (...values) => values.map((value) => ({ value, label: t(value) }));

  return (
    <Screen title={t("title")}>
      <ChoiceRow
        label={t("units")}
        options={optionsOf("metric", "imperial")}
        value={units}
        onChange={setUnits}
      />
      <ChoiceRow
        label={t("appearance")}
        options={optionsOf("system", "light", "dark")}
        value={appearance}
        onChange={setAppearance}
      />
      <DataUseRow onPress={() => navigation.navigate("DataUse")} />
      <ListRow icon="account" title={t("account")} onPress={() => navigation.navigate("Account")} />
      <VehicleList />
      <TrackCredits />
      <AppText variant="caption" centered>
        {t("version", { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
};
