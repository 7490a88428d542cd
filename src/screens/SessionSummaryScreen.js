import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { lapContext } from "../../core/text/trackWording.js";
import { formatDateTime } from "../../core/utils/format.js";
import {
  Button,
  ChoiceRow,
  EmptyState,
  IconButton,
  QueryView,
  Row,
  Screen,
} from "../components/common/index.js";
import { DriverChoice, DriverPace } from "../components/endurance/DriverSplit.js";
import { SessionKindBadge } from "../components/home/SessionRow.js";
import { LeftVenueBanner } from "../components/recording/LeftVenueBanner.js";
import { PracticeCard } from "../components/recording/PracticeCard.js";
import { SessionDetailsModal } from "../components/season/SessionDetailsModal.js";
import { CostliestCorners } from "../components/summary/CostliestCorners.js";
import { DeleteSessionButton } from "../components/summary/DeleteSessionButton.js";
import { LapModal } from "../components/summary/LapModal.js";
import { LapTimesCard } from "../components/summary/LapTimesCard.js";
import { PaceCard } from "../components/summary/PaceCard.js";
import { SessionActions } from "../components/summary/SessionActions.js";
import { SessionDetails } from "../components/summary/SessionDetails.js";
import { StintList } from "../components/summary/StintList.js";
import { MOST_LAPS_ABOVE_DETAILS, useLapTable } from "../components/summary/useLapTable.js";
import { UnofficialBadge } from "../components/tracks/UnofficialBadge.js";
import { useDriverSplit } from "../hooks/endurance/useDriverSplit.js";
import { useSessionSummary } from "../hooks/summary/useSessionSummary.js";

const Summary = ({ summary, navigation }) => {
  const split = useDriverSplit(summary);
  const { session, laps, gaps, figures } = split;
  const { t } = useTranslation("summary");
  const [isHidden, setHidden] = useState(Boolean(session.options.logOnly));
  const [view, setView] = useState("laps");
  const [openLapId, setOpenLapId] = useState(null);
  const [isEditing, setEditing] = useState(false);
  const table = useLapTable(split, setOpenLapId);
  const openLap = laps.find((lap) => lap.id === openLapId);
  const { track } = session;
  const context = lapContext(track);
  const hasTimes = !isHidden && laps.length > 0;
  const isLong = hasTimes && laps.length > MOST_LAPS_ABOVE_DETAILS;
  const views = ["laps", "debrief", ...(isLong || view === "details" ? ["details"] : [])];
  const conditions = session.conditions && t(`season:conditions.${session.conditions}`);
  const edit = session.kind === "shared" ? undefined : () => setEditing(true);

  const openCorner = (corner) => {
    setOpenLapId(null);
    navigation.navigate("Corner", { sessionId: session.id, corner, lapId: openLapId });
  };
  const analyse = (params) => {
    setOpenLapId(null);
    navigation.popTo("Tabs", { screen: "Analysis", params });
  };

  return (
    <Screen
      title={session.track?.name ?? t("home:unknownTrack")}
      subtitle={[formatDateTime(session.startedAt), session.vehicleName, conditions]
        .filter(Boolean)
        .join(" · ")}
      actions={
        <>
          {edit && <IconButton icon="pencil" label={t("season:details.edit")} onPress={edit} />}
          <DeleteSessionButton sessionId={session.id} onDeleted={() => navigation.popToTop()} />
        </>
      }
      footer={
        <SessionActions session={session} onAnalyse={() => analyse({ sessionId: session.id })} />
      }
      list={{
        ...(hasTimes && view === "laps" ? table : { data: [] }),
        contentContainerStyle: styles.table,
        ListFooterComponent: (!isLong || view === "details") && (
          <SessionDetails session={session} gaps={gaps} onEdit={edit} />
        ),
      }}
    >
      {(session.kind !== "live" || track?.isLineLearned) && (
        <Row wrap>
          <SessionKindBadge kind={session.kind} />
          <UnofficialBadge track={track} />
        </Row>
      )}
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
      {hasTimes && <DriverChoice split={split} />}
      {hasTimes && <PaceCard figures={figures} lapCount={laps.length} track={track} />}
      {hasTimes && <PracticeCard session={session} />}
      <LeftVenueBanner session={session} />
      {hasTimes && (
        <ChoiceRow
          options={views.map((value) => ({ value, label: t(value, { context }) }))}
          value={view}
          onChange={setView}
        />
      )}
      {hasTimes && view === "debrief" && (
        <>
          {laps.filter((lap) => lap.valid).length < 2 && (
            <EmptyState title={t("noDebrief", { context })} />
          )}
          <DriverPace split={split} />
          <LapTimesCard laps={laps} />
          <CostliestCorners figures={figures} track={session.track} session={session} />
          <StintList split={split} />
        </>
      )}
      {isEditing && <SessionDetailsModal session={session} onClose={() => setEditing(false)} />}
      {openLap && (
        <LapModal
          lap={openLap}
          figures={figures}
          track={track}
          onAnalyse={() => analyse({ lapIds: [openLap.id] })}
          onOpenCorner={openCorner}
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

const styles = StyleSheet.create({ table: { gap: 0 } });
