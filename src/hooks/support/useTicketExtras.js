import { useMutation } from "@tanstack/react-query";
import { deleteFile, pickFile } from "../../services/files/fileService";
import { listSessions } from "../../services/logbook/sessions.js";
import { collectDiagnostics } from "../../services/support/collectDiagnostics.js";
import { drafts } from "../../services/support/supportService.js";
import { listTicketFiles } from "../../services/support/ticketStore.js";
import { useLogbookQuery } from "../common/useLogbook.js";

export const useDiagnostics = () => useMutation({ mutationFn: collectDiagnostics });

export const useAttachableSessions = () =>
  useLogbookQuery(["sessions"], "attachableSessions", listSessions);

export const useDraftFiles = (draftId, saveDraft) => {
  const { data: files } = useLogbookQuery(["ticketFiles"], ["ticketFiles", draftId], (db) =>
    listTicketFiles(db, draftId),
  );

  const attachLog = async (session) => {
    await saveDraft();
    await drafts.attachLog(draftId, session);
  };
  const attachPicture = async () => {
    const picked = await pickFile({ types: ["image/*"] });
    if (!picked) return;
    await saveDraft();
    await drafts.attachPicture(draftId, picked).catch(async (error) => {
      await deleteFile(picked);
      throw error;
    });
  };

  return {
    files: files ?? [],
    attachLog: useMutation({ mutationFn: attachLog }),
    attachPicture: useMutation({ mutationFn: attachPicture }),
    detach: useMutation({ mutationFn: (kind) => drafts.detach(draftId, kind) }),
  };
};
