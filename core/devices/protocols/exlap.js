import { md5 } from "@noble/hashes/legacy.js";
import { XMLBuilder, XMLParser } from "fast-xml-parser";
import { createFramer, INCOMPLETE, toBytes, toText } from "./bytes.js";

const MAX_ENVELOPE_BYTES = 64 * 1024;
const MAX_DEPTH = 16;
const ENVELOPE_START = /^<(Req|Rsp|Dat|Status)[\s/>]/;
const [OPEN, CLOSE, SLASH, DOUBLE_QUOTE, SINGLE_QUOTE] = toBytes("<>/\"'");

const XML_OPTIONS = { ignoreAttributes: false, attributeNamePrefix: "", preserveOrder: true };
const parser = new XMLParser(XML_OPTIONS);
const builder = new XMLBuilder({
  ...XML_OPTIONS,
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
});

export const element = (name, attributes = {}, ...children) => ({ name, attributes, children });

const toNode = ({ name, attributes, children }) => ({
  [name]: children.map(toNode),
  ":@": attributes,
});

const fromNodes = (nodes) =>
  nodes.flatMap(({ ":@": attributes = {}, ...node }) => {
    const [name, children] = Object.entries(node)[0];
    return Array.isArray(children) ? [{ name, attributes, children: fromNodes(children) }] : [];
  });

export const encodeExlap = (envelope) => toBytes(builder.build([toNode(envelope)]));

export const descendants = ({ children }) =>
  children.flatMap((child) => [child, ...descendants(child)]);

/**
 * Cuts the stream into envelopes by nesting depth. Envelopes never nest, so the start of one
 * abandons another that damage left open.
 */
export const createExlapFramer = (onEnvelope, onBadFrame) => {
  let tags = [];
  let size = 0;
  let depth = 0;

  const abandon = () => {
    if (tags.length > 0) onBadFrame();
    [tags, size, depth] = [[], 0, 0];
  };

  const finish = () => {
    let envelope;
    try {
      [envelope] = fromNodes(parser.parse(tags.join("")));
    } catch {
      return abandon();
    }
    tags = [];
    abandon();
    return envelope && onEnvelope(envelope);
  };

  // Values travel in attributes, so the text between tags is not kept.
  const addTag = (tag, change) => {
    if (ENVELOPE_START.test(tag)) abandon();
    else if (tags.length === 0 || tag[1] === "!" || tag[1] === "?") return;
    tags.push(tag);
    size += tag.length;
    depth += change;
    if (size > MAX_ENVELOPE_BYTES || depth > MAX_DEPTH) abandon();
    else if (depth === 0) finish();
  };

  return createFramer((bytes, at) => {
    if (bytes[at] !== OPEN) return 1;
    let quote = 0;
    for (let end = at + 1; end < bytes.length; end++) {
      const byte = bytes[end];
      if (byte === OPEN || end - at > 4096) return end - at;
      if (quote) quote = byte === quote ? 0 : quote;
      else if (byte === DOUBLE_QUOTE || byte === SINGLE_QUOTE) quote = byte;
      else if (byte === CLOSE) {
        const change = bytes[at + 1] === SLASH ? -1 : bytes[end - 1] === SLASH ? 0 : 1;
        addTag(toText(bytes.subarray(at, end + 1)), change);
        return end + 1 - at;
      }
    }
    return INCOMPLETE;
  });
};

const gearNumber = (text) => {
  if (/^r(everse)?$|^gear_?r/i.test(text)) return -1;
  if (/^(no_?gear|neutral|park|n|p)$/i.test(text)) return 0;
  return Number(/\d+/.exec(text)?.[0]);
};

/**
 * The reading in a `Dat` as `{member, value, unit}`, or null. A member whose state is not ok has no
 * value. `unit` is given where the `Dat` itself tells it: it follows the dashboard's setting.
 */
export const readDatValue = (dat) => {
  const members = descendants(dat).filter(
    ({ attributes }) => (attributes.state ?? "ok") === "ok" && attributes.val?.trim(),
  );
  const unit = members.find(
    ({ name, attributes }) => name === "Enm" && /unit/i.test(attributes.name),
  );
  for (const { name, attributes } of members) {
    const reading = {
      member: attributes.name,
      value: Number(attributes.val),
      unit: unit?.attributes.val,
    };
    if (name === "Rel") Object.assign(reading, { value: reading.value * 100, unit: "%" });
    else if (name === "Enm" && /gear$/i.test(dat.attributes.url))
      reading.value = gearNumber(attributes.val);
    else if (name !== "Abs") continue;
    if (Number.isFinite(reading.value)) return reading;
  }
  return null;
};

/** The sign-in digest of the published specification. Nonces and the result are base64. */
export const exlapDigest = ({ user, password, nonce, cnonce }) => {
  const hash = (first, second) => md5(new Uint8Array(toBytes(`${first}:${second}`)));
  const hex = (bytes) => toText(bytes, "hex");
  const nonces = [nonce, cnonce].map((text) => hex(toBytes(text, "base64")));
  return toText(hash(hex(hash(user, password)), hex(hash(...nonces))), "base64");
};
