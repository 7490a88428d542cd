import { useEffect } from "react";
import { db } from "../services/logbook/database.js";
import { showError } from "../services/noticeService.js";
import { sessionEvents } from "../services/runningSession.js";
import { keepSessionFindings } from "../services/tracks/sessionTracks.js";
import { useTrackCatalogue } from "./tracks/useTrackCatalogue.js";

const onStopped = ({ sessionId }) => keepSessionFindings(db, sessionId).catch(showError);

/** Fetches the catalogue before the driver is out of coverage, and lets tracks learn from drives. */
export const useTrackRuntime = () => {
  useTrackCatalogue();
  useEffect(() => {
    sessionEvents.on("stopped", onStopped);
    return () => sessionEvents.off("stopped", onStopped);
  }, []);
};
