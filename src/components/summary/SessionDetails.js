import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { UploadCard } from "../cloud/UploadCard.js";
import { ListRow } from "../common/index.js";
import { SeasonRow } from "../season/SeasonRow.js";
import { SessionTrackCard } from "../tracks/SessionTrackCard.js";
import { GapsBanner } from "./Gaps.js";

/** All that a summary says beside the times. A teammate's log has no `onEdit`. */
export const SessionDetails = ({ session, gaps, onEdit }) => {
  const { t } = useTranslation("season");
  return (
    <View style={styles.stack}>
      <GapsBanner gaps={gaps} />
      {onEdit && (
        <ListRow
          icon="note-text-outline"
          title={t(session.notes ? "notes" : "details.add")}
          subtitle={session.notes}
          onPress={onEdit}
        />
      )}
      <SessionTrackCard session={session} />
      <SeasonRow trackId={session.trackId} />
      <UploadCard sessionId={session.id} />
    </View>
  );
};

const styles = StyleSheet.create({ stack: { gap: 12, paddingTop: 16 } });
