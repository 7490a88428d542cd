import { channelFor } from "../../../core/devices/protocols/channelNames.js";
import { parseElmReply } from "../../../core/devices/protocols/elm327.js";
import {
  createExlapFramer,
  element,
  encodeExlap,
  exlapDigest,
  readDatValue,
} from "../../../core/devices/protocols/exlap.js";
import { createHsfzFramer, encodeHsfz } from "../../../core/devices/protocols/hsfz.js";
import { decodePids, decodeSupportMap } from "../../../core/devices/protocols/obd.js";
import { createRaceCaptureParser } from "../../../core/devices/protocols/raceCapture.js";
import { parseWicanReply } from "../../../core/devices/protocols/wican.js";
import { hex } from "../../support/devices.js";
import * as examples from "./examples.js";

const near = (value) => expect.closeTo(value, 1);

describe("ELM327", () => {
  const channelsOf = (text) =>
    Object.fromEntries(
      [...parseElmReply(text, "010C").answers].map(([ecu, pairs]) => [ecu, decodePids(pairs)]),
    );
  const FOUR = { engineLoadPct: near(24.7), coolantC: 28, manifoldKpa: 33, rpm: 1518 };

  test.each([
    ["41 0C 1A F8", { "": { rpm: 1726 } }],
    ["010C\r\0SEARCHING...\r\n7E804410C145F\r\n\r\n", { "7E8": { rpm: 1303.75 } }],
    ["7E804410C0B64\r7E904410C0B68", { "7E8": { rpm: 729 }, "7E9": { rpm: 730 } }],
    ["18 DA F1 10 04 41 0C 1A F8 AA AA AA", { "18DAF110": { rpm: 1726 } }],
    ["BUS INIT: ...OK\r48 6B 10 41 0C 1A F8 22", { 10: { rpm: 1726 } }],
    ["00A\r0: 41 04 3F 05 44 0B\r1: 21 0C 17 B8 00 00 00", { "": FOUR }],
    [
      "7E8 10 0A 41 04 3F 05 44 0B\r7E9 03 41 0D 0A\r7E8 21 21 0C 17 B8 00 00 00",
      { "7E8": FOUR, "7E9": { wheelSpeedKph: 10 } },
    ],
    ["7E8037F0112", {}],
  ])("reads %j", (text, channels) => expect(channelsOf(text)).toEqual(channels));

  test.each([
    ["?", "unknown"],
    ["NO DATA", "noData"],
    ["SEARCHING...\rUNABLE TO CONNECT", "noCar"],
    ["CAN ERROR", "noCar"],
    ["BUS INIT: ...ERROR", "noCar"],
    ["7E8 04 41 0C 1A F8 <DATA ERROR", "corrupt"],
    ["7E8 10 0A 41 04 3F 05 44 0B", "corrupt"],
    ["LV RESET", "reset"],
    ["\r\rELM327 v1.5", "reset"],
  ])("%j is an error with no data", (text, error) => {
    expect(parseElmReply(text, "010C")).toMatchObject({ error, answers: new Map() });
  });

  test("a support map from a car with three ECUs", () => {
    const reply = "7EB06410098180001\r7E8064100983BA017\r7E906410098180011";
    expect(decodeSupportMap(parseElmReply(reply, "0100").answers.get("7E8"))).toEqual([
      ...hex("01 04 05 0B 0C 0D 0F 10 11 13 1C 1E 1F 20"),
    ]);
  });
});

test("WiCAN replies", () => {
  const reply = '{"0C-EngineRPM":6120.25,"0D-VehicleSpeed":162,"5C-EngineOilTemp":112,"Fan":"on"}';
  expect(parseWicanReply(reply)).toEqual({ rpm: 6120.25, wheelSpeedKph: 162, oilC: 112, Fan: 1 });
  expect(parseWicanReply('{"error":"No data available"}')).toEqual({});
  expect(parseWicanReply("<html>")).toBeNull();
});

test("HSFZ frames, out and in", () => {
  expect([...encodeHsfz(1, hex("F4 12 22 F3 00"))]).toEqual([...hex("000000050001 F41222F300")]);
  const frames = [];
  createHsfzFramer((type, body) => frames.push([type, body])).push(examples.HSFZ_ENGINE_SPEED);
  expect(frames.map(([type]) => type)).toEqual([2, 1]);
  expect(decodePids(frames[1][1].slice(3))).toEqual({ rpm: 6120 });
});

