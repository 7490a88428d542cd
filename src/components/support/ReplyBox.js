import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useReplyForm } from "../../hooks/support/useTicketForms.js";
import { Button, FormField, Row } from "../common/index.js";

export const ReplyBox = ({ ticket, onClose }) => {
  const { t } = useTranslation("support");
  const { control, send, isSending } = useReplyForm(ticket);
  const isClosed = ticket.standing === "closed";
  return (
    <>
      <FormField
        control={control}
        name="body"
        multiline
        label={t("ticket.reply")}
        placeholder={t(isClosed ? "ticket.reopenPlaceholder" : "ticket.replyPlaceholder")}
      />
      <Row wrap>
        {!isClosed && ticket.reference ? (
          <Button
            variant="secondary"
            label={t("ticket.close")}
            onPress={onClose}
            style={styles.button}
          />
        ) : null}
        <Button
          label={t("ticket.sendReply")}
          busy={isSending}
          onPress={send}
          style={styles.button}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
