import { ATTACHMENT_KINDS, worstDelivery } from "../../../core/api/tickets.js";

const isUndelivered = (delivery) => ["failed", "notEmailed"].includes(delivery);

/** Where a ticket stands, in one word, the most pressing first. */
const standingOf = ({ state, willRetry }, { gone, status }, delivery, pending) => {
  if (state === "failed" && willRetry) return "waiting";
  if (state !== "sent") return state;
  if (gone) return "gone";
  if (pending.some((action) => action.refusal && action.type === "reply")) return "failed";
  const last = pending.findLast((action) => !action.refusal);
  if (last) return last.type === "close" ? "closed" : "waiting";
  if (status === "closed") return "closed";
  return status === "answered" && !isUndelivered(delivery) ? "answered" : (delivery ?? "queued");
};

const messagesOf = ({ id, body, createdAt }, view, actions) => {
  const confirmed = view.messages ?? [{ id, author: "user", body, createdAt }];
  const unconfirmed = actions
    .filter((action) => action.type === "reply" && !confirmed.some(({ id }) => id === action.id))
    .map((action) => ({ ...action, author: "user", isPending: true }));
  return [...confirmed, ...unconfirmed];
};

/** The server speaks for a file that it has, which may have come from another phone. */
const filesOf = (view, files) =>
  ATTACHMENT_KINDS.flatMap((kind) => {
    const [here, there] = [files, view.files].map((all) => all?.find((file) => file.kind === kind));
    if (there) return { ...here, ...there, standing: there.delivery };
    return here ? { ...here, standing: here.state === "sent" ? "queued" : here.state } : [];
  });

/** A ticket as screens show it: its row, the server's last word on it, and what waits to be sent. */
export const assembleTicket = ({ serverView, triedServers, ...row }, actions, files) => {
  const view = JSON.parse(serverView) ?? {};
  const messages = messagesOf(row, view, actions);
  const { delivery = view.delivery ?? null, problem } = worstDelivery(messages);
  const answerCount = messages.filter((message) => message.author === "support").length;
  return {
    ...row,
    state: isUndelivered(delivery) ? "failed" : row.state,
    standing: standingOf(row, view, delivery, actions),
    triedServers: JSON.parse(triedServers),
    delivery,
    mailProblem: problem,
    addressRefused: Boolean(view.addressRefused),
    version: view.version ?? null,
    messages,
    answerCount,
    hasUnread: answerCount > row.answersRead,
    activeAt: messages.at(-1).createdAt,
    files: filesOf(view, files),
  };
};

/** The name of what stands between a ticket and support, if anything does. */
export const obstacleOf = (
  { state, standing, server, delivery, mailProblem, willRetry },
  serverNow,
) => {
  if (server && server !== serverNow) return "otherServer";
  if (standing === "gone") return "gone";
  if (state !== "failed") return null;
  if (delivery === "notEmailed") return "notEmailed";
  if (delivery === "failed") return mailProblem === "delayed" ? "mailDelayed" : "mailRefused";
  return willRetry ? "retrying" : "rejected";
};
