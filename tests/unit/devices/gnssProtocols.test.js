import { readFileSync } from "node:fs";
import { createGnssParser } from "../../../core/devices/protocols/gnssStream.js";
import { createRaceChronoParser } from "../../../core/devices/protocols/raceChrono.js";
import { NAV_PVT, RACEBOX_DATA } from "../../../core/devices/protocols/ubx.js";
import { encodeNmeaFix, encodeUbxFix } from "../../../core/devices/simulators/gnssSimulators.js";
import { timeLaps } from "../../../core/timing/lapTimer.js";
import { hex, STRAIGHT } from "../../support/devices.js";
import { recordingFixes, recordingJson, recordingPath } from "../../support/recordings.js";
import { sharedDataTest } from "../../support/sharedDataTest.js";
import * as examples from "./examples.js";
import { readGnssCapture } from "./readGnssCapture.js";

const { crlf } = examples;
const near = (value, digits = 6) => expect.closeTo(value, digits);

const parse = (bytes, options) => {
  const samples = [];
  const parser = createGnssParser({ onSample: (sample) => samples.push(sample), ...options });
  parser.push(bytes);
  parser.flush();
  return samples;
};

const capture = (startMs, encode, count = 50) =>
  STRAIGHT.slice(0, count).map((fix) => encode({ ...fix, tMs: startMs + fix.tMs }));

describe("NMEA", () => {
  test("the sentences of one time make one fix", () => {
    expect(parse(crlf(examples.NMEA_MOVING))).toMatchObject([
      {
        utcMs: Date.UTC(2009, 11, 9, 14, 33, 6, 500),
        fix: {
          lat: near(55.7804972),
          lon: near(23.5786872),
          speedKph: near(56.16, 2),
          heading: 221.16,
        },
      },
    ]);
  });

  test("an empty course is unknown, and a final V is not the fix's status", () => {
    const [{ fix }] = parse(
      crlf(["$GNRMC,223745.00,A,3806.62964,N,12237.61382,W,0.040,,110720,,,D,V*0E"]),
    );
    expect(fix).toMatchObject({ lat: near(38.110494), lon: near(-122.626897), heading: null });
  });

  test("a receiver with no RMC is read from GGA and VTG", () => {
    const [, vtg, gga] = examples.NMEA_MOVING;
    expect(parse(crlf([gga, vtg]))).toMatchObject([
      { fix: { speedKph: 56.191 }, channels: { altitudeM: 128.9 }, info: { satellites: 9 } },
    ]);
  });

  test.each([
    "$GNRMC,184046.00,V,,,,,,,030416,,,N*6C",
    "$GPGGA,001902.00,,,,,0,00,99.99,,,,,,*6C",
    "$GPRMC,151606.055,V,,,,,,,260705,,*2C",
    "$GPRMC,235946.005,V,8960.000000,N,00000.000000,E,0.000,0.00,050180,,,N*47",
  ])("%s has no position and no date", (line) => {
    expect(parse(crlf([line]))).toMatchObject([
      { fix: null, utcMs: null, info: { fixType: "none" } },
    ]);
  });

  test("time runs on over midnight", () => {
    const { fixes, startedAt } = readGnssCapture(crlf(examples.NMEA_MIDNIGHT));
    expect(fixes.map(({ tMs }) => tMs)).toEqual([0, 100]);
    expect(startedAt).toBe(Date.UTC(2024, 11, 31, 23, 59, 59, 900));
  });

  test("a log that goes on next morning keeps its order, and week rollover adds nothing", () => {
    const start = Date.UTC(2024, 4, 4, 16);
    const [day, hour] = [86_400_000, 3_600_000];
    const times = [0, day - 6 * hour, day - 6 * hour + 1000 - 1024 * 7 * day];
    const log = Buffer.concat(
      times.map((ms) => encodeNmeaFix({ ...STRAIGHT[0], tMs: start + ms })),
    );
    expect(readGnssCapture(log).fixes.map(({ tMs }) => tMs)).toEqual([
      0,
      18 * hour,
      18 * hour + 1000,
    ]);
  });

  test.each(["\r\n\r\n\0", "\n", "\r", "\r\r\n", ""])("the line end %j is accepted", (end) => {
    const { fixes, badFrames } = readGnssCapture(Buffer.from(examples.NMEA_MIDNIGHT.join(end)));
    expect([fixes.length, badFrames]).toEqual([2, 0]);
  });

  test("a bad checksum and a cut sentence are counted, and cost nothing else", () => {
    const [first, ...rest] = examples.NMEA_MIDNIGHT;
    const read = readGnssCapture(
      crlf([first.replace("87.4", "88.4"), first.slice(0, 30) + rest[1]]),
    );
    expect([read.fixes.length, read.badFrames]).toEqual([1, 2]);
  });

  sharedDataTest("a raw capture with broken sentences gives the laps of its fixes", () => {
    const name = "orlando-kart-nmea-raw";
    const lapsOf = (fixes) => timeLaps(fixes, recordingJson(name, "track.json")).laps;
    const expected = lapsOf(recordingFixes(name));
    const { fixes } = readGnssCapture(readFileSync(recordingPath(name, "original.nmea")));
    expect(expected.length).toBeGreaterThan(1);
    expect(lapsOf(fixes)).toMatchObject(
      expected.map(({ timeMs, valid }) => ({ valid, timeMs: near(timeMs, -0.7) })),
    );
  });
});

