import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useSelector } from "react-redux";
import { findUnfinishedSession } from "../../services/logbook/sessions.js";
import { resumeSession, sessionControl } from "../../services/recording/recordingService.js";
import { breakIn } from "../../services/recording/resuming.js";
import { useLogbookQuery } from "../common/useLogbook.js";
import { useSessionStart } from "./useSessionStart.js";

const RECHECK_MS = 60_000;

const readUnfinished = async (db) => {
  const session = await findUnfinishedSession(db);
  return session && { ...session, ...(await breakIn(db, session, Date.now())) };
};

/** The session that a kill or a reload cut off, if any, and the two ways to deal with it. */
export const useUnfinishedSession = () => {
  const navigation = useNavigation();
  const { status, current, savedId } = useSelector((state) => state.session);
  const { data } = useLogbookQuery(
    ["sessions", "laps"],
    "unfinishedSession",
    readUnfinished,
    // The offer to resume runs out by itself.
    { refetchInterval: ({ state }) => Boolean(state.data?.canResume) && !current && RECHECK_MS },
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
    canResume: Boolean(data?.canResume),
    resume: () => resume.mutate(),
    isResuming: resume.isPending,
    close: () => close.mutate(data),
    isClosing: close.isPending,
    showTimer: () => navigation.navigate("LiveTimer"),
  };
};
