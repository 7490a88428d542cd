import { chooseCornerLaps } from "../../../core/analysis/corner/choice.js";
import { cornerCloseUp } from "../../../core/analysis/corner/closeUp.js";
import { stretchesOf } from "../../../core/analysis/corner/stretches.js";
import { differencesOf, verdictOf } from "../../../core/analysis/corner/verdict.js";
import { debrief } from "../../../core/analysis/debrief.js";
import { FIX_STREAM, toBlocks } from "../../../core/logFormats/blocks.js";
import { headingBetween, lineAcross } from "../../../core/utils/geo.js";
import {
  listRivals,
  openCorner,
  readCornerLines,
} from "../../../src/services/logbook/cornerLaps.js";
import { replaceLaps } from "../../../src/services/logbook/laps.js";
import { insertBlocks } from "../../../src/services/logbook/samples.js";
import { createSession, deleteSession } from "../../../src/services/logbook/sessions.js";
import { BEND, cornerDrive, recordedLaps } from "../../support/cornerDrive.js";
import { backwards } from "../../support/drives.js";
import { openTestLogbook } from "../../support/logbook.js";
import { recordingFixes, recordingJson } from "../../support/recordings.js";
import { sharedDataTest } from "../../support/sharedDataTest.js";

const SILENCE = /^No difference/;
const EXTERNAL = { receiver: "external", rateHz: 10 };
const PHONE = { receiver: "phone", rateHz: 1 };
// The car is still gaining speed when it brakes, so braking ends 30 m sooner and begins 24 m sooner.
const EARLY = { fromM: -30, toM: 0, kph: BEND.kph };
const SLOW = { fromM: 20, toM: 50, kph: BEND.kph - 9 };

const closeUpOf = (drive) => {
  const [rival, own] = recordedLaps(drive);
  return cornerCloseUp(own, rival, BEND.corner);
};

test.each([
  [/^You brake 2\d m earlier\.$/, EARLY],
  [/^You carry 9 km\/h less\.$/, SLOW],
  [/^You brake (9|1[0-4]) m earlier and carry 20 km\/h less\.$/, { fromM: 0, toM: 50, kph: 72.5 }],
  [/^You arrive \d\d km\/h slower and brake \d\d m later\.$/, { fromM: -400, toM: -1, kph: 165 }],
])("a known cause is named: %s", (sentence, cause) => {
  expect(verdictOf(closeUpOf(cornerDrive(cause, EXTERNAL)), "metric")).toMatch(sentence);
});

test("the better lap hears the opposite, in the driver's units", () => {
  const [own, rival] = recordedLaps(cornerDrive({ fromM: 0, toM: 50, kph: 76.4 }));
  expect(verdictOf(cornerCloseUp(own, rival, BEND.corner), "imperial")).toMatch(
    /^You brake 2\d ft later and carry 10 mph more\.$/,
  );
});

test.each([1, 2, 3])("a phone at 1 Hz finds a known cause, on drive %i", (driverSeed) => {
  const differencesFor = (cause) =>
    differencesOf(closeUpOf(cornerDrive(cause, { ...PHONE, driverSeed })).figures);
  const early = differencesFor({ ...EARLY, fromM: -60 });
  expect(early).toMatchObject({ braking: { isSure: true }, minimum: { isSure: false } });
  expect(Math.abs(early.braking.by + 48)).toBeLessThan(12);
  const slow = differencesFor({ fromM: 20, toM: 60, kph: BEND.kph - 15 });
  expect(slow).toMatchObject({ braking: { isSure: false }, minimum: { isSure: true } });
  expect(Math.abs(slow.minimum.by + 15)).toBeLessThan(3);
});

const withoutSpeed = (fix) => ({ ...fix, speedKph: null, heading: null });

test.each([
  ["an external receiver", EXTERNAL, (fix) => fix],
  ["a phone", PHONE, (fix) => fix],
  ["a noisy phone", { rateHz: 1, receiver: { driftM: 5, scatterM: 3, speedKph: 3 } }, (fix) => fix],
  ["a log with no speed", PHONE, withoutSpeed],
])("equal laps get no cause from the noise of %s", (_, receiver, logged) => {
  const drive = cornerDrive(undefined, { ...receiver, laps: 5 });
  const laps = recordedLaps({ ...drive, fixes: drive.fixes.map(logged) });
  const sentences = laps
    .slice(1)
    .flatMap((own, index) =>
      [0, 1, 2, 3].map((corner) => verdictOf(cornerCloseUp(own, laps[index], corner))),
    );
  expect(sentences).toHaveLength(16);
  expect(sentences.filter((sentence) => !SILENCE.test(sentence))).toEqual([]);
});

test("a teammate whose receiver reports speed late does not seem to brake later", () => {
  const drive = cornerDrive(undefined, EXTERNAL);
  const fixes = drive.fixes.map((fix, i) => ({
    ...fix,
    speedKph: drive.fixes[i - 5]?.speedKph ?? 0,
  }));
  const [theirs] = recordedLaps({ ...drive, fixes }, { id: "theirs", kind: "shared" });
  expect(verdictOf(cornerCloseUp(recordedLaps(drive)[1], theirs, BEND.corner))).toMatch(SILENCE);
});

test("one wild speed from a phone is not taken for the driver's", () => {
  const [rival, own] = recordedLaps(cornerDrive(undefined, { rateHz: 1 }));
  const apexMs = own.lap.startMs + stretchesOf(own.lap)[BEND.corner].toMs - 2000;
  own.fixes.find(({ tMs }) => tMs > apexMs).speedKph -= 14;
  expect(verdictOf(cornerCloseUp(own, rival, BEND.corner))).toMatch(SILENCE);
});

