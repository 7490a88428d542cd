import { useTranslation } from "react-i18next";
import { useTrackForm } from "../../hooks/tracks/useTrackForm.js";
import { Button, FormField, Screen, SheetModal } from "../common/index.js";
import { LeaveGuard } from "./LeaveGuard.js";

const DetailFields = ({ control, children }) => {
  const { t } = useTranslation("tracks");
  return (
    <>
      <FormField control={control} name="name" label={t("form.name")} autoCapitalize="words" />
      {children}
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
  const { control, submit, locate, isDirty } = useTrackForm(null, onDone);
  return (
    <Screen
      title={t("add")}
      subtitle={t("form.intro")}
      footer={<Button label={t("form.next")} onPress={submit} />}
    >
      <DetailFields control={control}>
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
      </DetailFields>
      <LeaveGuard isChanged={isDirty} />
    </Screen>
  );
};

export const TrackDetailsModal = ({ track, onDone, onClose }) => {
  const { t } = useTranslation("tracks");
  const { control, submit, isDirty } = useTrackForm(track, onDone);
  return (
    <SheetModal
      visible
      title={t("form.details")}
      onClose={isDirty ? submit : onClose}
      footer={<Button label={t("common:done")} onPress={submit} />}
    >
      <DetailFields control={control} />
    </SheetModal>
  );
};
