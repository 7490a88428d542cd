import { useMutation } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { lapContext } from "../../../core/text/trackWording.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { useObserved } from "../../contexts/useObserved.js";
import { account, traffic } from "../../services/cloud/cloudService.js";
import { deleteFile, shareFile } from "../../services/files/fileService";
import { showNotice } from "../../services/noticeService.js";
import { deleteExport, listExports } from "../../services/video/exports.js";
import { buildOverlay } from "../../services/video/overlayData.js";
import { exporter, whyExportWaits } from "../../services/video/videoService.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";

const DOUBLE_TAP_MS = 700;

const titleOf = (t, session, laps) => {
  const [first, last] = [laps[0].number, laps.at(-1).number];
  const context = lapContext(session.track);
  const range = t(first === last ? "lap" : "laps", { number: first, first, last, context });
  return [session.track?.name, range].filter(Boolean).join(", ");
};

export const useExport = (session) => {
  const { t } = useTranslation("video");
  const units = useUnits();
  const running = useObserved(exporter.progress);

  const job = useLogbookMutation(async (db, { plan, gauges, approved }) => {
    const { state, error } = await exporter.start({
      sessionId: session.id,
      lapId: plan.laps[0].id,
      title: titleOf(t, session, plan.laps),
      footage: plan.footage,
      overlay: await buildOverlay(db, { session, plan, gauges, units }),
      approved,
    });
    if (error) throw new Error(error);
    // Export takes Cancel's place on the screen, and stays busy through the rest of a double tap.
    if (state === "cancelled") await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    if (state === "done") showNotice(t("export.saved"), "success");
  });

  return {
    progress: running && running.sessionId === session?.id ? running : null,
    problem: job.error?.message,
    isStarting: job.isPending,
    start: job.mutate,
    cancel: () => exporter.cancel(session.id),
  };
};

/** Whether the user is signed in, and the data policy's reason, if any, to hold `plan` back. */
export const useExportGate = (plan) => ({
  isSignedIn: useObserved(account) !== null,
  heldBecause: useSyncExternalStore(traffic.subscribe, () => whyExportWaits(plan)),
});

export const useExportHistory = (sessionId) => {
  const { data: exports = [] } = useLogbookQuery(
    ["exports", "clips"],
    ["exports", sessionId],
    (db) => listExports(db, sessionId),
  );
  const share = useMutation({
    mutationFn: ({ outputUri, title }) =>
      shareFile({ ref: outputUri, name: `${title}.mp4`, mimeType: "video/mp4" }),
  });
  const remove = useLogbookMutation(async (db, { id, outputUri }) => {
    if (outputUri) await deleteFile(outputUri);
    await deleteExport(db, id);
  });
  return { exports, share: share.mutate, remove };
};
