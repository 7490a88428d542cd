import { useTranslation } from "react-i18next";
import { useCameraAccess } from "../../hooks/video/useSessionCamera.js";
import { Banner, ChoiceRow } from "../common/index.js";

const CHOICES = ["off", "back", "front"];

/** Asks for permission as soon as a camera is chosen, so that no prompt covers the Live timer. */
export const CameraOption = ({ value = "off", onChange }) => {
  const { t } = useTranslation("video");
  const { isRefused, ask } = useCameraAccess();

  const choose = (choice) => {
    onChange(choice);
    if (choice !== "off") ask();
  };

  return (
    <>
      <ChoiceRow
        label={t("camera.label")}
        options={CHOICES.map((choice) => ({ value: choice, label: t(`camera.${choice}`) }))}
        value={value}
        onChange={choose}
      />
      {isRefused && value !== "off" && <Banner tone="warning" message={t("camera.refused")} />}
    </>
  );
};
