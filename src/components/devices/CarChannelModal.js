import { useState } from "react";
import { useTranslation } from "react-i18next";
import { withoutChannel, withTypedChannel } from "../../../core/model/carSetup.js";
import { useCarChannelForm, useCarSetupChange } from "../../hooks/devices/useCarChannels.js";
import {
  Button,
  ChoiceRow,
  Confirmed,
  ConfirmModal,
  FormField,
  SheetModal,
  SwitchRow,
} from "../common/index.js";
import { CarChannelPreview } from "./CarChannelPreview.js";
import { SaveError } from "./DeviceFormModal.js";

const ADDRESS_FIELDS = { request: ["request", "header"], can: ["canId"] };

/** Adds a channel to `device`, or edits `original`. */
export const CarChannelModal = ({ device, original, onClose }) => {
  const { t } = useTranslation("car");
  const sources = Object.keys(ADDRESS_FIELDS).filter((source) => device.reads.includes(source));
  const { form, draft, reading } = useCarChannelForm(device.id, original ?? { source: sources[0] });
  const saving = useCarSetupChange(device.id, { showsOwnError: true });
  const removing = useCarSetupChange(device.id);
  const [isLeaving, setLeaving] = useState(false);
  const { isDirty } = form.formState;

  const save = form.handleSubmit((channel) =>
    saving.mutate((setup) => withTypedChannel(setup, channel, original), { onSuccess: onClose }),
  );
  const field = (name, props) => (
    <FormField
      key={name}
      control={form.control}
      name={name}
      label={t(`fields.${name}`)}
      hint={t(`fields.${name}Hint`, "")}
      autoCorrect={false}
      {...props}
    />
  );
  const footer = (
    <>
      <CarChannelPreview device={device} draft={draft} reading={reading} />
      <SaveError error={saving.error} />
      <Button label={t("save")} busy={saving.isPending} onPress={save} />
    </>
  );

  return (
    <SheetModal
      visible
      title={t(original ? "own.edit" : "own.add")}
      footer={footer}
      onClose={isDirty ? () => setLeaving(true) : onClose}
    >
      {sources.length > 1 && (
        <ChoiceRow
          label={t("fields.source")}
          options={sources.map((value) => ({ value, label: t(`fields.sources.${value}`) }))}
          value={draft.source}
          onChange={(source) => form.setValue("source", source)}
        />
      )}
      {field("name")}
      {ADDRESS_FIELDS[draft.source].map((name) => field(name, { autoCapitalize: "characters" }))}
      {field("equation", {
        autoCapitalize: "none",
        hint: t(`fields.equationHints.${draft.source}`),
      })}
      {field("unit", { autoCapitalize: "none" })}
      <SwitchRow
        title={t("fields.isFast")}
        subtitle={t("fields.isFastHint")}
        value={draft.isFast}
        onChange={(isFast) => form.setValue("isFast", isFast, { shouldDirty: true })}
      />
      {original && (
        <Confirmed
          mutation={removing}
          input={(setup) => withoutChannel(setup, original)}
          title={t("own.removeTitle", { name: original.name })}
          message={t("own.removeMessage")}
          confirmLabel={t("own.confirmRemove")}
          onDone={onClose}
        >
          {(ask) => <Button label={t("own.remove")} variant="danger" onPress={ask} />}
        </Confirmed>
      )}
      <ConfirmModal
        destructive
        visible={isLeaving}
        title={t("own.discardTitle")}
        confirmLabel={t("own.discard")}
        onConfirm={onClose}
        onCancel={() => setLeaving(false)}
      />
    </SheetModal>
  );
};
