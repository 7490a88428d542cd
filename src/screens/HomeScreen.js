import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  Section,
} from "../components/common/index.js";
import { HomeTiles } from "../components/home/HomeTiles.js";
import { SessionRow } from "../components/home/SessionRow.js";
import { SessionSearch } from "../components/home/SessionSearch.js";
import { StartCard } from "../components/home/StartCard.js";
import { WelcomeModal } from "../components/home/WelcomeModal.js";
import { LiveNowRow } from "../components/pitWall/LiveNowRow.js";
import { UnfinishedSessionCard } from "../components/recording/UnfinishedSessionCard.js";
import { useRecentSessions } from "../hooks/home/useRecentSessions.js";
import { useSessionSearch } from "../hooks/home/useSessionSearch.js";

export const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation("home");
  const search = useSessionSearch();
  const { query, showMore } = useRecentSessions({ ids: search.ids });
  const openSession = useCallback(
    (sessionId) => navigation.navigate("SessionSummary", { sessionId }),
    [navigation],
  );
  const isFirst = query.data?.length === 0 && !query.isPlaceholderData;
  const empty = search.filter ? (
    <EmptyState title={t("season:search.nothing")} message={t("season:search.nothingWhy")}>
      <Button label={t("season:search.clear")} variant="secondary" onPress={search.begin} />
    </EmptyState>
  ) : (
    isFirst && <EmptyState title={t("empty")} />
  );

  return (
    <Screen
      title={t("title")}
      actions={
        <IconButton
          icon="cog"
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      }
      list={{
        data: query.data,
        renderItem: ({ item }) => <SessionRow session={item} onOpen={openSession} />,
        onEndReached: showMore,
        ListEmptyComponent: <QueryView query={query}>{() => empty}</QueryView>,
      }}
    >
      <UnfinishedSessionCard />
      <LiveNowRow />
      {search.filter ? (
        <SessionSearch search={search} />
      ) : (
        <>
          <StartCard isFirst={isFirst} onStart={() => navigation.navigate("SessionSetup")} />
          <HomeTiles />
          <Section
            title={t("recent")}
            action={
              !isFirst && (
                <IconButton icon="magnify" label={t("season:search.open")} onPress={search.begin} />
              )
            }
          />
        </>
      )}
      <WelcomeModal />
    </Screen>
  );
};
