import Constants from "expo-constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DataUseRow } from "../components/cloud/DataUseRow.js";
import {
  AppText,
  ChoiceRow,
  ListRow,
  QueryView,
  Screen,
  Section,
} from "../components/common/index.js";
import { VehicleModal } from "../components/settings/VehicleModal.js";
import { TrackCredits } from "../components/tracks/TrackCredits.js";
import { usePreferences } from "../hooks/settings/usePreferences.js";
import { useVehicles } from "../hooks/settings/useVehicles.js";

export const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation("home", { keyPrefix: "settings" });
  const { units, setUnits, appearance, setAppearance } = usePreferences();
  const vehicles = useVehicles();
  const [edited, setEdited] = useState(null);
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
      <Section title={t("vehicles")}>
        <QueryView query={vehicles}>
          {(list) =>
            list.map((vehicle) => (
              <ListRow
                key={vehicle.id}
                icon="car-sports"
                tone="warning"
                title={vehicle.name}
                subtitle={vehicle.notes}
                onPress={() => setEdited(vehicle)}
              />
            ))
          }
        </QueryView>
        <AppText variant="secondary">{t("noVehicles")}</AppText>
      </Section>
      <TrackCredits />
      <AppText variant="caption" centered>
        {t("version", { version: Constants.expoConfig?.version })}
      </AppText>
      {edited && <VehicleModal vehicle={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
};
