import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryView, Screen, Section } from "../components/common/index.js";
import { SessionRow } from "../components/home/SessionRow.js";
import { ProgressChart } from "../components/season/ProgressChart.js";
import { VehicleBests } from "../components/season/VehicleBests.js";
import { UnofficialBadge } from "../components/tracks/UnofficialBadge.js";
import { useRecentSessions } from "../hooks/home/useRecentSessions.js";
import { useSeason } from "../hooks/season/useSeason.js";

export const TrackSeasonScreen = ({ navigation, route }) => {
  const { t } = useTranslation("season", { keyPrefix: "track" });
  const { trackId = null } = route.params;
  const season = useSeason(trackId);
  const { query, showMore } = useRecentSessions({ trackId });
  const track = query.data?.[0]?.track;
  const open = useCallback(
    (sessionId) => navigation.push("SessionSummary", { sessionId }),
    [navigation],
  );

  return (
    <Screen
      title={track?.name ?? t("open")}
      list={{
        data: query.data,
        initialNumToRender: 4,
        renderItem: ({ item }) => <SessionRow session={item} atTrack onOpen={open} />,
        onEndReached: showMore,
        ListEmptyComponent: (
          <QueryView query={query}>
            {() => <EmptyState icon="flag-checkered" title={t("empty")} message={t("emptyWhy")} />}
          </QueryView>
        ),
      }}
    >
      <UnofficialBadge track={track} />
      <QueryView query={season}>
        {(vehicles) =>
          vehicles.length > 0 && (
            <>
              <VehicleBests season={vehicles} track={track} onOpen={open} />
              <ProgressChart season={vehicles} />
            </>
          )
        }
      </QueryView>
      <Section title={t("sessions")} />
    </Screen>
  );
};