describe("UBX and RaceBox", () => {
  test("NAV-PVT from a real receiver", () => {
    expect(parse(examples.NAV_PVT_FRAME)).toMatchObject([
      {
        utcMs: Date.UTC(2021, 10, 12, 16, 52, 46),
        fix: {
          lat: 53.4506957,
          lon: -2.2402499,
          speedKph: near(0.288),
          heading: 75.65108,
          accuracyM: 4.816,
        },
        channels: { altitudeM: 37.488 },
        info: { fixType: "3d", satellites: 20 },
      },
    ]);
  });

  test("the maker's RaceBox frame", () => {
    expect(parse(examples.RACEBOX_FROM_MAKER)).toMatchObject([
      {
        tMs: 118286240,
        utcMs: Date.UTC(2022, 0, 10, 8, 51, 8, 240),
        fix: { lat: 42.6719035, lon: 23.2887238, speedKph: near(0.126), accuracyM: 0.924 },
        channels: { lateralG: 0.113, verticalG: 0.974, rollRateDps: -2.09, yawRateDps: -0.04 },
        info: { satellites: 11, batteryPct: 89, charging: false },
      },
    ]);
  });

  test("a moving RaceBox west of Greenwich, with negative nanoseconds", () => {
    expect(parse(examples.RACEBOX_MOVING)).toMatchObject([
      {
        utcMs: Date.UTC(2024, 5, 15, 14, 30, 5),
        fix: { lat: 36.584512, lon: -121.753901, speedKph: near(162), heading: 270.5 },
        channels: { longitudinalG: -0.85, yawRateDps: -25 },
        info: { batteryPct: 80, charging: true },
      },
    ]);
  });

  test("other frames are skipped, and a damaged one is counted", () => {
    const status = hex("B5 62 FF 22 0C 00 00 22 01 00 65 06 01 00 00 00 03 00 BF 74");
    const damaged = Buffer.from(examples.RACEBOX_MOVING).fill(0, 30, 31);
    const read = readGnssCapture(Buffer.concat([status, damaged, examples.RACEBOX_FROM_MAKER]));
    expect([read.fixes.length, read.badFrames]).toEqual([1, 1]);
  });

  test.each([NAV_PVT, RACEBOX_DATA])(
    "time runs on over the end of the GPS week (%i)",
    (message) => {
      const frames = capture(Date.UTC(2026, 5, 13, 23, 59, 41), (fix) =>
        encodeUbxFix(message, fix),
      );
      const { fixes } = readGnssCapture(Buffer.concat(frames));
      expect(fixes.map(({ tMs }) => tMs)).toEqual(STRAIGHT.slice(0, 50).map(({ tMs }) => tMs));
    },
  );

  test("a receiver that sends both formats is read in one", () => {
    const both = (fix) => Buffer.concat([encodeUbxFix(NAV_PVT, fix), encodeNmeaFix(fix)]);
    expect(parse(Buffer.concat(capture(Date.UTC(2026, 0, 1), both)))).toHaveLength(50);
  });
});

describe("RaceChrono DIY", () => {
  const MAIN = "AD C5 C8 4E 15 CE 5A 80 B7 6D D4 3E 1C CA 3F 48 69 AA 08 FF";
  const start = () => {
    const [samples, onStaleHour] = [[], jest.fn()];
    const parser = createRaceChronoParser({ onSample: (one) => samples.push(one), onStaleHour });
    parser.readTime(hex("A3 54 E6"));
    return { parser, samples, onStaleHour };
  };

  test("a fix is read once, however often it is repeated", () => {
    const { parser, samples } = start();
    parser.readMain(hex(MAIN));
    parser.readMain(hex(MAIN));
    const tMs = Date.UTC(2024, 5, 15, 14, 30, 5, 200);
    expect(samples).toMatchObject([
      {
        fix: { tMs, lat: 36.584512, lon: -121.753901, speedKph: near(162), heading: 270.5 },
        channels: { altitudeM: near(237) },
        info: { satellites: 14 },
      },
    ]);
  });

  test("coarse speed and altitude, and an invalid bearing", () => {
    const { parser, samples } = start();
    parser.readMain(hex(MAIN.replace("1C CA 3F 48 69 AA", "8D AC 8D 48 FF FF")));
    expect(samples).toMatchObject([
      { fix: { speedKph: near(340), heading: null }, channels: { altitudeM: near(3000) } },
    ]);
  });

  test("the first fix of an hour waits for that hour", () => {
    const { parser, samples, onStaleHour } = start();
    parser.readMain(hex(MAIN.replace("AD C5 C8", "C0 00 32")));
    expect([samples.length, onStaleHour.mock.calls.length]).toEqual([0, 1]);
    parser.readTime(hex("C3 54 E7"));
    expect(samples[0].fix.tMs).toBe(Date.UTC(2024, 5, 15, 15, 0, 0, 100));
  });
});
