import { useTranslation } from "react-i18next";
import { Banner, Button } from "../common/index.js";

const noticeOf = ({ state, standing, delivery, willRetry }, isOnOtherServer) => {
  if (isOnOtherServer) return { name: "otherServer", tone: "warning" };
  if (standing === "gone") return { name: "gone", tone: "neutral" };
  if (delivery === "notEmailed") return { name: "notEmailed", tone: "warning", canResend: true };
  if (state !== "failed") return null;
  if (delivery === "failed") return { name: "mailRefused", tone: "danger", canResend: true };
  return willRetry
    ? { name: "retrying", tone: "warning", canResend: true }
    : { name: "rejected", tone: "danger", canResend: true };
};

/** What stands between a ticket and support, if anything does. */
export const TicketNotice = ({ ticket, isOnOtherServer, onResend }) => {
  const { t } = useTranslation("support");
  const notice = noticeOf(ticket, isOnOtherServer);
  if (!notice) return null;
  const { problem, server } = ticket;
  return (
    <Banner
      tone={notice.tone}
      title={t(`ticket.notices.${notice.name}.title`)}
      message={t(`ticket.notices.${notice.name}.message`, { problem, server })}
    >
      {notice.canResend && <Button label={t("ticket.resend")} icon="refresh" onPress={onResend} />}
    </Banner>
  );
};
