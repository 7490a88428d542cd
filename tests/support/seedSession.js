import { FIXES, toBlocks } from "../../src/services/logbook/blocks.js";
import { replaceLaps } from "../../src/services/logbook/laps.js";
import { insertBlocks } from "../../src/services/logbook/samples.js";
import { createSession } from "../../src/services/logbook/sessions.js";
import { generateDrive } from "../../src/services/timing/generatedDrive.js";
import { timeLaps } from "../../src/services/timing/lapTimer.js";

/** Puts a generated drive into the logbook, timed and saved. `drive` is generateDrive's options. */
export const seedSession = async (db, drive, fields) => {
  const generated = generateDrive(drive);
  const { track, laps } = timeLaps(generated.fixes, generated.track);
  const startedAt = Date.UTC(2026, 5, 1, 9);
  const endedAt = startedAt + Math.round(generated.fixes.at(-1).tMs);
  const session = await createSession(db, { track, startedAt, endedAt, state: "saved", ...fields });
  await insertBlocks(db, session.id, toBlocks(FIXES, generated.fixes));
  await replaceLaps(db, session.id, laps);
  return { session, laps, fixes: generated.fixes };
};
