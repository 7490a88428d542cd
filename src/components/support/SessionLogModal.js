import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { formatDateTime } from "../../../core/utils/format.js";
import { useAttachableSessions } from "../../hooks/support/useTicketExtras.js";
import { EmptyState, ListRow, QueryView, SheetModal } from "../common/index.js";

export const SessionLogModal = ({ onChoose, onClose }) => {
  const { t } = useTranslation("support");
  const renderItem = ({ item }) => (
    <ListRow
      title={item.track?.name || t("files.noTrack")}
      subtitle={formatDateTime(item.startedAt)}
      onPress={() => onChoose(item)}
    />
  );
  const empty = (
    <EmptyState
      icon="timer-outline"
      title={t("files.noSessions")}
      message={t("files.noSessionsAdvice")}
    />
  );
  return (
    <SheetModal visible scroll={false} title={t("files.chooseSession")} onClose={onClose}>
      <QueryView query={useAttachableSessions()}>
        {(sessions) => (
          <FlatList
            data={sessions}
            renderItem={renderItem}
            ListEmptyComponent={empty}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryView>
    </SheetModal>
  );
};

const styles = StyleSheet.create({ list: { gap: 8 } });
