import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, QueryView, Screen, Section } from "../components/common/index.js";
import { HomeTiles } from "../components/home/HomeTiles.js";
import { SessionRow } from "../components/home/SessionRow.js";
import { StartCard } from "../components/home/StartCard.js";
import { WelcomeModal } from "../components/home/WelcomeModal.js";
import { UnfinishedSessionCard } from "../components/recording/UnfinishedSessionCard.js";
import { useRecentSessions } from "../hooks/home/useRecentSessions.js";

export const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation("home");
  const { query, showMore } = useRecentSessions();
  const openSession = useCallback(
    (sessionId) => navigation.navigate("SessionSummary", { sessionId }),
    [navigation],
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
        ListEmptyComponent: (
          <QueryView query={query}>{() => <EmptyState title={t("empty")} />}</QueryView>
        ),
      }}
    >
      <UnfinishedSessionCard />
      <StartCard
        lastSession={query.data?.[0]}
        onStart={() => navigation.navigate("SessionSetup")}
      />
      <HomeTiles />
      <Section title={t("recent")} />
      <WelcomeModal />
    </Screen>
  );
};
