import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useVehicleUpdate } from "../../hooks/settings/useVehicles.js";
import { Button, FormField, SheetModal } from "../common/index.js";

const NAME_NEEDED = "home:settings.nameNeeded";
const vehicleSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1, NAME_NEEDED).max(60, NAME_NEEDED),
  notes: z.string().max(2000, "home:settings.notesTooLong"),
});

/** Closing it saves too, so that typed notes are not lost. */
export const VehicleModal = ({ vehicle, onClose }) => {
  const { t } = useTranslation("home");
  const { control, handleSubmit } = useForm({
    defaultValues: vehicle,
    resolver: zodResolver(vehicleSchema),
  });
  const update = useVehicleUpdate(onClose);
  const save = handleSubmit((values) => update.mutate(values));
  return (
    <SheetModal
      visible
      title={t("settings.vehicle")}
      onClose={save}
      footer={<Button label={t("save")} busy={update.isPending} onPress={save} />}
    >
      <FormField control={control} name="name" label={t("settings.vehicleName")} />
      <FormField control={control} name="notes" label={t("settings.vehicleNotes")} multiline />
    </SheetModal>
  );
};
