import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { typedTargetSchema } from "../../../core/cockpit/target.js";
import { formatLapTime } from "../../../core/utils/format.js";
import { Button, FormField, SheetModal } from "../common/index.js";

/** Asks for a lap time, and calls `onChoose({targetMs})`. */
export const TargetTimeModal = ({ suggestedMs, onChoose, onClose }) => {
  const { t } = useTranslation("recording");
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedTargetSchema),
    defaultValues: { targetMs: suggestedMs ? formatLapTime(suggestedMs, 2) : "" },
  });
  const submit = handleSubmit((target) => onChoose(target));
  return (
    <SheetModal
      visible
      title={t("reference.names.target")}
      footer={<Button label={t("reference.setTarget")} onPress={submit} />}
      onClose={onClose}
    >
      <FormField
        autoFocus
        selectTextOnFocus
        control={control}
        name="targetMs"
        inputMode="decimal"
        label={t("reference.targetLabel")}
        hint={t("reference.targetHint")}
        onSubmitEditing={submit}
      />
    </SheetModal>
  );
};
