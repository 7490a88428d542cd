import { FIX_STREAM, toBlocks } from "../../core/logFormats/blocks.js";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { timeLaps } from "../../core/timing/lapTimer.js";
import { replaceLaps } from "../../src/services/logbook/laps.js";
import { insertBlocks } from "../../src/services/logbook/samples.js";
import { createSession } from "../../src/services/logbook/sessions.js";

/** Puts a generated drive into the logbook, timed and saved. `drive` is generateDrive's options. */
export const seedSession = async (db, drive, fields) => {
  const generated = generateDrive(drive);
  const { track, laps } = timeLaps(generated.fixes, generated.track);
  const startedAt = Date.UTC(2026, 5, 1, 9);
  const endedAt = startedAt + Math.round(generated.fixes.at(-1).tMs);
  const session = await createSession(db, { track, startedAt, endedAt, state: "saved", ...fields });
  await insertBlocks(db, session.id, toBlocks(FIX_STREAM, generated.fixes));
  await replaceLaps(db, session.id, laps);
  return { session, laps, fixes: generated.fixes };
};
