import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import { seededRandom } from "../../core/timing/generated/random.js";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { listLaps } from "../../src/services/logbook/laps.js";
import { readFixes } from "../../src/services/logbook/samples.js";
import { createSession, findUnfinishedSession } from "../../src/services/logbook/sessions.js";
import { openRecorder } from "../../src/services/recording/recorder.js";
import { openTestLogbook } from "../support/logbook.js";

const KILLS = Number(process.env.KILLS ?? 30);
const KILLS_PER_SESSION = 10;
const { track, fixes, truth } = generateDrive({
  seed: 3,
  lengthM: 700,
  vehicle: "kart",
  rateHz: 5,
  laps: 25,
});
const folder = mkdtempSync(join(tmpdir(), "laptimer-kill-"));
const driveFile = join(folder, "drive.json");

beforeAll(() => writeFileSync(driveFile, JSON.stringify(fixes)));
afterAll(() => rmSync(folder, { recursive: true }));

/** Kills a recording process once it has had `count` fixes. Gives the last one that it had. */
const recordAndKill = async (file, sessionId, count) => {
  const script = "tests/support/recordUntilKilled.js";
  const child = spawn(process.execPath, ["--no-opt", script, file, sessionId, driveFile], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  let printed = "";
  child.stdout.on("data", (chunk) => {
    printed += chunk;
    if (printed.split("\n").length > count) child.kill("SIGKILL");
  });
  const [, signal] = await once(child, "close");
  return { wasKilled: signal === "SIGKILL", lastMs: Number(printed.trim().split("\n").at(-1)) };
};

const inLogbook = async (file, work) => {
  const db = await openTestLogbook(file);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
};

const checkAfterKill = async (db, sessionId, lastMs) => {
  expect((await sql`select * from pragma_quick_check`.execute(db)).rows).toEqual([
    { quick_check: "ok" },
  ]);
  expect(await findUnfinishedSession(db)).toMatchObject({ id: sessionId });
  const stored = await readFixes(db, sessionId);
  expect(lastMs - (stored.at(-1)?.tMs ?? 0)).toBeLessThanOrEqual(1000);
  expect(stored.every(({ tMs }, i) => tMs === fixes[i].tMs)).toBe(true);
};

const checkLapsOnClosing = async (db) => {
  const session = await findUnfinishedSession(db);
  const recorder = await openRecorder({ db, session });
  await recorder.close(recorder.lastFix().tMs);
  const driven = truth.laps.filter(
    ({ startMs, timeMs }) => startMs + timeMs < recorder.lastFix().tMs,
  );
  const laps = await listLaps(db, session.id);
  expect(laps.map(({ number, valid }) => [number, valid])).toEqual(
    driven.map(({ number }) => [number, true]),
  );
  laps.forEach((lap, i) => expect(Math.abs(lap.timeMs - driven[i].timeMs)).toBeLessThan(50));
};

test(`${KILLS} kills of a real process lose at most 1 s each, and no lap`, async () => {
  const random = seededRandom(1);
  for (let kills = 0, round = 0; kills < KILLS; round++) {
    const file = join(folder, `${round}.sqlite`);
    const { id } = await inLogbook(file, (db) => createSession(db, { track, startedAt: 0 }));
    for (let i = 0; i < KILLS_PER_SESSION && kills < KILLS; i++) {
      const { wasKilled, lastMs } = await recordAndKill(file, id, random.between(1, 120));
      // On a busy machine the drive can end before the signal arrives.
      expect(wasKilled || lastMs === fixes.at(-1).tMs).toBe(true);
      if (!wasKilled) break;
      kills++;
      await inLogbook(file, (db) => checkAfterKill(db, id, lastMs));
    }
    await inLogbook(file, checkLapsOnClosing);
  }
}, 600_000);
