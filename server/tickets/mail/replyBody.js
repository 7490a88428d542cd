import { compile } from "html-to-text";
import { TICKET_LIMITS } from "../../../core/api/tickets.js";
import { replyText } from "./replyText.js";

const { bodyChars } = TICKET_LIMITS;
const CUT_NOTE = `[Cut at ${bodyChars} characters.]`;
const FILES_NOTE =
  "[This mail had attachments. They are in support's mailbox and were not passed on.]";
// A smaller picture within the text is taken for a logo.
const SCREENSHOT_BYTES = 20_000;

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: "a", options: { hideLinkHrefIfSameAsText: true } },
    { selector: "img", format: "skip" },
    { selector: "tr", format: "block" },
    ...["td", "th"].map((selector) => ({
      selector,
      format: "inlineSurround",
      options: { suffix: " " },
    })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({
      selector: `h${level}`,
      options: { uppercase: false },
    })),
  ],
});

/** The message in a parsed mail, with a note for whatever it leaves out. Empty if there is none. */
export const replyBody = ({ text, html, attachments }, earlier) => {
  const own = replyText(text ?? "", earlier) || replyText(htmlToText(html || ""), earlier);
  const hasFiles = attachments.some(
    ({ related, size, contentType }) =>
      !contentType.endsWith("-signature") && (!related || !own || size >= SCREENSHOT_BYTES),
  );
  return [
    own.slice(0, bodyChars).toWellFormed(),
    own.length > bodyChars && CUT_NOTE,
    hasFiles && FILES_NOTE,
  ]
    .filter(Boolean)
    .join("\n\n");
};
