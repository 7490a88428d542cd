import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDateTime } from "../../../core/utils/format.js";
import { AppText, Badge, ListRow, Row } from "../common/index.js";
import { StandingBadge } from "./StandingBadge.js";

export const TicketRow = ({
  ticket: { id, subject, standing, reference, activeAt, hasUnread, messages },
}) => {
  const { t } = useTranslation("support");
  const navigation = useNavigation();
  const open = () =>
    standing === "draft"
      ? navigation.push("TicketForm", { draftId: id })
      : navigation.push("TicketDetail", { ticketId: id });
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
