import { clamp, mix } from "../timing/numbers.js";
import { onOneLine, writeSessionNotes } from "./sessionNotes.js";

// A VBO row has no empty cell.
const [UNKNOWN, NO_READING] = [-1, "NaN"];
const FIX_HEADINGS = ["time", "latitude", "longitude", "velocity kmh", "heading", "accuracy"];
const FIRST_STEP_MS = 500;
const HOLD_MS = { least: 200, most: 15_000 };

const signed = (value) => `${value < 0 ? "-" : "+"}${Math.abs(value).toFixed(6).padStart(12, "0")}`;
const position = (lat, lon) => `${signed(lat * 60)} ${signed(-lon * 60)}`;
const timeOfDay = (epochMs) => new Date(epochMs).toISOString().slice(11, 23).replaceAll(":", "");

const gate = (kind, { aLat, aLon, bLat, bLon, name }, usualName) =>
  `${kind} ${position(aLat, aLon)} ${position(bLat, bLon)} ¬ ${onOneLine(name || usualName)}`;

const trackLines = ({ name, startLine, finishLine, sectorLines }) => [
  `Venue : ${onOneLine(name)}`,
  "",
  "[laptiming]",
  gate("Start", startLine, finishLine ? "Start" : "Start / Finish"),
  ...sectorLines.map((line, index) => gate("Split", line, `Split ${index + 1}`)),
  ...(finishLine ? [gate("Finish", finishLine, "Finish")] : []),
];

/** A channel's latest reading, which holds until the next one is overdue at its usual rate. */
const createHold = () => {
  let [value, readMs, stepMs, untilMs] = [null, null, null, -Infinity];
  return {
    set: (tMs, reading) => {
      if (readMs !== null) {
        const sinceMs = tMs - readMs;
        // A dropout says nothing of the rate.
        stepMs = stepMs ? mix(stepMs, Math.min(sinceMs, 4 * stepMs), 0.25) : sinceMs;
      }
      value = reading;
      readMs = tMs;
      untilMs = tMs + clamp(2 * (stepMs ?? FIRST_STEP_MS), HOLD_MS.least, HOLD_MS.most);
    },
    at: (tMs) => (tMs <= untilMs ? value : NO_READING),
  };
};

/** As `createCsvWriter`, for VBO. It has a line for each fix, and `lineOf` is null for other rows. */
export const createVboWriter = (session, channelNames) => {
  const { startedAt, track, firstFixMs = 0 } = session;
  const holds = new Map(channelNames.map((name) => [name, createHold()]));
  const labels = channelNames.map((name) => name.replace(/[\s[\]]+/g, "_"));
  const firstFix = new Date(startedAt + firstFixMs).toISOString();
  return {
    head: [
      `File created on ${firstFix.slice(0, 10).split("-").reverse().join("/")} @ ${firstFix.slice(11, 19)}`,
      ...["", "[header]", ...FIX_HEADINGS, ...labels],
      ...["", "[comments]", ...writeSessionNotes(session)],
      ...(track?.startLine ? trackLines(track) : []),
      ...["", "[column names]", ["time lat long velocity heading accuracy", ...labels].join(" ")],
      ...["", "[data]"],
    ],
    lineOf: ({ tMs, fix, channels }) => {
      for (const name in channels) holds.get(name).set(tMs, channels[name]);
      if (!fix) return null;
      const cells = [
        timeOfDay(startedAt + tMs),
        position(fix.lat, fix.lon),
        fix.speedKph ?? UNKNOWN,
        fix.heading ?? UNKNOWN,
        fix.accuracyM ?? UNKNOWN,
      ];
      holds.forEach((hold) => cells.push(hold.at(tMs)));
      return cells.join(" ");
    },
  };
};
