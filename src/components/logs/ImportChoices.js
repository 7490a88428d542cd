import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, SwitchRow } from "../common/index.js";
import { VehicleField } from "../recording/VehicleField.js";

const LONGEST_NAME = 60;

export const ImportChoices = ({ control }) => {
  const { t } = useTranslation("logs");
  const { field: vehicle } = useController({ control, name: "vehicleName" });
  const { field: guest } = useController({ control, name: "isGuest" });
  return (
    <>
      <VehicleField control={control} value={vehicle.value} onChange={vehicle.onChange} />
      <SwitchRow
        icon="account-switch"
        tone="info"
        title={t("import.guest")}
        subtitle={t("import.guestDetail")}
        value={guest.value}
        onChange={guest.onChange}
      />
      {guest.value && (
        <FormField
          control={control}
          name="driverName"
          label={t("import.driver")}
          maxLength={LONGEST_NAME}
        />
      )}
    </>
  );
};
