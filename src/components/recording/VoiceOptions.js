import { useTranslation } from "react-i18next";
import { useSoundCheck } from "../../hooks/recording/useSessionSetup.js";
import { AppText, Button, ChoiceRow, SwitchRow } from "../common/index.js";

const SPLIT_MODES = ["corner", "total"];

/** `voice` and `splitMode` are each `{value, onChange}`. The mode also sets what is flashed. */
export const VoiceOptions = ({ voice, splitMode }) => {
  const { t } = useTranslation("recording");
  const soundCheck = useSoundCheck();
  return (
    <>
      <SwitchRow
        icon="volume-high"
        title={t("setup.voice")}
        subtitle={t("setup.voiceDetail")}
        {...voice}
      />
      {voice.value && (
        <Button
          variant="secondary"
          icon="headphones"
          label={t("setup.soundCheck")}
          onPress={() => soundCheck.mutate()}
        />
      )}
      {voice.value && soundCheck.isSuccess && (
        <AppText variant="secondary">{t("setup.soundCheckHint")}</AppText>
      )}
      <ChoiceRow
        label={t("setup.splitMode")}
        options={SPLIT_MODES.map((value) => ({ value, label: t(`setup.splitModes.${value}`) }))}
        {...splitMode}
      />
    </>
  );
};
