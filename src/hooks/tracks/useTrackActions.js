import { useState } from "react";
import { useTranslation } from "react-i18next";
import { timesAlike } from "../../../core/tracks/trackLines.js";
import { deleteTrack, getTrack } from "../../services/logbook/tracks.js";
import { showNotice } from "../../services/noticeService.js";
import { listStaleSessions, retimeStaleSessions } from "../../services/tracks/retimeSession.js";
import { saveAndRename } from "../../services/tracks/sessionTracks.js";
import { adoptListedLine, findListedLine } from "../../services/tracks/trackOffers.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";

/** Saving, deleting and re-timing a track. `track` is the saved one, or null for a new one. */
export const useTrackActions = (track) => {
  const { t } = useTranslation("tracks");
  const [progress, setProgress] = useState(null);

  const retime = useLogbookMutation((db, on) => retimeStaleSessions(db, on, setProgress), {
    onSuccess: ({ retimed, missed }) => {
      if (missed > 0) showNotice(t("retime.missed", { count: missed }), "danger");
      else if (retimed > 0) showNotice(t("retime.done", { count: retimed }), "success");
    },
    onSettled: () => setProgress(null),
  });
  const save = useLogbookMutation(async (db, edited) => {
    const saved = await saveAndRename(db, edited);
    if (!timesAlike(saved, track)) retime.mutate(saved);
    return saved;
  });
  const { data: listed } = useLogbookQuery(
    ["tracks"],
    ["listedLine", track?.id, track?.updatedAt],
    (db) => findListedLine(db, track),
    { enabled: Boolean(track) },
  );
  const adopt = useLogbookMutation((db) => adoptListedLine(db, track, listed), {
    onSuccess: (adopted) => retime.mutate(adopted),
  });
  const remove = useLogbookMutation(
    async (db) => {
      await deleteTrack(db, track.id);
      return getTrack(db, track.id);
    },
    { onSuccess: (catalogueVersion) => catalogueVersion && retime.mutate(catalogueVersion) },
  );
  const stale = useLogbookQuery(
    ["sessions"],
    ["staleSessions", track],
    async (db) => (await listStaleSessions(db, track)).length,
    { enabled: Boolean(track) && !retime.isPending },
  );

  return {
    save,
    remove,
    listed,
    adopt,
    retime: () => retime.mutate(track),
    progress,
    staleCount: stale.data ?? 0,
  };
};
