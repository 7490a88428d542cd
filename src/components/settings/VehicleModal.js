import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useVehicleEditor } from "../../hooks/settings/useVehicles.js";
import {
  Button,
  Confirmed,
  ConfirmModal,
  FormField,
  OptionRow,
  SheetModal,
} from "../common/index.js";

const MergeButton = ({ vehicle, editor: { others, sessionCount, merge } }) => {
  const { t } = useTranslation("season", { keyPrefix: "vehicle" });
  const [into, setInto] = useState(null);
  return (
    <>
      <Button label={t("merge")} variant="secondary" onPress={() => setInto(others[0])} />
      <ConfirmModal
        visible={into !== null}
        title={t("mergeTitle", { name: vehicle.name })}
        message={t("mergeMessage", { count: sessionCount })}
        confirmLabel={t("mergeConfirm", { name: into?.name })}
        busy={merge.isPending}
        onConfirm={() => merge.mutate(into.id)}
        onCancel={() => setInto(null)}
      >
        {others.map((other) => (
          <OptionRow
            key={other.id}
            title={other.name}
            selected={other.id === into?.id}
            onPress={() => setInto(other)}
          />
        ))}
      </ConfirmModal>
    </>
  );
};

/** Closing it saves too, so that typed notes are not lost. */
export const VehicleModal = ({ vehicle, onClose }) => {
  const { t } = useTranslation("season");
  const editor = useVehicleEditor(vehicle, onClose);
  const { control, save, sessionCount } = editor;
  return (
    <SheetModal
      visible
      title={t("vehicle.title")}
      onClose={save}
      footer={<Button label={t("save")} busy={editor.isSaving} onPress={save} />}
    >
      <FormField control={control} name="name" label={t("vehicle.name")} />
      <FormField control={control} name="notes" label={t("notes")} multiline />
      {editor.others.length > 0 && <MergeButton vehicle={vehicle} editor={editor} />}
      <Confirmed
        mutation={editor.remove}
        title={t("vehicle.deleteTitle", { name: vehicle.name })}
        message={t("vehicle.deleteMessage", { count: sessionCount })}
        confirmLabel={t("delete")}
      >
        {(ask) => <Button label={t("vehicle.delete")} variant="danger" onPress={ask} />}
      </Confirmed>
    </SheetModal>
  );
};
