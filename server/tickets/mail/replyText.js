import { runInNewContext } from "node:vm";
import EmailReplyParser from "email-reply-parser";
import { TICKET_LIMITS } from "../../../core/api/tickets.js";
import { openingLine } from "./threading.js";

const PARSE_TIMEOUT_MS = 1000;
const { bodyChars } = TICKET_LIMITS;
const CUT_NOTE = `\n\n[Cut at ${bodyChars} characters.]`;

const withoutQuotes = (lines) => {
  const parse = () => new EmailReplyParser().read(lines.join("\n")).getVisibleText();
  try {
    // The parser's patterns can backtrack for minutes on an odd mail. Only `vm` can interrupt them.
    return runInNewContext("parse()", { parse }, { timeout: PARSE_TIMEOUT_MS });
  } catch {
    return lines.filter((line) => !line.startsWith(">")).join("\n");
  }
};

/** What the writer added in a reply, without the quoted mail or a signature. */
export const replyText = (text, reference) => {
  const lines = text.replaceAll("\0", "").split(/\r?\n/);
  // Outlook repeats the earlier mail with no quote marks, under a heading in the writer's language.
  const repeatAt = lines.findIndex((line) => line.trim() === openingLine(reference));
  const own = (repeatAt < 0 ? lines : lines.slice(0, repeatAt))
    // One line stands for a run of quoted ones, so that a long quote costs the parser nothing.
    .filter((line, index, all) => !(line.startsWith(">") && all[index - 1]?.startsWith(">")));
  const reply = withoutQuotes(own).trim();
  return reply.length > bodyChars ? reply.slice(0, bodyChars).toWellFormed() + CUT_NOTE : reply;
};
