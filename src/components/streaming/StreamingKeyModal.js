import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { streamingKeySchema } from "../../constants/liveStream.js";
import { Button, FormField, SheetModal } from "../common/index.js";

export const StreamingKeyModal = ({ saving, onSaved, onClose }) => {
  const { t } = useTranslation("streaming");
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { key: "" },
    resolver: zodResolver(streamingKeySchema),
  });
  const save = handleSubmit((values) =>
    saving.mutate(values, {
      onSuccess: onSaved,
      onError: ({ message }) => setError("key", { message }),
    }),
  );
  return (
    <SheetModal
      visible
      title={t("signIn")}
      onClose={onClose}
      footer={<Button label={t("saveKey")} busy={saving.isPending} onPress={save} />}
    >
      <FormField
        control={control}
        name="key"
        label={t("key")}
        hint={t("keyHint")}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
    </SheetModal>
  );
};
