import { useTranslation } from "react-i18next";
import {
  AppText,
  Confirmed,
  EmptyState,
  IconButton,
  QueryView,
  Row,
  Screen,
} from "../components/common/index.js";
import { MessageBubble } from "../components/support/MessageBubble.js";
import { ReplyBox } from "../components/support/ReplyBox.js";
import { SentExtras } from "../components/support/SentExtras.js";
import { StandingBadge } from "../components/support/StandingBadge.js";
import { TicketNotice } from "../components/support/TicketNotice.js";
import { useTicket, useTicketActions } from "../hooks/support/useTickets.js";

export const TicketDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation("support");
  const ticketId = route.params?.ticketId ?? "";
  const { query, pollError, obstacle } = useTicket(ticketId);
  const { resend, close, remove } = useTicketActions(ticketId);
  const ticket = query.data;

  if (!ticket) {
    return (
      <Screen>
        <QueryView query={query}>
          {() => <EmptyState icon="ticket" title={t("ticket.missing")} />}
        </QueryView>
      </Screen>
    );
  }

  const onResend = () => resend.mutate();
  const [first, ...later] = ticket.messages;
  return (
    <Screen
      title={ticket.subject}
      actions={
        <Confirmed
          mutation={remove}
          title={t("ticket.deleteQuestion")}
          message={t("ticket.deleteDetail")}
          confirmLabel={t("delete")}
          onDone={() => navigation.goBack()}
        >
          {(ask) => (
            <IconButton icon="trash-can-outline" label={t("ticket.delete")} onPress={ask} />
          )}
        </Confirmed>
      }
    >
      <Row wrap>
        <StandingBadge standing={ticket.standing} />
        <AppText variant="secondary" selectable>
          {[ticket.reference, t(`topics.${ticket.topic}`)].filter(Boolean).join(" · ")}
        </AppText>
      </Row>
      {obstacle && <TicketNotice name={obstacle} ticket={ticket} onResend={onResend} />}
      {ticket.addressRefused && <TicketNotice name="addressRefused" ticket={ticket} />}
      <MessageBubble message={first} />
      <SentExtras ticket={ticket} onResend={onResend} />
      {later.map((message) => (
        <MessageBubble key={message.id} message={message} onResend={onResend} />
      ))}
      {pollError && (
        <AppText variant="secondary">{t("ticket.stale", { problem: pollError.message })}</AppText>
      )}
      {ticket.standing !== "gone" && (
        <ReplyBox key={ticket.id} ticket={ticket} onClose={() => close.mutate()} />
      )}
    </Screen>
  );
};
