import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useVehicles } from "../../hooks/settings/useVehicles.js";
import { AppText, ListRow, QueryView, Section } from "../common/index.js";
import { VehicleModal } from "./VehicleModal.js";

export const VehicleList = () => {
  const { t } = useTranslation("season");
  const vehicles = useVehicles();
  const [edited, setEdited] = useState(null);
  const rowOf = (vehicle) => (
    <ListRow
      key={vehicle.id}
      icon="car-sports"
      tone="warning"
      title={vehicle.name}
      onPress={() => setEdited(vehicle)}
    >
      {vehicle.notes ? (
        <AppText variant="secondary" numberOfLines={2}>
          {vehicle.notes}
        </AppText>
      ) : null}
    </ListRow>
  );
  return (
    <Section title={t("vehicle.list")}>
      <QueryView query={vehicles}>{(list) => list.map(rowOf)}</QueryView>
      <AppText variant="secondary">{t("vehicle.listWhy")}</AppText>
      {edited && <VehicleModal vehicle={edited} onClose={() => setEdited(null)} />}
    </Section>
  );
};
