import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useSelector } from "react-redux";
import { findUnfinishedSession } from "../../services/logbook/sessions.js";
import { resumeSession, sessionControl } from "../../services/recording/recordingService.js";
import { canResume } from "../../services/recording/sessionControl.js";
import { useLogbookQuery } from "../common/useLogbook.js";
import { useSessionStart } from "./useSessionStart.js";

/** The session that a kill or a reload cut off, if any, and the two ways to deal with it. */
export const useUnfinishedSession = () => {
  const navigation = useNavigation();
  const { status, current, savedId } = useSelector((state) => state.session);
  const { data } = useLogbookQuery(
    ["sessions", "laps"],
    "unfinishedSession",
    findUnfinishedSession,
  );

  const resume = useSessionStart(() => resumeSession(data));
  const close = useMutation({
    mutationFn: sessionControl.closeUnfinished,
    onSuccess: (_, { id }) => navigation.navigate("SessionSummary", { sessionId: id }),
  });

  // A session that is starting, or has just been saved, is unfinished only for a moment.
  const isOffered = data && data.id !== savedId && (status === "idle" || resume.isPending);
  return {
    session: isOffered ? data : null,
    isRunning: current !== null,
    canResume: Boolean(data) && canResume(data),
    resume: () => resume.mutate(),
    isResuming: resume.isPending,
    close: () => close.mutate(data),
    isClosing: close.isPending,
    showTimer: () => navigation.navigate("LiveTimer"),
  };
};
