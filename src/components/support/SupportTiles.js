import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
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

export const SupportTiles = () => {
  const { t } = useTranslation("support");
  const navigation = useNavigation();
  const tickets = useTickets().data ?? [];
  const unread = tickets.filter((ticket) => ticket.hasUnread).length;
  return (
    <View style={styles.tiles}>
      <Tile
        icon="message-text"
        tone="info"
        title={t("help.ask")}
        detail={t("help.askDetail")}
        onPress={() => navigation.navigate("TicketForm")}
      />
      <Tile
        icon="ticket"
        tone="success"
        title={t("tickets.title")}
        detail={
          unread
            ? t("tickets.unread", { count: unread })
            : t("tickets.count", { count: tickets.length })
        }
        detailTone={unread ? "success" : undefined}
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
