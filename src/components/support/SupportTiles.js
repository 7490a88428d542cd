import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOpenTicketForm } from "../../hooks/support/useTicketForms.js";
import { useTickets } from "../../hooks/support/useTickets.js";
import { AppText, Card, IconSquare } from "../common/index.js";

const Tile = ({ icon, tone, title, detail, detailTone, onPress }) => (
  <Card style={styles.tile} onPress={onPress}>
    <IconSquare name={icon} tone={tone} />
    <AppText variant="strong" style={styles.title}>
      {title}
    </AppText>
    <AppText variant="secondary" tone={detailTone}>
      {detail}
    </AppText>
  </Card>
);

const headlineOf = (tickets) => {
  const unread = tickets.filter((ticket) => ticket.hasUnread).length;
  const stuck = tickets.filter(({ standing }) =>
    ["failed", "notEmailed"].includes(standing),
  ).length;
  if (unread) return { name: "unread", count: unread, tone: "success" };
  if (stuck) return { name: "undelivered", count: stuck, tone: "danger" };
  return { name: "count", count: tickets.length };
};

export const SupportTiles = () => {
  const { t } = useTranslation("support");
  const navigation = useNavigation();
  const openForm = useOpenTicketForm();
  const tickets = useTickets().data ?? [];
  const { name, count, tone } = headlineOf(tickets);
  return (
    <View style={styles.tiles}>
      <Tile
        icon="message-text"
        tone="info"
        title={t("help.ask")}
        detail={t("help.askDetail")}
        onPress={() => openForm()}
      />
      <Tile
        icon="ticket"
        tone="success"
        title={t("tickets.title")}
        detail={t(`tickets.${name}`, { count })}
        detailTone={tone}
        onPress={() => navigation.navigate("Tickets")}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: 12 },
  tile: { flex: 1, gap: 2, justifyContent: "flex-start" },
  title: { marginTop: 8 },
});
