import { randomUUID } from "node:crypto";
import { GAUGES } from "../../core/api/exportRequest.js";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { timeLaps } from "../../core/timing/lapTimer.js";
import { listLaps, replaceLaps } from "../../src/services/logbook/laps.js";
import { createSampleWriter } from "../../src/services/logbook/sampleWriter.js";
import { createSession } from "../../src/services/logbook/sessions.js";
import { takesOf } from "../../src/services/video/clipTimeline.js";
import { planExport } from "../../src/services/video/exportPlan.js";
import { buildOverlay } from "../../src/services/video/overlayData.js";
import { openTestLogbook } from "./logbook.js";

const driveOf = (lapTimesMs) =>
  generateDrive({
    seed: 7,
    laps: lapTimesMs.length,
    lapTimesMs,
    rateHz: 10,
    lengthM: lapTimesMs[0] / 45,
    vehicle: "kart",
    receiver: "perfect",
  });

/** A new logbook with one saved session of `drive`, which is `{track, fixes}`. */
export const openSessionOf = async (drive) => {
  const db = await openTestLogbook();
  const session = await createSession(db, {
    track: drive.track,
    startedAt: Date.UTC(2026, 5, 1),
    state: "saved",
  });
  const writer = createSampleWriter(db, session.id);
  drive.fixes.forEach((fix) => writer.addFix(fix));
  await writer.close();
  await replaceLaps(db, session.id, timeLaps(drive.fixes, drive.track).laps);
  return { db, session, drive, laps: await listLaps(db, session.id) };
};

export const openDrivenSession = (lapTimesMs) => openSessionOf(driveOf(lapTimesMs));

export const clipRow = (sessionId, fields) => ({
  id: randomUUID(),
  sessionId,
  takeId: "take",
  source: "phone",
  name: "clip.mp4",
  fileUri: "clip.mp4",
  sizeBytes: 1000,
  durationMs: 3_600_000,
  offsetMs: 0,
  cloudUrl: null,
  ...fields,
});

/** The plan and overlay for laps `first` to `last` (counted from 0) with every gauge. */
export const exportOf = async (
  { db, session, laps },
  first,
  last,
  { clips = [clipRow(session.id)], units = "metric" } = {},
) => {
  const plan = planExport({
    takes: takesOf(clips),
    laps,
    firstLap: laps[first],
    lastLap: laps[last],
  });
  return { ...plan, overlay: await buildOverlay(db, { session, plan, gauges: GAUGES, units }) };
};
