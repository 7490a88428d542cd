// What drivers do with tickets, and the rules that tickets keep whatever else goes on.
import assert from "node:assert/strict";
import { addMessage, findTicket, listMessages } from "../../../server/tickets/tickets.js";
import { getTicket } from "../../../src/services/support/ticketStore.js";
import { startSupportOn } from "../../support/phoneOutbox.js";
import { newTicket, picture } from "../../support/tickets.js";

const PICTURE_BYTES = 150_000;
// A retry comes only when the sequence causes one.
const NEVER_MS = 600_000;

const written = (world) => world.phones.flatMap((phone) => phone.written);
const modelOf = (world, id) => written(world).find((ticket) => ticket.id === id);
const onServer = ({ server }, id) => findTicket(server.db, "id", id);

export const startOnPhone = async (phone) => {
  phone.written ??= [];
  const stop = await startSupportOn(phone, NEVER_MS);
  const { settled, deleteCloudData, outbox } = phone;
  phone.settled = async () => {
    await outbox.retry();
    await settled();
  };
  phone.deleteCloudData = () => {
    for (const ticket of phone.written) ticket.isErased ||= ticket.userId === phone.user.id;
    return deleteCloudData();
  };
  return stop;
};

const onShownTicket = (act) => async (context) => {
  const { phone, world, random } = context;
  const shown = (await phone.tickets())
    .filter(({ state }) => state !== "draft")
    .map(({ id }) => id);
  const ticket = random.pick(written(world).filter(({ id }) => shown.includes(id)));
  if (ticket) await act({ ...context, ticket });
};

const writeTicket = ({ phone }) => {
  const form = newTicket({ diagnostics: "gpsHz=1" });
  phone.written.push({ id: form.id, userId: phone.user?.id ?? null, phone, said: [form.body] });
  return phone.sendTicket(form, (id) => phone.drafts.attachPicture(id, picture(PICTURE_BYTES)));
};

const say = (ticket) => {
  const body = `Message ${ticket.said.length}`;
  ticket.said.push(body);
  return body;
};

export const actions = {
  writeTicket,
  writeAnotherTicket: writeTicket,
  lookAtTickets: ({ phone }) => phone.outbox.refresh("account"),
  replyToTicket: onShownTicket(({ phone, ticket }) =>
    phone.outbox.reply(ticket.id, { body: say(ticket) }),
  ),
  closeTicket: onShownTicket(({ phone, ticket }) => phone.outbox.close(ticket.id)),
  answerTicket: onShownTicket(async ({ world, ticket }) => {
    const stored = !ticket.deletedOn && (await onServer(world, ticket.id));
    if (stored) await addMessage(world.server.db, stored, { author: "support", body: say(ticket) });
  }),
  deleteTicket: onShownTicket(({ phone, ticket }) => {
    ticket.deletedOn = phone;
    return phone.outbox.remove(ticket.id);
  }),
};

export const checkRequest = ({ phone, world, request: { method, path, headers, body } }) => {
  if (method !== "POST" || path !== "/tickets") return;
  const { userId } = modelOf(world, JSON.parse(Buffer.from(body)).id);
  const sender = headers.authorization ? phone.account.get().user.id : null;
  assert.equal(sender, userId, "A ticket went under another account");
};

export const checkAlways = async ({ phone, world }) => {
  for (const { id } of await phone.tickets()) {
    const ticket = modelOf(world, id);
    const isOwn = ticket.userId ? ticket.userId === phone.user?.id : ticket.phone === phone;
    assert(isOwn, "Someone else's ticket shows");
  }
};

const checkKept = async (world, { id, userId, phone, said, isErased }, stored) => {
  const bodiesOf = (messages) => String(messages.map(({ body }) => body).sort());
  const { db } = world.server;
  assert.equal(stored?.userId, userId, "A ticket is missing, or filed under another account");
  assert.equal(bodiesOf(await listMessages(db, stored.reference)), String(said.toSorted()));

  await phone.signInAs(world.users.find((user) => user.id === userId) ?? null);
  await phone.outbox.refresh(id);
  const { messages, files, standing } = await phone.ticket(id);
  assert.equal(bodiesOf(messages), String(said.toSorted()));
  assert.match(standing, /^(notEmailed|closed)$/, "With no mail server, a ticket claims more");

  const upload = await db
    .selectFrom("uploads")
    .select("completedAt")
    .where("itemId", "=", `${stored.reference}/picture`)
    .executeTakeFirst();
  const truth = upload?.completedAt ? /notEmailed/ : /dropped|erased/;
  assert.match(files[0].standing, truth, `A picture shows as "${files[0].standing}"`);
  assert(!isErased || !(upload || stored.diagnostics), "Deleted cloud data came back");
};

export const checkSettled = async (world) => {
  for (const ticket of written(world)) {
    const { id, userId, deletedOn } = ticket;
    const stored = await onServer(world, id);
    if (!deletedOn) await checkKept(world, ticket, stored);
    else
      assert(!stored && !(await getTicket(deletedOn.db, id, userId)), "A deleted ticket is left");
  }
  for (const { files } of world.phones) {
    assert.doesNotMatch(String(await files.listFiles()), /ticket-/, "A ticket's file is left");
  }
};
