import { z } from "zod";
import { t } from "../text/i18n.js";

const MINUTE_MS = 60_000;
/** The first warning comes this long before the limit, but not in the first half of the stint. */
const SOON = { leastMs: 5 * MINUTE_MS, laps: 3 };
/** A lap may be this much slower than the last. With no lap yet, it is taken to be this long. */
const NEXT_LAP = { share: 1.1, unknownMs: 2 * MINUTE_MS };
/** A lap behind a safety car takes up to this many of the best. A longer one had a stoppage in it. */
const SLOWEST_LAP_SHARE = 2.5;
const STAGES = [null, "soon", "box", "over"];
/** Words that find no straight in this time are said wherever the car is. */
const WAIT_FOR_STRAIGHT_MS = 20_000;
const OVER_REPEAT_MS = 2 * MINUTE_MS;

/** The rules that are typed, each in its own unit. */
export const TIMED_RULES = {
  stintLimitMs: { unitMs: MINUTE_MS, least: 5, most: 600 },
  minStopMs: { unitMs: 1000, least: 10, most: 3600 },
};

const typedRule = ([name, { unitMs, least, most }]) => [
  name,
  z
    .string()
    .trim()
    .transform((typed) => (typed === "" ? null : Number(typed) * unitMs))
    .refine((ms) => ms === null || (ms >= least * unitMs && ms <= most * unitMs), {
      error: `endurance:rules.${name}.bad`,
    }),
];

/** An empty field is no rule. */
export const typedRulesSchema = z.object({
  ...Object.fromEntries(Object.entries(TIMED_RULES).map(typedRule)),
  stintsByDriver: z.boolean(),
});

const stageOf = (leftMs, limitMs, lapMs, lapElapsedMs) => {
  if (leftMs <= 0) return "over";
  // The pits lie by the line, so a car that passes them must have time for one whole lap more.
  if (leftMs < Math.max(0, lapMs - lapElapsedMs) + lapMs) return "box";
  return leftMs <= Math.min(limitMs / 2, Math.max(SOON.leastMs, SOON.laps * lapMs)) ? "soon" : null;
};

/**
 * Holds the stint and the stop against a race's `stintLimitMs` and `minStopMs`, and has the `planner`
 * speak. A rule is its own switch, so its calls are heard with the voice off too.
 */
export const createRaceRules = (planner, { stintLimitMs, minStopMs }) => {
  let [stage, saidAtMs, stintWasMs, lastLapMs] = [null, 0, 0, null];
  let wasWaiting = false;

  const callOf = (tone, key, values) => ({
    tone,
    text: t(`endurance:speech.${key}`, values),
    isVital: true,
  });

  const watchStint = (tMs, { stintMs, inPit, lapElapsedMs, bestLapMs }) => {
    if (stintMs === null || stintMs < stintWasMs) stage = null;
    stintWasMs = stintMs;
    if (!stintLimitMs || stintMs === null) return null;
    const leftMs = stintLimitMs - stintMs;
    const paceMs = bestLapMs ?? lastLapMs ?? NEXT_LAP.unknownMs;
    const lapMs = NEXT_LAP.share * Math.min(lastLapMs ?? paceMs, SLOWEST_LAP_SHARE * paceMs);
    const due = stageOf(leftMs, stintLimitMs, lapMs, lapElapsedMs);
    const isNews = STAGES.indexOf(due) > STAGES.indexOf(stage);
    if (!inPit && (isNews || (due === "over" && tMs - saidAtMs >= OVER_REPEAT_MS))) {
      [stage, saidAtMs] = [due, tMs];
      const call = callOf("level", stage, { count: Math.floor((leftMs + 1000) / MINUTE_MS) });
      planner.queue(call, tMs + WAIT_FOR_STRAIGHT_MS);
    }
    return leftMs;
  };

  const watchStop = ({ inPit, pitMs }) => {
    const leftMs = minStopMs && inPit && pitMs !== null ? Math.max(0, minStopMs - pitMs) : null;
    if (wasWaiting && leftMs === 0) planner.interrupt(callOf("rising", "served"));
    wasWaiting = leftMs > 0;
    return leftMs;
  };

  return {
    addLap: ({ tag, timeMs }) => {
      if (!tag) lastLapMs = timeMs;
      // A car that stayed out is judged afresh, and called again.
      if (stage === "box") stage = "soon";
    },
    /** Gives `{stintLeftMs, stintStage, stopLeftMs}`, each null where it does not apply. */
    follow: (tMs, frame) => ({
      stintLeftMs: watchStint(tMs, frame),
      stintStage: stage,
      stopLeftMs: watchStop(frame),
    }),
  };
};
