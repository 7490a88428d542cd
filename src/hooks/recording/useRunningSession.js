import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { PLAYBACK_SPEEDS } from "../../constants/playback.js";
import { showNotice } from "../../services/noticeService.js";
import { sessionControl } from "../../services/recording/recordingService.js";

/** The Live timer's session. Only Stop leaves the screen, for the summary once all is saved. */
export const useRunningSession = () => {
  const { t } = useTranslation("recording");
  const navigation = useNavigation();
  const { status, current, savedId, problem } = useSelector((state) => state.session);
  const isOver = status === "idle";

  usePreventRemove(!isOver, () => showNotice(t("live.stopHint")));
  useEffect(() => {
    if (!isOver) return;
    const summary = savedId ? [{ name: "SessionSummary", params: { sessionId: savedId } }] : [];
    navigation.reset({ index: summary.length, routes: [{ name: "Tabs" }, ...summary] });
  }, [isOver, savedId, navigation]);

  const nextSpeed = () =>
    sessionControl.setSpeed(PLAYBACK_SPEEDS.find((speed) => speed > current.speed) ?? 1);

  const { stop, leaveUnsaved, setMuted, dismissAlarm } = sessionControl;
  return {
    session: current,
    isSaving: status === "saving",
    problem,
    stop,
    leaveUnsaved,
    setMuted,
    dismissAlarm,
    nextSpeed,
  };
};
