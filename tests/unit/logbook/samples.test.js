import fc from "fast-check";
import { sql } from "kysely";
import { decodeFixes, encodeFixes } from "../../../core/logFormats/blockCodec.js";
import {
  CHANNEL_STREAM,
  channelsOf,
  FIX_STREAM,
  toBlocks,
} from "../../../core/logFormats/blocks.js";
import {
  forEachFixBlock,
  readBlocks,
  readChannels,
  readFixes,
} from "../../../src/services/logbook/samples.js";
import { createSampleWriter } from "../../../src/services/logbook/sampleWriter.js";
import { createSession } from "../../../src/services/logbook/sessions.js";
import { openTestLogbook } from "../../support/logbook.js";
import { recordingFixes } from "../../support/recordings.js";
import { sharedDataTest } from "../../support/sharedDataTest.js";

const scaled = (min, max, scale) => fc.integer({ min, max }).map((whole) => whole / scale);
const anyFix = fc.record({
  tMs: fc.integer({ min: -1e6, max: 4e12 }),
  lat: scaled(-90e7, 90e7, 1e7),
  lon: scaled(-180e7, 180e7, 1e7),
  speedKph: fc.option(scaled(0, 50000, 100)),
  heading: fc.option(scaled(0, 3600, 10)),
  accuracyM: fc.option(scaled(0, 5000, 10)),
});

const fixAt = (i) => ({
  tMs: 40 * i,
  lat: (520_000_000 + 37 * i) / 1e7,
  lon: (-10_000_000 + ((i * i) % 9973)) / 1e7,
  speedKph: i % 200,
  heading: null,
  accuracyM: 1.5,
});

describe("the block codec", () => {
  test("gives back any fixes exactly", () => {
    const roundTrips = (fixes) => expect(decodeFixes(encodeFixes(fixes))).toEqual(fixes);
    fc.assert(fc.property(fc.array(anyFix, { maxLength: 80, size: "max" }), roundTrips), {
      seed: 1,
    });
  });

  test("keeps sparse channels apart, and drops values that are no number", () => {
    const rows = [
      { tMs: 0, channels: { rpm: 6100, "Öl °C": 98.125 } },
      { tMs: 20, channels: { latG: -1.234, rpm: NaN } },
      { tMs: 45, channels: { rpm: 0, latG: Infinity } },
    ];
    expect(channelsOf(toBlocks(CHANNEL_STREAM, rows))).toEqual({
      rpm: { tMs: [0, 45], values: [6100, 0] },
      "Öl °C": { tMs: [0], values: [98.125] },
      latG: { tMs: [20], values: [-1.234] },
    });
  });

  test("names a block that is cut short or comes from a newer version", () => {
    for (const count of [3, 400]) {
      const block = encodeFixes(Array.from({ length: count }, (_, i) => fixAt(i)));
      expect(() => decodeFixes(block.subarray(0, block.length - 9))).toThrow(/damaged/);
      expect(() => decodeFixes(Uint8Array.of(2, ...block.subarray(1)))).toThrow(/newer version/);
    }
  });

  for (const name of ["orlando-kart-dovex", "lignano-kart-racebox", "rustavi-car-dragy"]) {
    sharedDataTest(`stores a fix of ${name} in at most 6 bytes`, () => {
      const fixes = recordingFixes(name);
      const size = toBlocks(FIX_STREAM, fixes).reduce((sum, { bytes }) => sum + bytes.length, 0);
      expect(size / fixes.length).toBeLessThanOrEqual(6);
    });
  }
});

describe("the sample writer", () => {
  const start = async () => {
    const db = await openTestLogbook();
    const { id } = await createSession(db, { startedAt: 0 });
    return { db, id, writer: createSampleWriter(db, id) };
  };

  test("has every sample on disk after each flush, and leaves only compact blocks", async () => {
    const { db, id, writer } = await start();
    const fixes = [];
    for (const count of [1, 25, 470, 4, 0, 13, 1200, 7]) {
      for (let i = 0; i < count; i++) {
        fixes.push(fixAt(fixes.length));
        writer.addFix(fixes.at(-1));
      }
      writer.addChannels({ tMs: fixes.at(-1).tMs, channels: { rpm: count } });
      await writer.flush();
      expect(await readFixes(db, id)).toEqual(fixes);
    }
    await writer.close();

    const blocks = await readBlocks(db, id, { stream: FIX_STREAM });
    expect(blocks.map(({ count }) => count)).toEqual([500, 500, 500, 220]);
    expect(await readFixes(db, id, { fromMs: 19_960, toMs: 20_040 })).toEqual(
      fixes.slice(499, 502),
    );
    expect((await readChannels(db, id)).rpm.values).toEqual([1, 25, 470, 4, 0, 13, 1200, 7]);
    const visited = [];
    await forEachFixBlock(db, id, (block) => visited.push(...block));
    expect(visited).toEqual(fixes);
  });

  test("reports a full disk, and writes all that it held back once there is room", async () => {
    const { db, id, writer } = await start();
    const fixes = Array.from({ length: 20_000 }, (_, i) => fixAt(i));
    await sql`pragma max_page_count = 1`.execute(db);
    fixes.forEach((fix) => writer.addFix(fix));
    await expect(writer.flush()).rejects.toMatchObject({ code: "SQLITE_FULL" });

    await sql`pragma max_page_count = 100000`.execute(db);
    await writer.close();
    expect(await readFixes(db, id)).toEqual(fixes);
  });
});
