import { ImapFlow } from "imapflow";
import { createSignIn, imapOptions } from "./connections.js";

/**
 * Gives `visit(work)`, which calls `work(client, url)` with the folder of IMAP_URL open. It is
 * opened read-only, so that support's own client still shows what is unread.
 */
export const createMailbox = ({ imapUrl, oauth }) => {
  const signedIn = createSignIn(imapUrl, oauth);
  return (work) =>
    signedIn(async (url, credentials) => {
      const client = new ImapFlow(imapOptions(url, credentials));
      // A broken connection also fails the command in flight, which is where it is reported.
      client.on("error", () => {});
      try {
        await client.connect();
        await client.mailboxOpen(folderOf(url), { readOnly: true });
        const result = await work(client, url);
        await client.logout();
        return result;
      } finally {
        client.close();
      }
    });
};

export const folderOf = (url) => decodeURIComponent(url.pathname.slice(1)) || "INBOX";
