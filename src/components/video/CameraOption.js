import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, ChoiceRow } from "../common/index.js";
import { askForCamera } from "./Viewfinder";

const CHOICES = ["off", "back", "front"];

/** Asks for permission as soon as a camera is chosen, so that no prompt covers the Live timer. */
export const CameraOption = ({ value = "off", onChange }) => {
  const { t } = useTranslation("video");
  const [isRefused, setRefused] = useState(false);

  const choose = async (choice) => {
    onChange(choice);
    const isAllowed = choice === "off" || (await askForCamera().catch(() => false));
    setRefused(!isAllowed);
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
