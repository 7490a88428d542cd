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

const NoTracks = ({ isSearching, isMine, catalogue, onAdd }) => {
  const { t } = useTranslation("tracks");
  if (isSearching || isMine) {
    const kind = isSearching ? "noMatch" : "noneOwn";
    return (
      <EmptyState
        icon="go-kart-track"
        title={t(`empty.${kind}`)}
        message={t(`empty.${kind}Advice`)}
      >
        <Button label={t("add")} variant="secondary" onPress={onAdd} />
      </EmptyState>
    );
  }
  if (!catalogue.isError)
    return <EmptyState icon="cloud-download" title={t("catalogue.loading")} />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t("catalogue.missing")}
      message={`${catalogue.error.message} ${t("catalogue.missingAdvice")}`}
    >
      <Button
        label={t("common:retry")}
        variant="secondary"
        busy={catalogue.isFetching}
        onPress={() => catalogue.refetch()}
      />
    </EmptyState>
  );
};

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

  const empty = (
    <QueryView query={search.results}>
      {() => (
        <NoTracks
          isSearching={search.query.trim() !== ""}
          isMine={view === "mine"}
          catalogue={catalogue}
          onAdd={add}
        />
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
