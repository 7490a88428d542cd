import { useTranslation } from "react-i18next";
import { CONDITIONS } from "../../../core/model/sessionDetails.js";
import { useSessionDetails } from "../../hooks/season/useSessionDetails.js";
import { Button, ChoiceRow, FormField, SheetModal } from "../common/index.js";
import { VehicleField } from "../recording/VehicleField.js";

/** Closing it saves too, so that typed notes are not lost. */
export const SessionDetailsModal = ({ session, onClose }) => {
  const { t } = useTranslation("season");
  const { control, vehicle, conditions, save, isSaving } = useSessionDetails(session, onClose);
  const labelled = (value) => ({ value, label: t(`conditions.${value ?? "unset"}`) });
  return (
    <SheetModal
      visible
      title={t("details.edit")}
      onClose={save}
      footer={<Button label={t("save")} busy={isSaving} onPress={save} />}
    >
      <VehicleField control={control} value={vehicle.value} onChange={vehicle.onChange} />
      <ChoiceRow
        label={t("conditions.label")}
        options={[null, ...CONDITIONS].map(labelled)}
        value={conditions.value}
        onChange={conditions.onChange}
      />
      <FormField
        control={control}
        name="notes"
        label={t("notes")}
        placeholder={t("details.notesPlaceholder")}
        hint={t("details.private")}
        multiline
      />
    </SheetModal>
  );
};
