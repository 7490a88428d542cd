import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDistance } from "../../../core/utils/format.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { AppText, Badge, ListRow, Row, TextField } from "../common/index.js";
import { DataCredit } from "../map/DataCredit.js";
import { TrackThumbnail } from "../map/TrackThumbnail.js";
import { trackFacts } from "./trackFacts.js";

const TrackRow = memo(function TrackRow({ track, awayM, onPress }) {
  const { t } = useTranslation("tracks");
  const units = useUnits();
  const hasDistance = Number.isFinite(awayM);
  return (
    <ListRow
      left={<TrackThumbnail track={track} />}
      title={track.name}
      subtitle={trackFacts(track, units)}
      onPress={() => onPress(track)}
      testID="track-row"
    >
      {(hasDistance || track.isOwn) && (
        <Row wrap style={styles.notes}>
          {track.isOwn && <Badge tone="success" label={t(`own.${track.source}`)} />}
          {hasDistance && (
            <AppText variant="caption" tone="info">
              {t("away", { distance: formatDistance(awayM, units) })}
            </AppText>
          )}
        </Row>
      )}
    </ListRow>
  );
});

/** A FlatList's props for the results of `useTrackSearch`. */
export const trackListProps = ({ results, loadMore }, onPress) => ({
  data: results.data,
  keyExtractor: ({ track }) => track.id,
  renderItem: ({ item }) => <TrackRow {...item} onPress={onPress} />,
  ListFooterComponent: (
    <DataCredit
      centered
      dataSets={results.data?.map(({ track }) => track.credits?.outline) ?? []}
    />
  ),
  onEndReached: loadMore,
  windowSize: 7,
  keyboardDismissMode: "on-drag",
});

export const TrackSearchField = ({ search }) => {
  const { t } = useTranslation("tracks");
  return (
    <>
      <TextField
        hideLabel
        label={t("search")}
        placeholder={t("searchHint")}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        {...search.field}
      />
      {search.results.isPending && <AppText variant="caption">{t("catalogue.loading")}</AppText>}
    </>
  );
};

const styles = StyleSheet.create({ notes: { marginTop: 2 } });
