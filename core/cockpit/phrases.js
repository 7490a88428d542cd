import { describeChannel } from "../model/channels.js";
import { t } from "../text/i18n.js";

const TONE_MS = 280;
// Assumed from a speaking rate of 175 words a minute, which is about a phone's default.
const SYLLABLE_MS = 230;
const SYLLABLES_A_DIGIT = 1.5;

const countIn = (text, pattern) => text.match(pattern)?.length ?? 0;

/** How long a tone and the words after it take. A point is a word, and a comma is a pause. */
export const callDurationMs = (text = "") => {
  const syllables = countIn(text, /[aeiouy]+|[.,]/gi) + SYLLABLES_A_DIGIT * countIn(text, /\d/g);
  return Math.round(TONE_MS + SYLLABLE_MS * syllables);
};

const say = (key, values) => t(`recording:speech.${key}`, values);

/** Words start from the figure on the screen, so that the two cannot disagree. */
const asShownMs = (ms, decimals) => {
  const stepMs = 10 ** (3 - decimals);
  return Math.round(Math.abs(ms) / stepMs) * stepMs;
};

/** "minus two tenths" or "plus 1.3". */
export const differencePhrase = ({ differenceMs, decimals = 2 }) => {
  const count = Math.max(1, Math.round(asShownMs(differenceMs, decimals) / 100));
  const amount =
    count < 10 ? say("tenths", { count, word: say(`digits.${count}`) }) : (count / 10).toFixed(1);
  return say(differenceMs < 0 ? "minus" : "plus", { amount });
};

/** A lap time as a pit wall reads it out, up to its tenths: "55.6", "1, 23.4" or "1, oh 5.0". */
export const lapPhrase = ({ timeMs, decimals = 2, best, context }) => {
  const tenths = Math.floor(asShownMs(timeMs, decimals) / 100);
  const minutes = Math.floor(tenths / 600);
  const seconds = ((tenths % 600) / 10).toFixed(1);
  const form = tenths % 600 < 100 ? "earlyInMinute" : "overMinute";
  const time = minutes === 0 ? seconds : say(form, { minutes, seconds });
  return best ? say(`best.${best}`, { time, context }) : time;
};

const speedPhrase = ({ speed, gain }) =>
  say(gain === 0 ? "sameSpeed" : gain > 0 ? "faster" : "slower", { speed, gain: Math.abs(gain) });

/** "minus two tenths, 84, 3 faster". An even time is left to the tone. */
export const practicePhrase = (flash) =>
  [!flash.even && differencePhrase(flash), flash.slowest && speedPhrase(flash.slowest)]
    .filter(Boolean)
    .join(", ");

export const alarmPhrase = ({ channel, value }) =>
  say("alarm", {
    alarm: t(`recording:alarms.raised.${channel}`),
    value: value.toFixed(describeChannel(channel).decimals),
  });
