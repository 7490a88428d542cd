export const TICKET_TOPICS = ["timing", "devices", "tracks", "analysis", "video", "cloud", "other"];

export const TICKET_LIMITS = {
  subjectChars: 150,
  bodyChars: 10_000,
  diagnosticsChars: 30_000,
  // Base64 adds a third, and many mail servers stop at 25 MB.
  attachmentBytes: 15_000_000,
  newsAtOnce: 100,
};

export const ATTACHMENT_KINDS = ["log", "picture"];

/** The request header in which a signed-out sender shows a ticket's secret. */
export const SECRET_HEADER = "x-ticket-secret";

const WORST_FIRST = ["refused", "tooLarge", "delayed", "notEmailed", "queued", "emailed"];

/**
 * The one that has got least far, of some `{delivery, problem}`. `delivery` is "queued", "emailed",
 * "notEmailed" or "failed", and only a failure has a `problem`.
 */
export const worstDelivery = (items) => {
  const [{ delivery, problem } = {}] = WORST_FIRST.flatMap((name) =>
    items.filter((item) => (item.problem ?? item.delivery) === name),
  );
  return { delivery, problem };
};
