import { folderOf } from "../../mail/mailbox.js";
import { digest } from "../tokens.js";

const BATCH = 200;
// Above what mail servers take. Text may follow a picture, so the start of a mail is not enough.
const MAX_DOWNLOAD_BYTES = 50_000_000;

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

/** Hands `take` each mail that came to the open mailbox since the last call. */
export const readNewMail = async ({ db, client, url, take }, signal) => {
  const mailbox = digest(url.host, url.username, folderOf(url), String(client.mailbox.uidValidity));
  const lastUid = await readCursor(db, mailbox);
  const found = await client.search({ uid: `${lastUid + 1}:*` }, { uid: true });
  if (!found) throw new Error("the server refused the search for new mail");
  // A range that ends in * always holds the newest mail, even one that was read before.
  const uids = found.filter((uid) => uid > lastUid).sort((a, b) => a - b);

  const download = async (uid) => {
    const query = { source: { maxLength: MAX_DOWNLOAD_BYTES } };
    const { source } = (await client.fetchOne(String(uid), query, { uid: true })) || {};
    if (!source) throw new Error("a mail went away while it was being read");
    return source;
  };
  for (let start = 0; start < uids.length && !signal.aborted; start += BATCH) {
    const batch = uids.slice(start, start + BATCH);
    for (const { uid, headers } of await client.fetchAll(batch, { headers: true }, { uid: true })) {
      await take({ headers, download: () => download(uid) });
    }
    await saveCursor(db, mailbox, batch.at(-1));
  }
};
