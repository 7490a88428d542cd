import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDateTime } from "../../../core/utils/format.js";
import { useOpenTicketForm } from "../../hooks/support/useTicketForms.js";
import { AppText, Badge, ListRow, Row } from "../common/index.js";
import { StandingBadge } from "./StandingBadge.js";

export const TicketRow = ({
  ticket: { id, subject, standing, reference, activeAt, hasUnread, messages },
}) => {
  const { t } = useTranslation("support");
  const navigation = useNavigation();
  const openForm = useOpenTicketForm();
  const open = () =>
    standing === "draft"
      ? openForm({ draftId: id })
      : navigation.navigate("TicketDetail", { ticketId: id }, { pop: true });
  return (
    <ListRow title={subject.trim() || t("tickets.untitled")} onPress={open}>
      <AppText variant="secondary" numberOfLines={2}>
        {messages.at(-1).body}
      </AppText>
      <Row wrap style={styles.facts}>
        {hasUnread ? (
          <Badge label={t("tickets.newAnswer")} tone="success" icon="circle" />
        ) : (
          <StandingBadge standing={standing} />
        )}
        <AppText variant="caption">
          {[reference, formatDateTime(activeAt)].filter(Boolean).join(" · ")}
        </AppText>
      </Row>
    </ListRow>
  );
};

const styles = StyleSheet.create({ facts: { marginTop: 6 } });
