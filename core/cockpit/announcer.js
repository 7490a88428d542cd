import { alarmPhrase, differencePhrase, lapPhrase, practicePhrase } from "./phrases.js";

/** How long a lap time, or the practised corner's figures, may wait for a straight. */
const WORTH_SAYING_MS = 30_000;
const ALARM_REPEAT_MS = 20_000;
/** While the delta is in doubt, only a difference of this many standard errors gets words. */
const SURE_ERRORS = 2;

const toneOf = ({ differenceMs, even }) => {
  if (even || !differenceMs) return "level";
  return differenceMs < 0 ? "rising" : "falling";
};

/** Chooses what is worth saying, by the driver's `options`. The planner chooses when. */
export const createAnnouncer = (planner, { voice, voiceCalls, leastSpokenMs }) => {
  const alarmSaidAtMs = new Map();

  const toneNowWordsOnStraight = (flash, text) => {
    const tone = toneOf(flash);
    planner.offer({ tone });
    if (text) planner.queue({ tone, text }, flash.tMs + WORTH_SAYING_MS);
  };

  return {
    /** `doubtMs` is the delta's error while it is in doubt, and otherwise 0. */
    corner: (flash, doubtMs) => {
      // In doubt, even means that the timer cannot tell, which is not worth a tone.
      if (!voice || voiceCalls === "laps" || (doubtMs > 0 && flash.even)) return;
      const leastMs = Math.max(leastSpokenMs, SURE_ERRORS * doubtMs);
      const hasWords = !flash.even && Math.abs(flash.differenceMs) >= leastMs;
      planner.offer({ tone: toneOf(flash), text: hasWords ? differencePhrase(flash) : undefined });
    },
    practice: (flash) => voice && toneNowWordsOnStraight(flash, practicePhrase(flash)),
    lap: (flash) => voice && flash.valid && toneNowWordsOnStraight(flash, lapPhrase(flash)),

    /** Spoken with the voice off too: an alarm has its own switch. */
    alarm: (alarm, tMs) => {
      const saidAtMs = alarmSaidAtMs.get(alarm.channel) ?? -Infinity;
      if (alarm.isStale || tMs - saidAtMs < ALARM_REPEAT_MS) return;
      alarmSaidAtMs.set(alarm.channel, tMs);
      planner.interrupt({ tone: "alarm", text: alarmPhrase(alarm), isVital: true });
    },
  };
};
