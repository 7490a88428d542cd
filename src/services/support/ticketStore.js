export const TICKET_TABLES = ["tickets", "ticketActions", "ticketFiles"];

export const updateTicket = (db, id, changes) =>
  db.updateTable("tickets").set(changes).where("id", "=", id).execute();

export const updateFile = (db, { ref }, changes) =>
  db.updateTable("ticketFiles").set(changes).where("ref", "=", ref).execute();

export const listTicketFiles = (db, ticketId) =>
  db
    .selectFrom("ticketFiles")
    .selectAll()
    .where("ticketId", "=", ticketId)
    .orderBy("kind")
    .execute();

/** Where a ticket stands, in one word, the most pressing first. */
const standingOf = ({ state, willRetry }, view, actions) => {
  if (state === "failed" && willRetry) return "waiting";
  if (state !== "sent") return state;
  if (view?.gone) return "gone";
  const pending = actions.filter((action) => !action.refusal).map((action) => action.type);
  if (view?.delivery === "failed") return pending.includes("resend") ? "waiting" : "failed";
  const last = pending.filter((type) => type !== "resend").at(-1);
  if (last) return last === "close" ? "closed" : "waiting";
  return { answered: "answered", closed: "closed" }[view?.status] ?? "sent";
};

const assemble = ({ serverView, ...row }, actions, files) => {
  const view = JSON.parse(serverView);
  const confirmed = view?.messages ?? [
    { id: row.id, author: "user", body: row.body, createdAt: row.createdAt },
  ];
  const unconfirmed = actions
    .filter(({ type, id }) => type === "reply" && !confirmed.some((message) => message.id === id))
    .map(({ id, body, createdAt, refusal }) => ({
      id,
      author: "user",
      body,
      createdAt,
      refusal,
      isPending: true,
    }));
  const answerCount = confirmed.filter((message) => message.author === "support").length;
  const messages = [...confirmed, ...unconfirmed];
  return {
    ...row,
    state: view?.delivery === "failed" ? "failed" : row.state,
    standing: standingOf(row, view, actions),
    delivery: view?.delivery ?? null,
    version: view?.version ?? null,
    messages,
    answerCount,
    hasUnread: answerCount > row.answersRead,
    activeAt: messages.at(-1).createdAt,
    files,
  };
};

const readTickets = async (db, filter) => {
  const chosen = db.selectFrom("tickets").where(filter);
  const belonging = (table, order) =>
    db
      .selectFrom(table)
      .selectAll()
      .where("ticketId", "in", chosen.select("id"))
      .orderBy(order)
      .execute();
  const rows = await chosen.selectAll().execute();
  const actions = await belonging("ticketActions", "position");
  const files = await belonging("ticketFiles", "kind");
  return rows.map((row) => {
    const isOwn = ({ ticketId }) => ticketId === row.id;
    return assemble(row, actions.filter(isOwn), files.filter(isOwn));
  });
};

export const getTicket = async (db, id) =>
  (await readTickets(db, (eb) => eb("id", "=", id)))[0] ?? null;

/** Latest activity first. Tickets that were fetched from an account show only while it is signed in. */
export const listTickets = async (db, userId = null) => {
  const tickets = await readTickets(db, (eb) =>
    eb("fetchedForUser", "is", null).or("fetchedForUser", "=", userId),
  );
  return tickets.sort((a, b) => b.activeAt - a.activeAt);
};

export const findLastAddress = async (db) => {
  const row = await db
    .selectFrom("tickets")
    .select("email")
    .where("state", "!=", "draft")
    .where("fetchedForUser", "is", null)
    .orderBy("createdAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return row?.email;
};
