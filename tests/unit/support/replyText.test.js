import { replyText } from "../../../server/tickets/mail/replyText.js";
import { openingLine } from "../../../server/tickets/mail/threading.js";

const REFERENCE = "LT-2222-3333";
const OPENING = openingLine(REFERENCE);
const strip = (...lines) => replyText(lines.join("\r\n"), REFERENCE);

test.each([
  [
    "a wrapped attribution",
    [
      "On Wed, 6 Jan 2027 at 10:00, Lap Timer <s@example.com>",
      "wrote:",
      "",
      `> ${OPENING}`,
      "> Mine",
    ],
  ],
  [
    "a German attribution",
    ["Am 06.01.2027 um 10:00 schrieb Lap Timer <s@example.com>:", `> ${OPENING}`, "> Mine"],
  ],
  [
    "an unquoted copy",
    [
      "________________________________",
      "From: Lap Timer <s@example.com>",
      "Sent: Wednesday",
      "",
      OPENING,
      "",
      "Mine",
    ],
  ],
  ["a copy with no heading", [OPENING, "", "Mine"]],
  ["a signature", ["-- ", "The support desk"]],
])("%s is removed", (_, tail) => {
  expect(strip("Move the line.", "", "Then drive.", "", ...tail)).toBe(
    "Move the line.\n\nThen drive.",
  );
});

test("answers written between quotes are kept", () => {
  const text = strip(
    `> ${OPENING}`,
    "> Which rate?",
    "",
    "10 Hz.",
    "",
    "> Which mount?",
    "",
    "A low one.",
  );
  expect(text.split(/\n+/)).toEqual(["10 Hz.", "A low one."]);
});

test("a mail that makes the parser backtrack is still read, and cut to the limit", () => {
  const text = strip("Hello", "> quoted", "1111 from <".repeat(3000));
  expect(text).toMatch(/^Hello\n+1111 from/);
  expect(text).toMatch(/\[Cut at 10000 characters.]$/);
});
