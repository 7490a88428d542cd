import { openDatabase } from "../../../server/database/openDatabase.js";
import { countHeldTickets } from "../../../src/services/support/ticketStore.js";
import { PASSWORD, seedUser, signUp } from "../../support/api.js";
import { CELLULAR, WIFI } from "../../support/cloudPhone.js";
import { loseAnswer, noSignal, startPhone } from "../../support/phoneOutbox.js";
import { startServer } from "../../support/server.js";
import { eventually, picture, postTicket } from "../../support/tickets.js";

let server;
let phone;
beforeAll(async () => {
  server = await startServer();
  server.db = await openDatabase(server);
});
beforeEach(async () => {
  phone = await startPhone(server.url);
});
afterEach(() => phone.stop());
afterAll(() => server.db.destroy().then(server.stop));

const signIn = (user, on = phone) => on.account.keep({ token: user.token, user });
const onServer = (id) =>
  server.db.selectFrom("tickets").selectAll().where("id", "=", id).executeTakeFirst();
const whenStored = (id) => phone.ticketWhen(id, ({ reference }) => reference);
const withPicture = (id) => phone.drafts.attachPicture(id, picture(100));
const rowsOf = (db, table) => db.selectFrom(table).selectAll().execute();

test("the next to sign in cannot read, answer or delete a ticket, nor get its address or draft", async () => {
  const [first, next] = [await seedUser(server), await seedUser(server)];
  const phones = await phone.sendTicket({ email: "nobody@example.com" });
  await signIn(first);
  const id = await phone.sendTicket({ email: "first@example.com" });
  await whenStored(id);
  await phone.drafts.save("draft", { topic: "other", subject: "Mine", body: "", email: "" });

  await signIn(next);
  expect((await phone.tickets()).map((ticket) => ticket.id)).toEqual([phones]);
  for (const params of [{}, { draftId: "draft" }]) {
    expect(await phone.drafts.open(params)).toMatchObject({ subject: "", email: next.email });
  }
  await expect(phone.outbox.reply(id, { body: "Hello" })).rejects.toThrow("signed out");
  await phone.outbox.remove(id);

  await signIn(first);
  expect(await phone.drafts.open()).toMatchObject({ subject: "Mine" });
  await phone.outbox.refresh(id);
  expect(await phone.ticket(id)).toMatchObject({ standing: "notEmailed", messages: [{}] });
});

test("a waiting ticket goes under the account that wrote it, or under none", async () => {
  const [first, next] = [await seedUser(server), await seedUser(server)];
  phone.link = noSignal;
  const phones = await phone.sendTicket({}, withPicture);
  await signIn(first);
  const id = await phone.sendTicket({}, withPicture);
  await signIn(next);
  phone.link = fetch;
  await phone.ticketWhen(phones, ({ files }) => files[0].state === "sent");
  expect([(await onServer(phones)).userId, await onServer(id)]).toEqual([null, undefined]);
  expect(await countHeldTickets(phone.db, next.id)).toBe(1);

  await signIn(first);
  await whenStored(id);
  expect((await onServer(id)).userId).toBe(first.id);
});

test("deleting the account leaves nothing of its tickets on either of its phones", async () => {
  const [user, other] = [await signUp(server.url), await startPhone(server.url)];
  await signIn(user);
  await signIn(user, other);
  phone.network.set(CELLULAR);
  await whenStored(await phone.sendTicket({}, withPicture));
  await phone.drafts.save("draft", { topic: "other", subject: "Mine", body: "", email: "" });
  await other.outbox.refresh("account");
  expect(await other.tickets()).toHaveLength(1);
  await phone.deleteAccount({ password: PASSWORD });
  await phone.settled();
  await other.relaunch(null);
  await other.outbox.retry().finally(other.stop);
  expect(await rowsOf(other.db, "tickets")).toEqual([]);
  for (const table of ["tickets", "ticketFiles", "transfers"])
    expect(await rowsOf(phone.db, table)).toEqual([]);
  expect(await phone.files.listFiles()).toEqual([]);
});

