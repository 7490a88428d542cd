import { useTranslation } from "react-i18next";
import { useSoundCheck } from "../../hooks/recording/useSessionSetup.js";
import { AppText, Button, ChoiceRow, SwitchRow } from "../common/index.js";

const CHOICES = {
  voiceCalls: ["corners", "laps"],
  leastSpokenMs: [0, 100, 200, 500],
  splitMode: ["corner", "total"],
};

/** `bind(name)` gives a choice's `{value, onChange}`. The split mode also sets what is flashed. */
export const VoiceOptions = ({ bind }) => {
  const { t } = useTranslation("recording");
  const soundCheck = useSoundCheck();
  const choice = (name) => (
    <ChoiceRow
      label={t(`setup.${name}.label`)}
      options={CHOICES[name].map((value) => ({ value, label: t(`setup.${name}.${value}`) }))}
      {...bind(name)}
    />
  );
  return (
    <>
      <SwitchRow
        icon="volume-high"
        title={t("setup.voice")}
        subtitle={t("setup.voiceDetail")}
        {...bind("voice")}
      />
      {bind("voice").value && (
        <>
          {choice("voiceCalls")}
          {bind("voiceCalls").value === "corners" && choice("leastSpokenMs")}
          <Button
            variant="secondary"
            icon="headphones"
            label={t("setup.soundCheck")}
            onPress={() => soundCheck.mutate()}
          />
          {soundCheck.isSuccess && (
            <AppText variant="secondary">{t("setup.soundCheckHint")}</AppText>
          )}
        </>
      )}
      {choice("splitMode")}
    </>
  );
};
