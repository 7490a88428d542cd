import { useTranslation } from "react-i18next";
import { useCornerForm, useTrackForm } from "../../hooks/tracks/useTrackForm.js";
import { Button, FormField, Screen, SheetModal } from "../common/index.js";
import { LeaveGuard } from "./LeaveGuard.js";

const DetailFields = ({ control, asksLocation, locate }) => {
  const { t } = useTranslation("tracks");
  return (
    <>
      <FormField control={control} name="name" label={t("form.name")} autoCapitalize="words" />
      {asksLocation && (
        <>
          <FormField
            control={control}
            name="location"
            label={t("form.location")}
            hint={t("form.locationHint")}
            autoCorrect={false}
          />
          <Button
            label={t("form.locate")}
            icon="crosshairs-gps"
            variant="secondary"
            busy={locate.isPending}
            onPress={() => locate.mutate()}
          />
        </>
      )}
      <FormField
        control={control}
        name="country"
        label={t("form.country")}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="lengthM"
        label={t("form.length")}
        hint={t("form.lengthHint")}
        inputMode="numeric"
      />
    </>
  );
};

/** The first step of a new track: what it is called and where it lies. */
export const NewTrackForm = ({ onDone }) => {
  const { t } = useTranslation("tracks");
  const { submit, isDirty, ...fields } = useTrackForm(null, onDone);
  return (
    <Screen
      title={t("add")}
      subtitle={t("form.intro")}
      footer={<Button label={t("form.next")} onPress={submit} />}
    >
      <DetailFields {...fields} />
      <LeaveGuard isChanged={isDirty} />
    </Screen>
  );
};

/** Closing it keeps what was typed, and with nothing typed changes nothing. */
const FormSheet = ({ title, form: { isDirty, submit }, onClose, children }) => {
  const { t } = useTranslation();
  const done = isDirty ? submit : onClose;
  return (
    <SheetModal
      visible
      title={title}
      onClose={done}
      footer={<Button label={t("done")} onPress={done} />}
    >
      {children}
    </SheetModal>
  );
};

export const TrackDetailsModal = ({ track, onDone, onClose }) => {
  const { t } = useTranslation("tracks");
  const form = useTrackForm(track, onDone);
  return (
    <FormSheet title={t("form.details")} form={form} onClose={onClose}>
      <DetailFields {...form} />
    </FormSheet>
  );
};

export const CornerNameModal = ({ line, onDone, onClose }) => {
  const { t } = useTranslation("tracks");
  const form = useCornerForm(line, onDone);
  return (
    <FormSheet title={t("edit.name")} form={form} onClose={onClose}>
      <FormField
        autoFocus
        control={form.control}
        name="name"
        label={t("form.cornerName")}
        hint={t("form.cornerNameHint")}
        autoCapitalize="words"
      />
    </FormSheet>
  );
};
