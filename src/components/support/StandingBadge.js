import { useTranslation } from "react-i18next";
import { Badge } from "../common/index.js";

const LOOKS = {
  draft: { tone: "neutral", icon: "pencil" },
  sending: { tone: "info", icon: "send" },
  waiting: { tone: "warning", icon: "clock-outline" },
  following: { tone: "neutral", icon: "clock-outline" },
  failed: { tone: "danger", icon: "alert-circle" },
  queued: { tone: "info", icon: "server" },
  emailed: { tone: "info", icon: "email-check" },
  notEmailed: { tone: "danger", icon: "email-off" },
  dropped: { tone: "neutral", icon: "close" },
  erased: { tone: "neutral", icon: "cloud-off-outline" },
  answered: { tone: "success", icon: "message-reply-text" },
  closed: { tone: "neutral", icon: "check-all" },
  gone: { tone: "neutral", icon: "cloud-off-outline" },
};

export const StandingBadge = ({ standing }) => {
  const { t } = useTranslation("support");
  return <Badge label={t(`standing.${standing}`)} {...LOOKS[standing]} />;
};
