import fc from "fast-check";
import { replyBody } from "../../../server/tickets/mail/replyBody.js";
import { replyText } from "../../../server/tickets/mail/replyText.js";
import { openingLine } from "../../../server/tickets/mail/threading.js";

const reference = "LT-2222-3333";
const SENT = `${openingLine(reference)}

Which rate?
I drove for twenty minutes with the receiver from https://example.com/gps at 10 Hz, and it counted no laps at all.

Driver: driver@example.com`;
const EARLIER = { reference, texts: [SENT] };
const strip = (text) => replyText(text.replaceAll("\n", "\r\n"), EARLIER);

const US = "Lap Timer tickets <s@example.com>";
const wrapped = SENT.replace("no laps at", "no laps at\n").replace("receiver ", "receiver\n");
const linked = SENT.replace("driver@example.com", "$&<mailto:$&>");
const quoted = (text) => text.replace(/^/gm, "> ");
const header = (from, sent, to, subject) =>
  `${from} ${US}\n${sent} 6 January 2027\n${to} s@example.com\n${subject} [${reference}] No laps`;

const COPIES = {
  Gmail: `On Wed, 6 Jan 2027 at 10:00, ${US}\nwrote:\n\n${quoted(wrapped)}`,
  "Gmail in German": `Am Mi., 6. Jan. 2027 um 10:00 Uhr schrieb Lap Timer tickets <\ns@example.com>:\n\n${quoted(SENT)}`,
  "Gmail in Japanese": `2027年1月6日(水) 10:00 ${US}:\n\n${quoted(SENT)}`,
  Thunderbird: `On 1/6/27 10:00, Lap Timer tickets wrote:\n${quoted(SENT)}`,
  "Apple Mail": quoted(`On 6 Jan 2027, at 10:00, ${US} wrote:\n\n\uFEFF${SENT}`),
  mutt: `Lap Timer tickets wrote:\n${quoted(SENT)}`,
  Outlook: `________________________________\n${header("From:", "Sent:", "To:", "Subject:")}\n\n${linked}`,
  "Outlook in French": `-----Message d'origine-----\n${header("De :", "Envoyé :", "À :", "Objet :")}\n\n${wrapped}`,
  "a client that adds no marks": SENT,
};

const OWN_LINES = [
  "Move the line.",
  "",
  "---",
  "--\nThe support desk",
  "____\nStep two",
  "Cheers,",
  "Regards",
  "Sent from the receiver, the rate is 10 Hz.",
  "PS: do NOT delete the session",
  "From: Home, tap Tracks\nTo: the start line",
  "On Saturday at 10:00 a marshal wrote:",
  "You need\n> 10 Hz",
  "Open Settings\n> Devices > Add",
  "Write to desk@example.com before 10:00.",
  "スタートラインを動かしてください 🏁",
];

test.each(Object.entries(COPIES))("of a reply from %s, only the copy is removed", (_, copy) => {
  const words = fc.array(fc.constantFrom(...OWN_LINES), { maxLength: 6 });
  const tidy = (text) => text.replace(/\n{3,}/g, "\n\n").trim();
  fc.assert(
    fc.property(words, words, (above, below) => {
      const [top, bottom] = [above.join("\n"), below.join("\n")];
      expect(strip(`${top}\n\n${copy}\n\n${bottom}`)).toBe(tidy(`${top}\n\n${bottom}`));
    }),
    { seed: 17 },
  );
});

test("answers between the lines of a copy are kept, with or without quote marks", () => {
  const between = (copy) =>
    copy.replace("Which rate?", "$&\n10 Hz.").replace("at all.", "$&\nNo laps?");
  for (const copy of [COPIES.Thunderbird, COPIES.Outlook]) {
    expect(strip(between(copy)).split(/\n+/)).toEqual(["10 Hz.", "No laps?"]);
  }
});

test("the driver's words, said again in an answer, are kept", () => {
  expect(strip(`Which rate?\nAny.\n\n${COPIES.Outlook}`)).toBe("Which rate?\nAny.");
});

test("a table in HTML keeps its cells apart", () => {
  const html = "<table><tr><td>Rate</td><td>10</td></tr><tr><td>Port</td><td>23</td></tr></table>";
  expect(replyBody({ text: " ", html, attachments: [] }, EARLIER)).toMatch(/^Rate 10\n+Port 23$/);
});

test.each(["1111 from <", "[http:", "a@", "From: a@b.c\n", "> a\nb:\n", " "])(
  "a megabyte of %j is read, and cut to the limit with a note",
  (piece) => {
    const text = `Hello\n${piece.repeat(1e6 / piece.length)}.`;
    expect(replyBody({ text, attachments: [] }, EARLIER)).toMatch(
      /^Hello.*\[Cut at 10000 characters.]$/s,
    );
  },
);
