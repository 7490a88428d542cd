import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { useTrackChoice } from "../../hooks/tracks/useTrackChoice.js";
import { useTrackSearch } from "../../hooks/tracks/useTracks.js";
import { AppText, Badge, EmptyState, ListRow, QueryView, SheetModal } from "../common/index.js";
import { TrackThumbnail } from "../map/TrackThumbnail.js";
import { trackFacts } from "./trackFacts.js";
import { TrackSearchField, trackListProps } from "./TrackList.js";

const Choices = ({ near, onChoose }) => {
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
          <ListRow
            icon="auto-fix"
            title={t("picker.learn")}
            subtitle={t("picker.learnHint")}
            onPress={() => onChoose(null)}
          />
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

/** The track of a new session. A `value` of null means that the app learns it from the driving. */
export const TrackPicker = ({ value, onChange, initialTrackId }) => {
  const { t } = useTranslation("tracks");
  const units = useUnits();
  const [isOpen, setOpen] = useState(false);
  const { near, isLocating, isSuggested, choose } = useTrackChoice({ initialTrackId, onChange });
  const noTrackHint = isLocating ? t("picker.locating") : t("picker.learnOrChoose");

  return (
    <>
      <ListRow
        testID="track-picker"
        left={<TrackThumbnail track={value} size={64} />}
        title={value?.name ?? t("picker.learn")}
        subtitle={value ? trackFacts(value, units) : noTrackHint}
        onPress={() => setOpen(true)}
      >
        {value && !value.startLine && <AppText variant="caption">{t("picker.noLine")}</AppText>}
        {value && isSuggested && (
          <Badge tone="info" icon="crosshairs-gps" label={t("picker.here")} />
        )}
      </ListRow>
      <SheetModal
        visible={isOpen}
        title={t("picker.title")}
        scroll={false}
        onClose={() => setOpen(false)}
      >
        <Choices
          near={near}
          onChoose={(track) => {
            choose(track);
            setOpen(false);
          }}
        />
      </SheetModal>
    </>
  );
};

const styles = StyleSheet.create({ list: { gap: 12 } });
