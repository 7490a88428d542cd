import { useTranslation } from "react-i18next";
import { Banner } from "../common/index.js";

/** Tells why a session ended with no one holding Stop. */
export const LeftVenueBanner = ({ session }) => {
  const { t } = useTranslation("recording");
  if (!session.options.leftVenue) return null;
  return <Banner title={t("leftVenue.title")} message={t("leftVenue.message")} />;
};
