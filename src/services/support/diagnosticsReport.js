import { TICKET_LIMITS } from "../../../core/api/tickets.js";

const EVENTS_PER_SOURCE = 25;
const WITHHELD = "[withheld]";

const PRIVATE_KEY_WORD =
  /^(lat|latitude|lon|lng|longitude|coords?|coordinates?|position|token|secret|password|key|auth|authorization|ssid|bssid|name|address|host|url|uri|email|handle)$/i;
// A code such as "noData", "ECONNRESET" or "elm327", or a version. Sentences, tokens, addresses and
// coordinates have none of these shapes.
const CODE = /^(?:[a-z]+(?:[A-Z_-][a-z]+)*|[A-Z][a-z]+(?:[A-Z][a-z]+)*|[A-Z_]+)\d{0,3}$/;
const VERSION = /^\d{1,3}(\.\d{1,2}|\.\d{1,3}\.\d{1,3})?$/;
// Such as "device elm327 3fa9", where the last part tells two devices of a kind apart.
const DEVICE_SOURCE = /^device (\w+)( [0-9a-f]{4})?$/;

const isPrivateKey = (key) =>
  key.split(/(?=[A-Z][a-z])|[_\W]/).some((word) => PRIVATE_KEY_WORD.test(word));

/** Only what is known to be harmless gets through: flags, rounded numbers and short codes. */
const createFilter = (privateTexts) => {
  const known = privateTexts.filter(Boolean).map((text) => text.toLowerCase());
  const isKnown = (text) =>
    known.some((secret) => (secret.length < 6 ? text === secret : text.includes(secret)));
  return (value) => {
    if (typeof value === "boolean") return String(value);
    if (typeof value === "number") return String(Math.round(value * 10) / 10);
    if (typeof value !== "string" || value.length > 28) return WITHHELD;
    const isHarmless = (CODE.test(value) || VERSION.test(value)) && !isKnown(value.toLowerCase());
    return isHarmless ? value : WITHHELD;
  };
};

const newestOfEachSource = (events) => {
  const counts = new Map();
  return [...events].reverse().filter(({ source }) => {
    counts.set(source, (counts.get(source) ?? 0) + 1);
    return counts.get(source) <= EVENTS_PER_SOURCE;
  });
};

/**
 * The text that is both previewed and sent. `sections` maps a heading to rows of flat facts, and
 * `privateTexts` are the tokens and network names that this phone knows.
 */
export const writeDiagnostics = ({ sections, events, privateTexts }) => {
  const filter = createFilter(privateTexts);
  const describe = (facts) =>
    Object.entries(facts)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([key, value]) => `${filter(key)}=${isPrivateKey(key) ? WITHHELD : filter(value)}`)
      .join(" ");
  const filterSource = (source) => {
    const [, protocol, idStart = ""] = source.match(DEVICE_SOURCE) ?? [];
    return protocol ? `device ${filter(protocol)}${idStart}` : filter(source);
  };
  const eventLine = ({ at, source, event, details }) =>
    `${new Date(at).toISOString().slice(5, 19)} ${filterSource(source)} ${filter(event)} ${describe(details)}`.trim();
  const section = (heading, lines) =>
    [heading, ...(lines.length > 0 ? lines : ["none"])].join("\n");

  const report = [
    ...Object.entries(sections).map(([heading, rows]) => section(heading, rows.map(describe))),
    section(
      "Events since the app started, newest first (UTC)",
      newestOfEachSource(events).map(eventLine),
    ),
  ].join("\n\n");
  const { diagnosticsChars } = TICKET_LIMITS;
  return report.length > diagnosticsChars
    ? report.slice(0, report.lastIndexOf("\n", diagnosticsChars))
    : report;
};