test("cloud data that is deleted with no signal takes waiting pictures and diagnostics along", async () => {
  const user = await seedUser(server);
  await signIn(user);
  phone.network.set(CELLULAR);
  const stored = await phone.sendTicket({ diagnostics: "gpsHz=1" }, withPicture);
  await whenStored(stored);
  phone.link = noSignal;
  const waiting = await phone.sendTicket({ diagnostics: "gpsHz=1" }, withPicture);
  await phone.deleteCloudData();

  phone.link = fetch;
  phone.network.set(WIFI);
  await whenStored(waiting);
  await eventually(() => phone.transfers.get().length === 0);
  for (const id of [stored, waiting]) {
    expect((await onServer(id)).diagnostics).toBe(null);
    expect(await phone.ticket(id)).toMatchObject({
      diagnostics: null,
      files: [{ standing: "erased" }],
    });
  }
  expect((await rowsOf(server.db, "uploads")).filter(({ ownerId }) => ownerId === user.id)).toEqual(
    [],
  );
  expect(await phone.files.listFiles()).toEqual([]);
});

test("a picture that waits on another phone is not taken once cloud data is deleted", async () => {
  const user = await seedUser(server);
  await signIn(user);
  phone.network.set(CELLULAR);
  const id = await phone.sendTicket({}, withPicture);
  await eventually(() => phone.transfers.get()[0]);
  await user.call("DELETE", "/me/data");
  phone.network.set(WIFI);
  await phone.ticketWhen(id, ({ files }) => files[0].standing === "erased");
  expect((await rowsOf(server.db, "uploads")).filter(({ ownerId }) => ownerId === user.id)).toEqual(
    [],
  );
});

test("a ticket whose first reply was lost is deleted on the server, after a restart too", async () => {
  phone.link = loseAnswer;
  const id = await phone.sendTicket();
  await eventually(() => onServer(id));
  phone.link = noSignal;
  await phone.outbox.remove(id);
  expect(await phone.tickets()).toEqual([]);
  await phone.relaunch();
  phone.link = fetch;
  await eventually(async () => !(await onServer(id)));
});

test.each([
  ["has moved", (url) => (url.includes("/other") ? url.replace("/other", "") : null)],
  ["is no longer the phone's", (url) => (url.includes("/other") ? null : url)],
])(
  "a ticket is deleted on a server that %s, and no other is shown its secret",
  async (_, route) => {
    const { id, secret } = await whenStored(await phone.sendTicket());
    await phone.changeServer(`${server.url}/other`);
    const shownToOther = [];
    phone.link = (url, init) => {
      if (url.includes("/other"))
        shownToOther.push(init.headers, String(Buffer.from(init.body ?? "")));
      return route(url) ? fetch(route(url), init) : noSignal();
    };
    await phone.outbox.reply(id, { body: "Hello" });
    await phone.outbox.refresh("account");
    await phone.outbox.remove(id);
    await eventually(async () => !(await onServer(id)));
    expect(JSON.stringify(shownToOther)).not.toContain(secret);
  },
);

test("an account's tickets follow it to another phone, and stay deleted there", async () => {
  const user = await seedUser(server);
  const sent = await postTicket(server.url, {}, user.call);
  await signIn(user);
  await phone.outbox.refresh("account");
  expect(await phone.tickets()).toMatchObject([
    { reference: sent.reference, messages: [{ body: sent.body }] },
  ]);

  phone.link = (url, init) => (init.method === "DELETE" ? noSignal() : fetch(url, init));
  await phone.outbox.remove(sent.id);
  await phone.outbox.refresh("account");
  expect(await phone.tickets()).toEqual([]);
  phone.link = fetch;
  await eventually(async () => !(await onServer(sent.id)));
});
