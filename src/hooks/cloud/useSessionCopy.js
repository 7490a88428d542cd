import { useMutation } from "@tanstack/react-query";
import { describeCopy } from "../../services/cloud/sessionCopy.js";
import { sessionItem } from "../../services/cloud/sessionSync.js";
import { cloudSync } from "../../services/cloud/transferService.js";
import { getSession } from "../../services/logbook/sessions.js";
import { deleteSessionWithMedia } from "../../services/video/sessionMedia.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";
import { useSignedInUser } from "./useAccount.js";

/** A query of how a session stands in the cloud. It gives null for a teammate's log. */
export const useSessionCopy = (sessionId) => {
  const user = useSignedInUser();
  return useLogbookQuery(cloudSync.itemTables, ["copy", user?.id, sessionId], async (db) => {
    const session = await getSession(db, sessionId);
    if (!session || session.kind === "shared") return null;
    return describeCopy(session, user && (await cloudSync.lookAtSession(sessionId)));
  });
};

export const useSessionCopyActions = (sessionId) => ({
  upload: useMutation({ mutationFn: () => cloudSync.uploadSession(sessionId) }),
  fetchVideo: useMutation({ mutationFn: () => cloudSync.fetchVideo(sessionId) }),
});

export const useSessionRemoval = (sessionId, onSuccess) =>
  useLogbookMutation(
    async (db, { fromCloudToo, title }) => {
      if (fromCloudToo) await cloudSync.deleteFromCloud({ ...sessionItem(sessionId), title });
      await deleteSessionWithMedia(db, sessionId);
    },
    { onSuccess },
  );
