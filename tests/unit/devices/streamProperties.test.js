import fc from "fast-check";
import { createElmFramer, parseElmReply } from "../../../core/devices/protocols/elm327.js";
import { createExlapFramer } from "../../../core/devices/protocols/exlap.js";
import { createGnssParser } from "../../../core/devices/protocols/gnssStream.js";
import { createHsfzFramer } from "../../../core/devices/protocols/hsfz.js";
import { createResponseParser } from "../../../core/devices/protocols/httpResponse.js";
import { createRaceCaptureParser } from "../../../core/devices/protocols/raceCapture.js";
import { createRaceChronoParser } from "../../../core/devices/protocols/raceChrono.js";
import * as examples from "./examples.js";

const RUNS = { seed: 4, numRuns: 60 };
const ignore = () => {};
const gnss = (onSample) => createGnssParser({ onSample });

// `good` is a valid stream, `limit` the most that may be held, and `pause` what a device sends
// before a frame that follows damage can be told from it.
const STREAMS = {
  NMEA: {
    create: gnss,
    good: examples.crlf(examples.NMEA_MIDNIGHT),
    limit: 512,
    pause: Buffer.alloc(512),
  },
  RaceBox: {
    create: gnss,
    good: Buffer.concat([examples.RACEBOX_FROM_MAKER, examples.RACEBOX_MOVING]),
    limit: 512,
    pause: Buffer.alloc(512),
  },
  "NAV-PVT": { create: gnss, good: examples.NAV_PVT_FRAME, limit: 512, pause: Buffer.alloc(512) },
  ELM327: {
    create: (found) => createElmFramer((text) => found(parseElmReply(text, "010C")), ignore),
    good: Buffer.from("7E804410C145F\r\r>NO DATA\r\r>7E803410D0A\r\r>"),
    limit: 4096,
    pause: Buffer.from(">"),
  },
  HSFZ: {
    create: (found) => createHsfzFramer((...frame) => found(frame), ignore),
    good: examples.HSFZ_ENGINE_SPEED,
    limit: 261,
    pause: Buffer.alloc(261, 0xee),
  },
  EXLAP: {
    create: (found) => createExlapFramer(found, ignore),
    good: Buffer.from(examples.EXLAP_STREAM),
    limit: 4097,
    pause: Buffer.alloc(0),
  },
  RaceCapture: {
    create: (onSample) =>
      createRaceCaptureParser({ onSample, onStaleList: ignore, onBadFrame: ignore }),
    good: examples.crlf(examples.RACECAPTURE_LINES),
    limit: 32 * 1024,
    pause: Buffer.from("\n"),
  },
};

const sizes = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1 });

const pushInPieces = (parser, bytes, pieceSizes, afterEach = ignore) => {
  for (let at = 0, turn = 0; at < bytes.length; turn++) {
    parser.push(bytes.subarray(at, (at += pieceSizes[turn % pieceSizes.length])));
    afterEach();
  }
};

describe.each(Object.entries(STREAMS))("%s", (_name, { create, good, limit, pause }) => {
  const read = (bytes, pieceSizes = [Infinity]) => {
    const found = [];
    pushInPieces(
      create((item) => found.push(item)),
      bytes,
      pieceSizes,
    );
    return found;
  };
  // Noise alone seldom gets past a frame's first bytes, so it is mixed with scraps of good frames.
  const scrap = fc
    .tuple(fc.nat(good.length), fc.nat(40))
    .map(([at, length]) => good.subarray(at, at + length));
  const junk = fc
    .array(fc.oneof(fc.uint8Array({ maxLength: 200 }), scrap))
    .map((parts) => Buffer.concat(parts));

  test("gives the same samples wherever the bytes are split or joined", () => {
    expect(read(good).length).toBeGreaterThan(0);
    fc.assert(
      fc.property(junk, sizes, (noise, pieceSizes) => {
        const bytes = Buffer.concat([good, noise, good]);
        expect(read(bytes, pieceSizes)).toEqual(read(bytes));
      }),
      RUNS,
    );
  });

  test("reads the good frames that follow random bytes", () => {
    const expected = read(good);
    fc.assert(
      fc.property(junk, sizes, (noise, pieceSizes) => {
        const found = read(Buffer.concat([noise, pause, good]), pieceSizes);
        expect(found.slice(-expected.length)).toEqual(expected);
      }),
      RUNS,
    );
  });

  test("holds no more than its limit of a frame that never ends", () => {
    for (const startBytes of [1, 4, 12]) {
      const parser = create(ignore);
      let most = 0;
      const endless = Buffer.concat([good.subarray(0, startBytes), Buffer.alloc(100_000, "A")]);
      pushInPieces(parser, endless, [244], () => (most = Math.max(most, parser.heldBytes())));
      expect(most).toBeLessThanOrEqual(limit);
    }
  });
});

test("RaceChrono messages of random bytes give no position off the Earth", () => {
  const onSample = ({ fix }) => expect(Math.abs(fix?.lat ?? 0)).toBeLessThanOrEqual(90);
  const parser = createRaceChronoParser({ onSample, onStaleHour: ignore, onBadFrame: ignore });
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 30, size: "max" }), (bytes) => {
      parser.readTime(bytes);
      parser.readMain(bytes);
    }),
    { ...RUNS, numRuns: 500 },
  );
});

describe("HTTP", () => {
  const read = (reply, pieceSizes = [Infinity]) => {
    const result = { body: "" };
    const parser = createResponseParser({
      onHead: ({ status }) => (result.status = status),
      onBody: (bytes) => (result.body += Buffer.from(bytes)),
      onEnd: (error) => (result.error = error?.message ?? null),
    });
    pushInPieces(parser, Buffer.from(reply), pieceSizes);
    parser.closed();
    return result;
  };

  test.each([
    "HTTP/1.1 200 OK\r\ncontent-LENGTH: 7\r\n\r\nab\r\ncde",
    "HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n4\r\nab\r\n\r\n3;x=1\r\ncde\r\n0\r\n\r\n",
    "HTTP/1.0 200 OK\r\n\r\nab\r\ncde",
  ])("reads %j at any split", (reply) => {
    const check = (pieceSizes) =>
      void expect(read(reply, pieceSizes)).toEqual({ status: 200, body: "ab\r\ncde", error: null });
    fc.assert(fc.property(sizes, check), RUNS);
  });

  test.each([
    ["HTTP/1.1 200 OK\r\nContent-Length: 9\r\n\r\nab", /cut short/],
    ["HTTP/1.1 200 OK\r\nContent-Length: many\r\n\r\nab", /bad length/],
    ["$GPRMC,\r\n", /not HTTP/],
    ["A".repeat(5000), /too long/],
  ])("refuses a broken reply (%#)", (reply, error) => expect(read(reply).error).toMatch(error));
});
