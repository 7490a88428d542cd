// Tickets in the states that version 0.1.0 could leave them in, added to a copy of its data.
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Database from "better-sqlite3";
import { SECRET_HEADER } from "../../../core/api/tickets.js";
import { caller, PASSWORD } from "../../support/api.js";
import { createPhoneStorage } from "../../support/cloudPhone.js";
import { startPhone } from "../../support/phoneOutbox.js";
import { startServer } from "../../support/server.js";
import { startSmtp } from "../../support/smtp.js";
import { eventually, mailSettings, picture } from "../../support/tickets.js";

const LOG = Buffer.from("tMs,lat,lon\n0,52,-1\n");
const { bytes: PICTURE } = picture(40_000);
const HALF = PICTURE.length / 2;

let folder, smtp, server, ticket;

const insert = (db, table, row) => {
  const names = Object.keys(row);
  db.prepare(`insert into ${table} ("${names.join('","')}") values (@${names.join(",@")})`).run(
    row,
  );
};

const leaveFilesOnServer = () => {
  const db = new Database(join(folder, "server/laptimer.sqlite"));
  ticket = db.prepare("select * from tickets").get();
  const { reference } = ticket;
  const addChunk = (kind, file, start, end) =>
    insert(db, "ticketChunks", {
      reference,
      kind,
      start,
      end,
      fileBytes: file.length,
      bytes: file.subarray(start, end),
    });
  addChunk("log", LOG, 5, LOG.length);
  addChunk("log", LOG, 0, 5);
  addChunk("picture", PICTURE, 0, HALF);
  const mail = { audience: "support", kind: "file", about: "log", state: "queued", createdAt: 1 };
  insert(db, "ticketMails", { ...mail, id: "log", reference });
  db.close();
};

const leavePictureOnPhone = async () => {
  const db = new Database(join(folder, "logbook.sqlite"));
  const { id, reference, secret, topic, createdAt } = ticket;
  insert(db, "tickets", {
    id,
    reference,
    secret,
    topic,
    createdAt,
    state: "sent",
    server: server.url,
  });
  const file = { kind: "picture", label: "dash.jpg", ref: "ticket-1", size: PICTURE.length };
  insert(db, "ticketFiles", { ...file, ticketId: id, sentBytes: HALF, state: "failed" });
  db.close();
  const kept = await createPhoneStorage(join(folder, "logbook.sqlite"));
  await kept.files.appendBytes(file.ref, PICTURE);
  return kept;
};

const whenMailed = (file) =>
  eventually(() => smtp.mails.some(({ attachments }) => attachments[0]?.content.equals(file)));

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), "laptimer-"));
  cpSync("tests/fixtures/0.1.0", folder, { recursive: true });
  leaveFilesOnServer();
  smtp = await startSmtp();
  server = await startServer({ ...mailSettings(smtp), DATA_DIR: join(folder, "server") });
});
afterEach(async () => {
  await Promise.all([server.stop(), smtp.stop()]);
  rmSync(folder, { recursive: true });
});

test("the server mails a whole file, and takes the rest of half a one", async () => {
  await whenMailed(LOG);
  const path = `/tickets/${ticket.reference}/attachments/picture?offset=${HALF}&size=${PICTURE.length}`;
  const { body } = await caller(server.url)("PUT", path, PICTURE.subarray(HALF), {
    [SECRET_HEADER]: ticket.secret,
  });
  expect(body).toEqual({ received: PICTURE.length });
  await whenMailed(PICTURE);
});

test("the phone learns whose ticket it holds, and sends its picture once they sign in", async () => {
  const phone = await startPhone(server.url, await leavePictureOnPhone());
  try {
    await phone.outbox.refresh("phone");
    expect([await phone.ticket(ticket.id), phone.transfers.get()]).toEqual([null, []]);
    await phone.signIn({ handle: "driver", password: PASSWORD });
    await whenMailed(PICTURE);
  } finally {
    await phone.stop();
    await phone.db.destroy();
  }
});
