// Most providers take every message, and report later that it could not be delivered (RFC 3464).
import { isTooLarge } from "../../mail/mailErrors.js";
import { ownIdsIn } from "./threading.js";

export const isDeliveryReport = ({ headers }) =>
  headers.get("content-type")?.params?.["report-type"]?.toLowerCase() === "delivery-status";

/** Marks the mail that a report of failure repeats as failed. A warning of delay changes nothing. */
export const takeDeliveryReport = async ({ db, log }, source) => {
  const report = source.toString("latin1");
  const status = report.match(/^Status: *(\S+)/im)?.[1];
  const repeatedIds = report.match(/^[\w-]*Message-ID:\s*<\S+>/gim) ?? [];
  const [original] = repeatedIds.flatMap(ownIdsIn);
  if (!original || !/^Action: *failed/im.test(report)) return;

  const mail = await db
    .updateTable("ticketMails")
    .set({ state: "failed", problem: isTooLarge(status) ? "tooLarge" : "refused" })
    .where("id", "=", original.mailId)
    .returning("reference")
    .executeTakeFirst();
  if (mail) log.warn(`Mail for ticket ${mail.reference} came back undelivered, with ${status}.`);
};
