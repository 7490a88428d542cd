import { useTranslation } from "react-i18next";
import { Banner, Button } from "../common/index.js";

const LOOKS = {
  otherServer: { tone: "warning" },
  gone: { tone: "neutral" },
  addressRefused: { tone: "warning" },
  retrying: { tone: "warning", canResend: true },
  rejected: { tone: "danger", canResend: true },
  notEmailed: { tone: "danger", canResend: true },
  mailDelayed: { tone: "danger", canResend: true },
  mailRefused: { tone: "danger", canResend: true },
};

/** Something that stands between the driver and support. */
export const TicketNotice = ({ name, ticket: { problem, server, email }, onResend }) => {
  const { t } = useTranslation("support");
  const { tone, canResend } = LOOKS[name];
  return (
    <Banner
      tone={tone}
      title={t(`ticket.notices.${name}.title`)}
      message={t(`ticket.notices.${name}.message`, { problem, server, email })}
    >
      {canResend && <Button label={t("ticket.resend")} icon="refresh" onPress={onResend} />}
    </Banner>
  );
};
