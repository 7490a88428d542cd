import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { problemOf } from "../../core/devices/deviceError.js";
import {
  AppText,
  Banner,
  Button,
  ChoiceRow,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
} from "../components/common/index.js";
import { TrackSearchField, trackListProps } from "../components/tracks/TrackList.js";
import { useTrackCatalogue } from "../hooks/tracks/useTrackCatalogue.js";
import { usePhonePosition, useTrackSearch } from "../hooks/tracks/useTracks.js";

const VIEWS = ["all", "nearby", "mine"];

export const TracksScreen = ({ navigation }) => {
  const { t } = useTranslation("tracks");
  const [view, setView] = useState("all");
  const isNearby = view === "nearby";
  const catalogue = useTrackCatalogue();
  const position = usePhonePosition(isNearby);
  const search = useTrackSearch({
    near: isNearby ? position.data : undefined,
    ownOnly: view === "mine",
  });
  const open = useCallback(
    ({ id }) => navigation.navigate("TrackDetail", { trackId: id }),
    [navigation],
  );
  const add = () => navigation.navigate("TrackDetail");

  const emptiness = search.query.trim() ? "noMatch" : "noneOwn";
  const empty = (
    <QueryView query={search.results}>
      {() => (
        <EmptyState
          icon="go-kart-track"
          title={t(`empty.${emptiness}`)}
          message={t(`empty.${emptiness}Advice`)}
        >
          <Button label={t("add")} variant="secondary" onPress={add} />
        </EmptyState>
      )}
    </QueryView>
  );

  return (
    <Screen
      title={t("title")}
      actions={
        <>
          <IconButton
            icon="refresh"
            label={t("catalogue.refresh")}
            disabled={catalogue.isFetching}
            onPress={catalogue.refresh}
          />
          <IconButton icon="plus" label={t("add")} onPress={add} />
        </>
      }
      list={{ ...trackListProps(search, open), ListEmptyComponent: empty }}
    >
      <TrackSearchField search={search} />
      <ChoiceRow
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {isNearby && position.isLoading && <Banner message={t("position.finding")} />}
      {isNearby && position.isError && (
        <Banner tone="warning" message={t(`position.${problemOf(position.error, "noFix")}`)}>
          <Button
            label={t("common:retry")}
            variant="secondary"
            onPress={() => position.refetch()}
          />
        </Banner>
      )}
      {catalogue.isError && view !== "mine" && search.results.data?.length > 0 && (
        <AppText variant="caption">{t("catalogue.stale")}</AppText>
      )}
    </Screen>
  );
};
