import { subscribeToAll } from "../../utils/observable.js";
import { createAttachments } from "./attachments.js";
import { createDrafts } from "./drafts.js";
import { createOutbox } from "./outbox.js";

/** Drafts and the outbox, joined to the transfer queue and to the deletion of cloud data. */
export const createSupport = ({ cloudSync, traffic, ...given }) => {
  const dependencies = { ...given, transfers: cloudSync.transfers };
  const attachments = createAttachments(dependencies);
  const drafts = createDrafts({ ...dependencies, attachments });
  const outbox = createOutbox({ ...dependencies, attachments, drafts });
  cloudSync.onErased(outbox.eraseFor);

  return {
    drafts,
    outbox,
    /** Call it once the account is known. It gives the way to stop. */
    start: async () => {
      await outbox.start();
      const unsubscribe = subscribeToAll([traffic, given.serverUrl, given.account], outbox.retry);
      return () => {
        unsubscribe();
        return outbox.stop();
      };
    },
  };
};
