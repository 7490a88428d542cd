import { ImapFlow } from "imapflow";
import { digest } from "../tokens.js";

const BATCH = 200;
// A mail's text comes before its attachments, so the start of a large one is enough.
const MAX_DOWNLOAD_BYTES = 1_000_000;

const LOOPBACK = ["localhost", "127.0.0.1", "[::1]"];

const connectionOptions = (url) => {
  const secure = url.protocol === "imaps:";
  return {
    host: url.hostname.replace(/^\[|\]$/g, ""),
    port: Number(url.port) || (secure ? 993 : 143),
    secure,
    // The password never leaves this machine unencrypted.
    doSTARTTLS: !secure && !LOOPBACK.includes(url.hostname),
    auth: { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) },
    connectionTimeout: 15_000,
    socketTimeout: 60_000,
    disableAutoIdle: true,
    logger: false,
  };
};

const readCursor = async (db, mailbox) => {
  const row = await db
    .selectFrom("mailboxCursors")
    .select("lastUid")
    .where("mailbox", "=", mailbox)
    .executeTakeFirst();
  return row?.lastUid ?? 0;
};

const saveCursor = (db, mailbox, lastUid) =>
  db
    .insertInto("mailboxCursors")
    .values({ mailbox, lastUid })
    .onConflict((conflict) => conflict.column("mailbox").doUpdateSet({ lastUid }))
    .execute();

/**
 * Hands `take` each mail that came since the last call. The mailbox is opened read-only, so that
 * support's own client still shows what is unread.
 */
export const readNewMail = async ({ db, imapUrl, take }, signal) => {
  const url = new URL(imapUrl);
  const client = new ImapFlow(connectionOptions(url));
  // A broken connection also fails the command in flight, which is where it is reported.
  client.on("error", () => {});
  try {
    await client.connect();
    const folder = decodeURIComponent(url.pathname.slice(1)) || "INBOX";
    const { uidValidity } = await client.mailboxOpen(folder, { readOnly: true });
    const mailbox = digest(url.host, url.username, folder, String(uidValidity));
    const lastUid = await readCursor(db, mailbox);
    const found = await client.search({ uid: `${lastUid + 1}:*` }, { uid: true });
    if (!found) throw new Error("the server refused the search for new mail");
    // A range that ends in * always holds the newest mail, even one that was read before.
    const uids = found.filter((uid) => uid > lastUid).sort((a, b) => a - b);

    for (let start = 0; start < uids.length && !signal.aborted; start += BATCH) {
      const batch = uids.slice(start, start + BATCH);
      for (const { uid, headers } of await client.fetchAll(
        batch,
        { headers: true },
        { uid: true },
      )) {
        const download = async () => {
          const query = { source: { maxLength: MAX_DOWNLOAD_BYTES } };
          const { source } = (await client.fetchOne(String(uid), query, { uid: true })) || {};
          if (!source) throw new Error("a mail went away while it was being read");
          return source;
        };
        await take({ headers, download });
      }
      await saveCursor(db, mailbox, batch.at(-1));
    }
    await client.logout();
  } finally {
    client.close();
  }
};