describe("EXLAP", () => {
  const parse = (text) => {
    const envelopes = [];
    createExlapFramer((envelope) => envelopes.push(envelope), jest.fn()).push(Buffer.from(text));
    return envelopes;
  };

  test("envelopes are split by depth", () => {
    const envelopes = parse(examples.EXLAP_STREAM);
    expect(envelopes.map(({ name }) => name)).toEqual(["Status", "Rsp", "Rsp", "Dat"]);
    expect(readDatValue(envelopes[3])).toEqual({ member: "VehicleSpeed", value: 100.34 });
  });

  test("a member with no data is not zero", () => {
    expect(
      readDatValue(parse('<Dat url="a"><Abs name="a" val="0" state="nodata"/></Dat>')[0]),
    ).toBeNull();
  });

  test.each([
    ["acceleratorPosition", '<Rel name="a" val="0.78"/>', { value: 78, unit: "%" }],
    ["currentGear", '<Enm name="currentGear" val="Gear3"/>', { value: 3 }],
    ["currentGear", '<Enm name="currentGear" val="NoGear"/>', { value: 0 }],
    ["currentGear", '<Enm name="currentGear" val="Reverse"/>', { value: -1 }],
    [
      "vehicleSpeed",
      '<Enm name="unit" val="mph"/><Abs name="speed" val="60"/>',
      { value: 60, unit: "mph" },
    ],
  ])("%s reads %s", (url, members, reading) => {
    expect(readDatValue(parse(`<Dat url="${url}">${members}</Dat>`)[0])).toMatchObject(reading);
  });

  test("the sign-in digest", () => {
    const nonces = { nonce: "AAECAwQFBgcICQoLDA0ODw==", cnonce: "EBESExQVFhcYGRobHB0eHw==" };
    expect(exlapDigest({ user: "demo", password: "demo-pass", ...nonces })).toBe(
      "SgrZj41Sk1J/QwiDCeuKlA==",
    );
  });

  test("a user's name stays text", () => {
    const request = element("Req", {}, element("Authenticate", { user: `ö"/><Bye a='&amp;` }));
    expect(parse(encodeExlap(request))).toEqual([request]);
  });

  test("an envelope nested too deep is dropped", () => {
    const deep = `<Dat>${"<Obj>".repeat(50)}${"</Obj>".repeat(50)}</Dat>`;
    expect(parse(`${deep}<Rsp/>`).map(({ name }) => name)).toEqual(["Rsp"]);
  });
});

describe("RaceCapture", () => {
  const parse = (lines) => {
    const [samples, onStaleList] = [[], jest.fn()];
    const onSample = (sample) => samples.push(sample);
    createRaceCaptureParser({ onSample, onStaleList }).push(examples.crlf(lines));
    return { samples, staleCount: onStaleList.mock.calls.length };
  };

  test("records are read by their masks, and converted to metric", () => {
    expect(parse(["RaceCapture console >", ...examples.RACECAPTURE_LINES]).samples).toMatchObject([
      { fix: null, channels: { verticalG: -1 }, info: { fixType: "none" } },
      {
        fix: { tMs: 601300, lat: 36.584512, lon: -121.753901, speedKph: near(162), heading: null },
        channels: { altitudeM: near(237) },
      },
      { tMs: 601320, fix: null, channels: { longitudinalG: -0.85, yawRateDps: -25 } },
    ]);
  });

  test("a second mask, and a mask over 2^31", () => {
    const list = examples.raceCaptureList(Array.from({ length: 34 }, (_, index) => `c${index}:`));
    const { samples } = parse([list, `{"s":{"t":1,"d":[7,8,${2 ** 31},2]}}`]);
    expect(samples[0].channels).toEqual({ c31: 7, c33: 8 });
  });

  test("a record that does not fit the list, or a tick that goes back, asks for a new list", () => {
    const [list, first, later] = examples.RACECAPTURE_LINES;
    expect(parse([list, '{"s":{"t":1,"d":[1,2,1]}}'])).toEqual({ samples: [], staleCount: 1 });
    expect(parse([list, later, first]).staleCount).toBe(1);
  });
});

test.each([
  ["Coolant", "F", 212, "coolantC", 100],
  ["Brake", "PSI", 145, "brakeBar", 10],
  ["Brake", "%", 40, "brakePct", 40],
  ["Speed", "MPH", 100, "speedKph", 160.9],
  ["OilTemp", "Volts", 3, "OilTemp_Volts", 3],
  ["1st shock", "constructor", 3, "channel_1st_shock_constructor", 3],
])("the channel %s in %s", (label, unit, value, name, converted) => {
  const channel = channelFor(label, unit);
  expect([channel.name, channel.convert(value)]).toEqual([name, near(converted)]);
});
