import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useTrackSearch } from "../../hooks/tracks/useTracks.js";
import { EmptyState, ListRow, QueryView, SheetModal } from "../common/index.js";
import { TrackSearchField, trackListProps } from "./TrackList.js";

const Choices = ({ near, noTrack, onChoose }) => {
  const { t } = useTranslation("tracks");
  const search = useTrackSearch({ near });
  return (
    <>
      <TrackSearchField search={search} />
      <FlatList
        {...trackListProps(search, onChoose)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ListRow icon="auto-fix" {...noTrack} onPress={() => onChoose(null)} />
        }
        ListEmptyComponent={
          <QueryView query={search.results}>
            {() => <EmptyState title={t("empty.noMatch")} message={t("picker.noMatch")} />}
          </QueryView>
        }
      />
    </>
  );
};

/** A sheet to pick a track from. Its first row has the texts of `noTrack`, and chooses null. */
export const TrackChoiceModal = ({ visible, onChoose, onClose, ...choices }) => {
  const { t } = useTranslation("tracks");
  const choose = (track) => {
    onChoose(track);
    onClose();
  };
  return (
    <SheetModal visible={visible} title={t("picker.title")} scroll={false} onClose={onClose}>
      <Choices {...choices} onChoose={choose} />
    </SheetModal>
  );
};

const styles = StyleSheet.create({ list: { gap: 12 } });
