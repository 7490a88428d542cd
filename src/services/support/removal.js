import { ticketFingerprint } from "../../../core/api/ticketFingerprint.js";
import { SECRET_HEADER } from "../../../core/api/tickets.js";
import { t } from "../../../core/text/i18n.js";
import { ownerOf, ticketPath } from "./ticketApi.js";

/**
 * Queues a ticket's deletion on every server that may hold it: each that it was offered to, since a
 * reply can be lost, and the present one, which may be its own at a new address. This needs no
 * account, and only the ticket's own address is shown the secret.
 */
export const queueRemoval = async ({ transfers, serverUrl }, ticket) => {
  const { id, server: ownServer, triedServers, secret, messages } = ticket;
  const fingerprint = ticketFingerprint({ ...ticket, body: messages[0].body });
  for (const server of new Set([ownServer, ...triedServers, serverUrl.get()].filter(Boolean))) {
    await transfers.addRemoval({
      owner: ownerOf({ server }),
      kind: "ticket",
      title: t("support:ticket.removal", { server }),
      path: ticketPath(id),
      headers: { [SECRET_HEADER]: server === ownServer ? secret : fingerprint },
    });
  }
};

export const isBeingRemoved = (transfers, { id }) =>
  transfers.get().some(({ payload }) => payload?.path === ticketPath(id));

/** Whether "Delete my cloud data" was asked for after this ticket was submitted, and is not done. */
export const awaitsErasure = (transfers, { ownerId, createdAt }) =>
  transfers
    .get()
    .some(
      ({ holdsAll, owner, askedAt }) =>
        holdsAll && owner.userId === ownerId && askedAt >= createdAt,
    );
