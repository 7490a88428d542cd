import { useTranslation } from "react-i18next";
import { Banner, Button } from "../common/index.js";

/** Why a session cannot start, and the way to put it right. Nothing while location is precise. */
export const LocationBanner = ({ access: { state, ask, openSettings } }) => {
  const { t } = useTranslation("recording");
  if (!state || state === "granted") return null;
  return (
    <Banner
      tone={state === "undetermined" ? "info" : "danger"}
      title={t(`location.${state}.title`)}
      message={t(`location.${state}.message`)}
    >
      {ask && <Button variant="secondary" label={t("location.allow")} onPress={ask} />}
      {openSettings && state !== "undetermined" && (
        <Button variant="secondary" label={t("location.openSettings")} onPress={openSettings} />
      )}
    </Banner>
  );
};
