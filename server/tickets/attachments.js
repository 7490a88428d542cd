import { readFile } from "node:fs/promises";
import { NOT_A_PICTURE, pictureExtension } from "../../core/api/pictureType.js";
import { ATTACHMENT_KINDS } from "../../core/api/tickets.js";
import { HttpError, notFound } from "../http/errors.js";
import { createUploadStore } from "../media/uploads.js";
import { queueMail } from "./mail/mailQueue.js";
import { anonymousFileBytes } from "./quotas.js";
import { touchTicket } from "./tickets.js";

const itemOf = ({ userId, reference }, kind) => ({
  ownerId: userId,
  itemId: `${reference}/${kind}`,
});

const namesIn = ({ itemId }) => {
  const [reference, kind] = itemId.split("/");
  return { reference, kind };
};

const checkTakesFiles = (ticket) => {
  if (!ticket.extrasErased) return;
  throw new HttpError(410, "erased", "This ticket's files were deleted with your cloud data.");
};

/** The files on tickets, in the upload store. Each is mailed to support once it is whole. */
export const createAttachments = (app) => {
  const store = createUploadStore(app, {
    kind: "attachment",
    ownerlessQuotaBytes: anonymousFileBytes(app.settings.tickets),
    inspect: async (path, upload) => {
      if (namesIn(upload).kind === "picture" && !pictureExtension(await readFile(path)))
        throw new HttpError(415, "not_a_picture", NOT_A_PICTURE);
    },
    onWhole: async (trx, upload) => {
      const { reference, kind } = namesIn(upload);
      checkTakesFiles(await touchTicket(trx, reference));
      await queueMail(trx, { reference, audience: "support", kind: "file", about: kind });
    },
  });

  return {
    store,
    itemOf,

    /** Begins a file, or finds how far it has got. A whole one is never replaced. */
    open: async (ticket, kind, content) => {
      checkTakesFiles(ticket);
      const whole = await store.findWhole(itemOf(ticket, kind));
      if (whole && whole.sizeBytes !== content.sizeBytes)
        throw new HttpError(409, "file_differs", `This ticket has another ${kind}.`);
      return whole ?? store.open(itemOf(ticket, kind), content);
    },

    /** The file under a name of our choosing, never the sender's. */
    read: async (ticket, kind) => {
      const path = await store.pathOf(itemOf(ticket, kind));
      if (!path) throw notFound(`The ticket's ${kind}`);
      const content = await readFile(path);
      const extension = kind === "log" ? "csv" : pictureExtension(content);
      return { filename: `${ticket.reference}-${kind}.${extension}`, content };
    },

    remove: async (ticket) => {
      for (const kind of ATTACHMENT_KINDS) await store.remove(itemOf(ticket, kind));
    },
  };
};
