import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TIMED_RULES, typedRulesSchema } from "../../../core/cockpit/raceRules.js";
import { AppText, Button, FormField, SheetModal, SwitchRow } from "../common/index.js";

const asTyped = (race) =>
  Object.fromEntries(
    Object.entries(TIMED_RULES).map(([name, { unitMs }]) => [
      name,
      race[name] ? String(race[name] / unitMs) : "",
    ]),
  );

/** Like the other sheets of Session setup, it keeps what was typed however it is closed. */
export const RaceRulesModal = ({ race, onChange, onClose }) => {
  const { t } = useTranslation("endurance");
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedRulesSchema),
    defaultValues: { ...asTyped(race), stintsByDriver: Boolean(race.stintsByDriver) },
  });
  const byDriver = useController({ control, name: "stintsByDriver" }).field;
  const submit = handleSubmit((rules) => {
    onChange(rules);
    onClose();
  });
  return (
    <SheetModal
      visible
      title={t("rules.title")}
      footer={<Button label={t("recording:setup.done")} onPress={submit} />}
      onClose={submit}
    >
      <AppText variant="secondary">{t("rules.about")}</AppText>
      {Object.keys(TIMED_RULES).map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          inputMode="numeric"
          label={t(`rules.${name}.label`)}
          hint={t(`rules.${name}.hint`)}
        />
      ))}
      {race.drivers.length > 0 && (
        <SwitchRow
          title={t("rules.stintsByDriver")}
          subtitle={t("rules.stintsByDriverDetail")}
          value={byDriver.value}
          onChange={byDriver.onChange}
        />
      )}
    </SheetModal>
  );
};