test("a corner in which GPS was lost gets no figures", () => {
  const [rival, own] = recordedLaps(cornerDrive(SLOW));
  const lostMs = own.lap.startMs + stretchesOf(own.lap)[BEND.corner].toMs - 4000;
  const fixes = own.fixes.filter(({ tMs }) => Math.abs(tMs - lostMs) > 2500);
  expect(verdictOf(cornerCloseUp({ ...own, fixes }, rival, BEND.corner))).toMatch(/^GPS was lost/);
});

test("pedals are shown where either lap logged them", () => {
  const [rival, own] = recordedLaps(cornerDrive());
  const series = { tMs: [own.lap.startMs], values: [1] };
  const channels = { brakePct: series, throttlePct: series, rpm: series };
  const { channelIds } = cornerCloseUp({ ...own, channels }, rival, BEND.corner);
  expect(channelIds).toEqual(["speedKph", "brakePct", "throttlePct"]);
});

test("stretches are placed on both sides of a missed line, and in a reversed lap's order", () => {
  const lap = { timeMs: 100, sectorMs: [10, null, null, 15, 5] };
  const spansOf = (each) => stretchesOf(each).map(Object.values);
  expect(spansOf(lap).join(" ")).toBe("0,0,10 3,80,95 4,95,100");
  expect(spansOf({ ...lap, reversed: true }).join(" ")).toBe("4,0,5 3,5,20 0,90,100");
});

test("a typical lap is set against the best valid one that went the same way", () => {
  const laps = [[900, { valid: false }], [950, { reversed: true }], [1000], [1100], [3000]].map(
    ([ms, more], id) => ({ id, valid: true, timeMs: 9000, sectorMs: [ms, 9000 - ms], ...more }),
  );
  expect(chooseCornerLaps(laps, 0)).toMatchObject({ lap: { id: 3 }, best: { id: 2 } });
  expect(chooseCornerLaps(laps, 0, 2).best.id).toBe(3);
  expect(chooseCornerLaps(laps, 0, 1).best).toBeUndefined();
});

describe("in the logbook", () => {
  let db;
  beforeEach(async () => {
    db = await openTestLogbook();
  });
  afterEach(() => db.destroy());

  const store = async (drive, kind) => {
    const recorded = recordedLaps(drive);
    const { track } = recorded[0].session;
    const session = await createSession(db, { kind, track, startedAt: 1, state: "saved" });
    await insertBlocks(db, session.id, toBlocks(FIX_STREAM, drive.fixes));
    await replaceLaps(
      db,
      session.id,
      recorded.map(({ lap }) => lap),
    );
    return session;
  };

  test("a teammate's best run through the corner is found at the viewer's lines", async () => {
    const own = await store(cornerDrive(SLOW), "live");
    // Their first lap loses time in the bend, and their line is on the back straight.
    const drive = cornerDrive({ ...SLOW, kph: 60 }, { laps: 4 });
    const [here, ahead] = drive.track.outline.slice(150);
    const track = { name: "Theirs", startLine: lineAcross(here, headingBetween(here, ahead)) };
    const theirs = await store({ ...drive, track }, "shared");
    await db
      .updateTable("laps")
      .set({ sectorMs: "[]" })
      .where("sessionId", "=", theirs.id)
      .execute();

    expect(await listRivals(db, own)).toMatchObject([{ id: theirs.id }]);
    const choice = { sessionId: own.id, corner: BEND.corner, rivalId: theirs.id };
    const { closeUp } = await openCorner(db, choice);
    expect(verdictOf(closeUp)).toBe("You carry 9 km/h less.");

    await deleteSession(db, theirs.id);
    const alone = await openCorner(db, choice);
    expect(alone.rival).toMatchObject({ session: { id: own.id }, lap: { number: 1 } });
    expect(Math.abs(closeUp.timesMs[1] - alone.closeUp.timesMs[1])).toBeLessThan(20);
    expect(await openCorner(db, { ...choice, sessionId: theirs.id })).toBeNull();
  });

  test("a teammate who went the other way is refused with the reason", async () => {
    const drive = cornerDrive();
    const own = await store(drive, "live");
    const theirs = await store({ ...drive, fixes: backwards(drive.fixes) }, "shared");
    const { fault } = await openCorner(db, { sessionId: own.id, corner: 1, rivalId: theirs.id });
    expect(fault).toBe("It was driven the other way round");
  });

  test("the debrief's map has a line for each corner, end to end", async () => {
    const lines = await readCornerLines(db, (await store(cornerDrive(), "live")).id);
    expect(lines.map(({ mark }) => mark)).toEqual(["1", "2", "3", "4", ""]);
    expect(lines[2].points[0]).toEqual(lines[1].points.at(-1));
  });
});

sharedDataTest("a real car's costly corners each get a cause", () => {
  const name = "sonoma-car-racecapture";
  const all = recordedLaps({
    fixes: recordingFixes(name),
    track: recordingJson(name, "track.json"),
  });
  const laps = all.map(({ lap }) => lap);
  const { costliest } = debrief(laps);
  expect(costliest).toHaveLength(3);
  for (const { sector } of costliest) {
    const { lap, best } = chooseCornerLaps(laps, sector);
    const closeUp = cornerCloseUp(all[lap.number - 1], all[best.number - 1], sector);
    expect(verdictOf(closeUp)).toMatch(/^You .*(earlier|less|slower)/);
    for (const { entry, minimum } of closeUp.figures)
      expect(minimum.value).toBeLessThan(entry.value);
  }
});
