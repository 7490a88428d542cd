import { readFileSync } from "node:fs";
import { createCockpit } from "../../core/cockpit/cockpit.js";
import { createLapTimer, createResults } from "../../core/timing/lapTimer.js";
import { recordingFixes, recordingJson, recordingPath } from "./recordings.js";

/** Runs fixes through the engine and a cockpit, looking ten times a second as the app does. */
export const driveCockpit = ({ track, fixes, reference, recordMs }, choices) => {
  const timer = createLapTimer({ track, reference });
  const { add, results } = createResults(track);
  const cockpit = createCockpit(
    { ...timer, track: () => results.track, recordMs: () => recordMs },
    choices,
  );
  const [calls, views] = [[], []];
  let tMs = fixes[0].tMs;
  for (const fix of fixes) {
    for (; tMs < fix.tMs; tMs += 100) {
      const call = cockpit.advance(tMs, timer.frameAt(tMs));
      if (call) calls.push(call);
      views.push(cockpit.view());
    }
    for (const event of timer.addFix(fix)) [add, cockpit.addEvent].forEach((hear) => hear(event));
  }
  return {
    ...results,
    calls,
    views,
    spoken: calls.filter(({ text }) => text),
    flashes: [...new Set(views.map(({ flash }) => flash))].filter(Boolean),
    viewAt: (atMs) => views[Math.round((atMs - fixes[0].tMs) / 100)],
  };
};

/** The recordings with a pressure sensor in the brake line, and its column beside the latitude's. */
export const BRAKE_LOGS = {
  "ridge-car-racecapture": { file: "original.log", pressure: 6, lat: 17 },
  "imola-moto-aim": { file: "original.csv", pressure: 7, lat: 44 },
};
/** Of the log's highest pressure. */
const BRAKING_SHARE = 0.1;

/** The times of the fixes at which the brakes were on, read with none of the product's code. */
const brakingTimes = (name, fixes) => {
  const { file, pressure, lat } = BRAKE_LOGS[name];
  const pressures = [];
  for (const line of readFileSync(recordingPath(name, file), "latin1").split("\n")) {
    const cells = line.split(",");
    const isNextFix = Math.abs(cells[lat] - fixes[pressures.length]?.lat) < 1e-7;
    if (isNextFix) pressures.push(Number(cells[pressure]));
  }
  if (pressures.length !== fixes.length) throw new Error(`${name}: its rows and fixes differ`);
  const least = BRAKING_SHARE * Math.max(...pressures);
  return fixes.filter((_, i) => pressures[i] > least).map(({ tMs }) => tMs);
};

export const thinned = (fixes) =>
  fixes.filter(({ tMs }, i) => Math.floor(tMs / 1000) !== Math.floor(fixes[i - 1]?.tMs / 1000));

export const callsDuring = (calls, timesMs) =>
  calls.filter(({ tMs, durationMs }) => timesMs.some((ms) => ms >= tMs && ms <= tMs + durationMs));

/** A drive of one of BRAKE_LOGS, with the spoken calls that were `overlapping` the brakes. */
export const driveWithBrakes = (name, select = (fixes) => fixes) => {
  const fixes = recordingFixes(name);
  const drive = driveCockpit({ track: recordingJson(name, "track.json"), fixes: select(fixes) });
  return { ...drive, overlapping: callsDuring(drive.spoken, brakingTimes(name, fixes)) };
};
