// Resumes the session in a logbook file and records a drive into it as fast as it can, printing
// each fix's time before the recorder gets it. Arguments: the logbook, the session, the drive.
import { readFileSync, writeSync } from "node:fs";
import { setImmediate } from "node:timers/promises";
import { DurableSqliteDialect } from "../../server/database/sqliteDialect.js";
import { createLogbook } from "../../src/services/logbook/createLogbook.js";
import { getSession } from "../../src/services/logbook/sessions.js";
import { openRecorder } from "../../src/services/recording/recorder.js";

const [file, sessionId, driveFile] = process.argv.slice(2);
const db = createLogbook(new DurableSqliteDialect(file));
const fixes = JSON.parse(readFileSync(driveFile, "utf8"));
const session = await getSession(db, sessionId);
const recorder = await openRecorder({ db, session });

for (const fix of fixes.filter(({ tMs }) => tMs > (recorder.lastFix()?.tMs ?? -1))) {
  writeSync(1, `${fix.tMs}\n`);
  recorder.addFix(fix);
  recorder.saveIfDue(fix.tMs);
  await setImmediate();
}
