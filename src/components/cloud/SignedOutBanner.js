import { useTranslation } from "react-i18next";
import { useEndedSignIn } from "../../hooks/cloud/useAccount.js";
import { Banner } from "../common/index.js";

/** Says so when it was the server, and not the driver, that signed this phone out. */
export const SignedOutBanner = () => {
  const { t } = useTranslation("cloud");
  const handle = useEndedSignIn();
  if (!handle) return null;
  return (
    <Banner tone="warning" title={t("account.ended")} message={t("account.endedWhy", { handle })} />
  );
};
