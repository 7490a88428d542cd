import { CHANNELS } from "../../model/channels.js";
import { DeviceError } from "../deviceError.js";
import { toBytes, toText } from "../protocols/bytes.js";
import { channelFor } from "../protocols/channelNames.js";
import {
  createExlapFramer,
  descendants,
  element,
  encodeExlap,
  exlapDigest,
  readDatValue,
} from "../protocols/exlap.js";
import { createConversation } from "./byteStream.js";

const REPLY_MS = 3000;
const ALIVE_EVERY_MS = 2000;
const SAMPLE_MS = 50;

const findAll = (reply, name) => descendants(reply).filter((child) => child.name === name);
const isOk = (reply) => (reply.attributes.status ?? "ok") === "ok";

export const exlapAdapter = async (link) => {
  const conversation = createConversation(link);
  const unitsByUrl = new Map();
  const mappings = new Map();
  let lastId = 0;
  let needsSetUp = true;
  let changed = null;

  const readDat = (dat) => {
    const { url } = dat.attributes;
    const reading = unitsByUrl.has(url) && readDatValue(dat);
    if (!reading) return;
    const { member, value, unit = unitsByUrl.get(url).get(member) } = reading;
    if (!mappings.has(url) || mappings.get(url).unit !== unit) {
      mappings.set(url, { unit, ...channelFor(url, unit) });
    }
    const { name, convert } = mappings.get(url);
    (changed ??= {})[name] = convert(value);
  };

  const onEnvelope = (envelope) => {
    const { name, attributes, children } = envelope;
    const isAnswer = name === "Rsp" && attributes.id === String(lastId);
    if (name === "Dat") readDat(envelope);
    else if (isAnswer && attributes.status !== "processing") conversation.answer(envelope);
    // A new Init wipes the sign-in and every subscription.
    else if (children[0]?.name === "Init" && unitsByUrl.size > 0) needsSetUp = true;
    else if (children[0]?.name === "Bye") link.fail(new DeviceError("dropped"));
  };
  const framer = createExlapFramer(onEnvelope, () => link.count("badFrames"));
  const socket = await link.openTcp(link.record.address, framer.push);

  const tryRequest = (command) => {
    const request = element("Req", { id: ++lastId }, command);
    return conversation.ask(() => socket.write(encodeExlap(request)), REPLY_MS);
  };
  const request = async (name, attributes) => {
    const command = element(name, attributes);
    const reply = (await tryRequest(command)) ?? (await tryRequest(command));
    if (!reply) throw new DeviceError("noAnswer");
    return reply;
  };

  const signIn = async ({ user, password = "" }) => {
    const challenge = await request("Authenticate", { phase: "challenge" });
    const nonce = findAll(challenge, "Challenge")[0]?.attributes.nonce;
    if (!nonce) throw new DeviceError("signInRefused");
    const cnonce = toText(toBytes(link.transports.newId().replace(/-/g, ""), "hex"), "base64");
    const digest = exlapDigest({ user, password, nonce, cnonce });
    const reply = await request("Authenticate", { phase: "response", user, cnonce, digest });
    if (!isOk(reply)) throw new DeviceError("signInRefused");
  };

  const setUp = async () => {
    needsSetUp = false;
    mappings.clear();
    if (!isOk(await request("Protocol", { version: 1 }))) throw new DeviceError("wrongDevice");
    if (link.record.options.user) await signIn(link.record.options);
    const urls = findAll(await request("Dir", { urlPattern: "*" }), "Match")
      .map(({ attributes }) => String(attributes.url))
      .filter((url) => channelFor(url).name in CHANNELS);
    let subscriptions = 0;
    for (const url of urls) {
      const members = descendants(await request("Interface", { url }));
      unitsByUrl.set(
        url,
        new Map(members.map(({ attributes }) => [attributes.name, attributes.unit])),
      );
      if (isOk(await request("Subscribe", { url, ival: SAMPLE_MS }))) subscriptions++;
    }
    if (subscriptions === 0) throw new DeviceError("signInNeeded");
  };

  // Each object comes in its own envelope; they go out together as one sample.
  const emitChanged = () => {
    if (changed) link.emit({ channels: changed });
    changed = null;
  };

  await setUp();
  link.onClose(link.clock.every(SAMPLE_MS, emitChanged));
  link.run(async () => {
    for (;;) {
      await link.wait(ALIVE_EVERY_MS);
      if (needsSetUp) await setUp();
      // Values come only when they change, so a parked car is healthy as long as it answers.
      else if (await tryRequest(element("Alive"))) link.emit({});
    }
  });
};
