import { cornerTimesOf } from "../../model/lap.js";
import { t } from "../../text/i18n.js";
import { compareLaps, cornersOnAxis } from "../comparison.js";
import { valueAt } from "../series.js";
import { cornerFigures } from "./figures.js";
import { receiverErrorOf } from "./receiverError.js";

const PEDAL_CHANNELS = [
  ["brakeBar", "brakePct"],
  ["pedalPct", "throttlePct"],
];
// A mean over these offsets keeps one noisy reading from being the peak or the minimum.
const SMOOTHING_MS = [-120, -80, -40, 0, 40, 80, 120];
// How much is shown before braking and after the exit line.
const LEAD_MS = { in: 2500, out: 1000 };

/** A trace with its speed smoothed and brought forward by `lagMs`. */
const runOf = (trace, receiver, lagMs) => {
  const { tMs, recordedColumn } = trace;
  const recorded = recordedColumn("speedKph");
  const offsets = SMOOTHING_MS.map((ms) => Math.round((ms + lagMs) / tMs[1]));
  const speedKph = recorded.values.map((own, step) => {
    let sum = 0;
    for (const offset of offsets) sum += recorded.values[step + offset] ?? own;
    return sum / offsets.length;
  });
  return {
    ...trace,
    receiver,
    speedKph,
    recordedColumn: (name) =>
      name === "speedKph" ? { ...recorded, values: speedKph } : recordedColumn(name),
  };
};

/** For each pedal, the channel that most of the runs logged. */
const pedalsIn = (runs) =>
  PEDAL_CHANNELS.flatMap((names) => {
    const logs = (name) => (run) => run.channelNames.includes(name);
    return (
      names.find((name) => runs.every(logs(name))) ??
      names.find((name) => runs.some(logs(name))) ??
      []
    );
  });

/**
 * One corner of two recorded laps, cut at the lines of `own`. `runs`, `timesMs` and `figures` hold
 * its own first. Throws an Error that says why if they cannot be compared.
 */
export const cornerCloseUp = (own, rival, corner) => {
  const recorded = [own, rival];
  const { traces, corners, leftOut } = compareLaps(recorded, own);
  if (leftOut.length > 0) throw new Error(leftOut[0].reason);
  const stretch = corners.find((each) => each.corner === corner);
  if (!stretch) throw new Error(t("analysis:errors.missesCorner"));

  const receivers = recorded.map(({ fixes }) => receiverErrorOf(fixes));
  const isOneSession = own.session.id === rival.session.id;
  // One receiver is as late on both laps. Between two, lateness would pass for later braking.
  const isOneReceiver = isOneSession && receivers[0].isDedicated === receivers[1].isDedicated;
  const runs = receivers.map((receiver, index) =>
    runOf(traces[index], receiver, isOneReceiver ? 0 : receiver.lagMs),
  );
  const figures = cornerFigures(runs, stretch);

  const lapMsAt = (run, metres) => valueAt(run.distM, run.tMs, metres);
  const timeOf = (run) =>
    (isOneSession && cornerTimesOf(run.lap)[corner]) ||
    lapMsAt(run, stretch.toM) - lapMsAt(run, stretch.fromM);
  const shifted = (metres, byMs) =>
    valueAt(runs[0].tMs, runs[0].distM, lapMsAt(runs[0], metres) + byMs);
  return {
    runs,
    figures,
    corners: cornersOnAxis({ traces, corners }, "distance"),
    timesMs: runs.map(timeOf),
    exitM: stretch.toM,
    fromM: shifted(figures?.[0].entry.atM ?? stretch.fromM, -LEAD_MS.in),
    toM: shifted(stretch.toM, LEAD_MS.out),
    channelIds: ["speedKph", ...pedalsIn(runs)],
  };
};
