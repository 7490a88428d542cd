import { useState } from "react";
import { useTranslation } from "react-i18next";
import { lapContext } from "../../core/text/trackWording.js";
import { formatDateTime } from "../../core/utils/format.js";
import { UploadCard } from "../components/cloud/UploadCard.js";
import { Button, ChoiceRow, EmptyState, QueryView, Screen } from "../components/common/index.js";
import { SessionKindBadge } from "../components/home/SessionRow.js";
import { LeftVenueBanner } from "../components/recording/LeftVenueBanner.js";
import { PracticeCard } from "../components/recording/PracticeCard.js";
import { CostliestCorners } from "../components/summary/CostliestCorners.js";
import { DeleteSessionButton } from "../components/summary/DeleteSessionButton.js";
import { GapsBanner } from "../components/summary/GapsBanner.js";
import { LapModal } from "../components/summary/LapModal.js";
import { LapRow } from "../components/summary/LapRow.js";
import { LapTimesCard } from "../components/summary/LapTimesCard.js";
import { PaceCard } from "../components/summary/PaceCard.js";
import { SessionActions } from "../components/summary/SessionActions.js";
import { StintList } from "../components/summary/StintList.js";
import { SessionTrackCard } from "../components/tracks/SessionTrackCard.js";
import { useSessionSummary } from "../hooks/summary/useSessionSummary.js";

const VIEWS = ["laps", "debrief"];

const Summary = ({ summary: { session, laps, gaps, figures }, navigation }) => {
  const { t } = useTranslation("summary");
  const [isHidden, setHidden] = useState(Boolean(session.options.logOnly));
  const [view, setView] = useState("laps");
  const [openLapId, setOpenLapId] = useState(null);
  const openLap = laps.find((lap) => lap.id === openLapId);
  const { track } = session;
  const context = lapContext(track);
  const hasTimes = !isHidden && laps.length > 0;

  const analyse = (params) => {
    setOpenLapId(null);
    navigation.popTo("Tabs", { screen: "Analysis", params });
  };

  return (
    <Screen
      title={session.track?.name ?? t("home:unknownTrack")}
      subtitle={[formatDateTime(session.startedAt), session.vehicleName]
        .filter(Boolean)
        .join(" · ")}
      actions={
        <DeleteSessionButton sessionId={session.id} onDeleted={() => navigation.popToTop()} />
      }
      footer={
        <SessionActions session={session} onAnalyse={() => analyse({ sessionId: session.id })} />
      }
      list={{
        data: hasTimes && view === "laps" ? laps : [],
        initialNumToRender: 20,
        renderItem: ({ item }) => (
          <LapRow lap={item} figures={figures} track={track} onOpen={setOpenLapId} />
        ),
      }}
    >
      <SessionKindBadge kind={session.kind} />
      {isHidden && (
        <EmptyState icon="eye-off" title={t("hidden")} message={t("hiddenWhy")}>
          <Button label={t("showTimes")} variant="secondary" onPress={() => setHidden(false)} />
        </EmptyState>
      )}
      {!isHidden && !hasTimes && (
        <EmptyState
          icon="flag-checkered"
          title={t("noLaps", { context })}
          message={t("noLapsWhy")}
        />
      )}
      {hasTimes && <PaceCard figures={figures} lapCount={laps.length} track={track} />}
      {hasTimes && <PracticeCard session={session} />}
      <LeftVenueBanner session={session} />
      <SessionTrackCard session={session} />
      <GapsBanner gaps={gaps} />
      <UploadCard sessionId={session.id} />
      {hasTimes && (
        <ChoiceRow
          options={VIEWS.map((value) => ({ value, label: t(value, { context }) }))}
          value={view}
          onChange={setView}
        />
      )}
      {hasTimes && view === "debrief" && (
        <>
          {laps.filter((lap) => lap.valid).length < 2 && (
            <EmptyState title={t("noDebrief", { context })} />
          )}
          <LapTimesCard laps={laps} />
          <CostliestCorners figures={figures} track={session.track} session={session} />
          <StintList stints={figures.stints} />
        </>
      )}
      {openLap && (
        <LapModal
          lap={openLap}
          figures={figures}
          track={track}
          onAnalyse={() => analyse({ lapIds: [openLap.id] })}
          onClose={() => setOpenLapId(null)}
        />
      )}
    </Screen>
  );
};

export const SessionSummaryScreen = ({ route, navigation }) => {
  const { t } = useTranslation("summary");
  const query = useSessionSummary(route.params.sessionId);
  if (query.data) return <Summary summary={query.data} navigation={navigation} />;
  return (
    <Screen>
      <QueryView query={query}>
        {() => <EmptyState icon="trash-can-outline" title={t("gone")} />}
      </QueryView>
    </Screen>
  );
};
