import { useTranslation } from "react-i18next";
import { useIsPhoneLoose } from "../../hooks/devices/useDevices.js";
import { Banner } from "../common/index.js";

export const LoosePhoneBanner = () => {
  const { t } = useTranslation("devices");
  return useIsPhoneLoose() && <Banner title={t("loose.title")} message={t("loose.message")} />;
};
