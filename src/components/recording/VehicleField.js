import { useTranslation } from "react-i18next";
import { useVehicles } from "../../hooks/settings/useVehicles.js";
import { Button, FormField, Row } from "../common/index.js";

const MOST_SUGGESTIONS = 6;

/** A vehicle's name, with the other vehicles driven so far a tap away. */
export const VehicleField = ({ control, value, onChange }) => {
  const { t } = useTranslation("recording");
  const others = (useVehicles().data ?? []).filter(({ name }) => name !== value.trim());
  return (
    <>
      <FormField
        control={control}
        name="vehicleName"
        label={t("setup.vehicle")}
        placeholder={t("setup.vehiclePlaceholder")}
        hint={t("setup.vehicleHint")}
        autoCorrect={false}
        returnKeyType="done"
      />
      {others.length > 0 && (
        <Row wrap>
          {others.slice(0, MOST_SUGGESTIONS).map(({ id, name }) => (
            <Button key={id} variant="secondary" label={name} onPress={() => onChange(name)} />
          ))}
        </Row>
      )}
    </>
  );
};
