import { useTranslation } from "react-i18next";
import { Badge } from "../common/index.js";

export const AudienceBadge = ({ log }) => {
  const { t } = useTranslation("cloud");
  if (!log.teamId) return <Badge icon="lock" label={t("share.private")} />;
  return <Badge icon="account-group" tone="info" label={t("share.with", { team: log.teamName })} />;
};
