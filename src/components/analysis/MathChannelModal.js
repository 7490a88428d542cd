import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMathChannelForm } from "../../hooks/analysis/useMathChannels.js";
import { AppText, Button, ConfirmModal, FormField, Row, SheetModal } from "../common/index.js";
import { Chip } from "./Chip.js";

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false, spellCheck: false };

export const MathChannelModal = ({ channel, saved, lapChannelNames, onClose }) => {
  const { t } = useTranslation("analysis");
  const [isAsking, setAsking] = useState(false);
  const { control, isDirty, isSaving, save, append } = useMathChannelForm({
    channel,
    saved,
    lapChannelNames,
    onSaved: onClose,
  });
  const others = saved.filter(({ id }) => id !== channel.id).map(({ name }) => name);

  return (
    <SheetModal
      visible
      title={t(channel.id ? "maths.edit" : "maths.add")}
      footer={<Button label={t("common:save")} busy={isSaving} onPress={save} />}
      onClose={isDirty ? () => setAsking(true) : onClose}
    >
      <FormField control={control} name="name" label={t("maths.name")} {...AS_TYPED} />
      <FormField
        control={control}
        name="expression"
        label={t("maths.expression")}
        hint={t("maths.expressionHint")}
        {...AS_TYPED}
      />
      <FormField control={control} name="unit" label={t("maths.unit")} {...AS_TYPED} />
      <AppText variant="secondary">{t("maths.insert")}</AppText>
      <Row wrap>
        {[...new Set([...lapChannelNames, ...others])].map((name) => (
          <Chip key={name} label={name} onPress={() => append(name)} />
        ))}
      </Row>
      <ConfirmModal
        destructive
        visible={isAsking}
        title={t("maths.discardTitle")}
        confirmLabel={t("maths.discard")}
        cancelLabel={t("maths.keepEditing")}
        onConfirm={onClose}
        onCancel={() => setAsking(false)}
      />
    </SheetModal>
  );
};
