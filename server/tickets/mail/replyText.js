// No look marks text as quoted for sure: people write "---", "> 10 Hz" and "From:" themselves. But
// the server knows every word of the conversation, so it removes only what repeats those words, and
// the heading that a mail client puts over them.
import { openingLine, SENDER_NAMES } from "./threading.js";

// Fewer letters than this may match an earlier mail by chance.
const TELLING_LETTERS = 24;
// They bound the work on a huge mail, far above what a ticket keeps of one.
const MAX_LINES = 5000;
const MAX_HEADING_CHARS = 500;
const MAX_HEADER_LINES = 10;
const MAX_ATTRIBUTION_LINES = 3;

const QUOTE_MARKS = /^\s*>[\s>]*/;
const ADDED_LINK = /[<[](mailto:|https?:|tel:)[^\s<>[\]]*[>\]]/g;
const HEADER_LINE = /^\*?[\p{L} -]{1,20}\*?\s?[:：]/u;
const RULE = /^\s*([_-]{5,}|-{2,}[^-]{1,40}-{2,})\s*$/;
const OUR_NAMES = Object.values(SENDER_NAMES).join("|");
const STARTS_WITH_OUR_NAME = new RegExp(`^(${OUR_NAMES})`);
const SENDER = new RegExp(`${OUR_NAMES}|@[\\w.-]+(\\s*[>\\]]| wrote:|$)`);
const DATE_OR_TIME = /\d[:./-]\d\d|\b20\d\d\b/;

const isBlank = (line) => !line.trim();

// Mail clients wrap lines afresh, and add marks and links.
const lettersOf = (text) =>
  text
    .replace(ADDED_LINK, "")
    .replace(/[\s\p{P}>]/gu, "")
    .toLowerCase();

/** Gives a test, for `lines.filter`, of whether a line repeats a part of `texts`. */
const repeatsOneOf = (texts) => {
  const earlierLines = texts.flatMap((text) => text.split("\n")).map(lettersOf);
  const wholeLines = new Set(earlierLines);
  const all = earlierLines.join("");
  const isIn = (letters) => letters.length >= TELLING_LETTERS && all.includes(letters);
  return (line, index, lines) => {
    const letters = lettersOf(line);
    if (!letters) return false;
    const isEndOfWrappedLine = () => isIn(lettersOf(lines[index - 1] ?? "") + letters);
    return wholeLines.has(letters) || isIn(letters) || isEndOfWrappedLine();
  };
};

const dropBlankEnd = (lines) => {
  while (lines.length > 0 && isBlank(lines.at(-1))) lines.pop();
};

/** How many of the last lines say, in any language, "On that day, someone wrote:". */
const attributionLength = (lines) => {
  if (!/([:：]|wrote\W{0,6})\s*$/.test(lines.at(-1)?.slice(-20))) return 0;
  if (STARTS_WITH_OUR_NAME.test(lines.at(-1))) return 1;
  for (let count = 1; count <= MAX_ATTRIBUTION_LINES; count += 1) {
    const text = lines.slice(-count).join(" ");
    if (text.length > MAX_HEADING_CHARS || isBlank(lines.at(-count) ?? "")) break;
    if (SENDER.test(text) && DATE_OR_TIME.test(text)) return count;
  }
  return 0;
};

const withoutMarkedQuotes = (lines, { opening, isRepeat }) => {
  const kept = [];
  for (let at = 0; at < lines.length;) {
    const start = at;
    while (QUOTE_MARKS.test(lines[at] ?? "")) at += 1;
    if (at === start) {
      kept.push(lines[at++]);
      continue;
    }
    const marked = lines.slice(start, at);
    const block = marked.map((line) => line.replace(QUOTE_MARKS, "")).filter(lettersOf);
    const isQuote =
      block.some((line) => line.includes(opening)) ||
      block.filter(isRepeat).length > block.length / 2;
    const before = kept.slice(-2 * MAX_ATTRIBUTION_LINES);
    dropBlankEnd(before);
    const headingLines = attributionLength(before);
    if (isQuote || headingLines > 0) {
      dropBlankEnd(kept);
      kept.splice(kept.length - headingLines, headingLines, "");
    } else kept.push(...marked);
  }
  return kept;
};

/** How many lines from `at` are a copied mail's From, Sent, To and Subject, in any language. */
const headerLength = (lines, at, { reference }) => {
  if (!HEADER_LINE.test(lines[at]) || !SENDER.test(lines[at])) return 0;
  const rest = [...lines.slice(at, at + MAX_HEADER_LINES), ""];
  const length = rest.findIndex(isBlank);
  const header = rest.slice(0, length);
  const firstOfBody = rest.slice(length).find((line) => !isBlank(line));
  const isOfTicket = [...header, firstOfBody].some((line) => line?.includes(reference));
  return isOfTicket && header.filter((line) => HEADER_LINE.test(line)).length > 1 ? length : 0;
};

/** Outlook repeats the earlier mail with no quote marks, and people answer between its lines. */
const withoutUnmarkedCopy = (lines, earlier) => {
  const kept = [];
  let isInCopy = false;
  for (let at = 0; at < lines.length; at += 1) {
    const headerLines = headerLength(lines, at, earlier);
    if (headerLines > 0 || lines[at].trim() === earlier.opening) {
      isInCopy = true;
      dropBlankEnd(kept);
      kept.length -= RULE.test(kept.at(-1) ?? "") ? 1 : attributionLength(kept);
      at += Math.max(0, headerLines - 1);
    } else if (!isInCopy || !earlier.isRepeat(lines[at], at, lines)) kept.push(lines[at]);
  }
  return kept;
};

/** What the writer added in a reply about ticket `reference`. `texts` are all that it may quote. */
export const replyText = (text, { reference, texts }) => {
  const earlier = { reference, opening: openingLine(reference), isRepeat: repeatsOneOf(texts) };
  const lines = text.replaceAll("\0", "").split(/\r?\n/);
  const unread = lines.splice(MAX_LINES);
  return [...withoutUnmarkedCopy(withoutMarkedQuotes(lines, earlier), earlier), ...unread]
    .map((line) => line.trimEnd())
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
};
