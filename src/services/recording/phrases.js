const amountPhrase = (t, ms) => {
  const tenths = Math.max(1, Math.round(ms / 100));
  if (tenths >= 10) return t("recording:speech.seconds", { seconds: (tenths / 10).toFixed(1) });
  const word = t(`recording:speech.digits.${tenths}`);
  return t("recording:speech.tenths", { count: tenths, word });
};

/** "minus two tenths", "plus 1.3" or "even". */
export const differencePhrase = (t, { differenceMs, even }) =>
  even
    ? t("recording:speech.even")
    : t(differenceMs < 0 ? "recording:speech.minus" : "recording:speech.plus", {
        amount: amountPhrase(t, Math.abs(differenceMs)),
      });

/** A lap time as a pit wall reads it out: "55.6", "1, 23.4" or "1, oh 5.0". */
export const lapPhrase = (t, { timeMs, isBest }) => {
  // Cut, not rounded, so that the call agrees with the digits on the screen.
  const tenths = Math.floor(timeMs / 100);
  const minutes = Math.floor(tenths / 600);
  const seconds = ((tenths % 600) / 10).toFixed(1);
  const form = minutes === 0 ? "underMinute" : tenths % 600 < 100 ? "earlyInMinute" : "overMinute";
  const time = t(`recording:speech.${form}`, { minutes, seconds });
  return isBest ? t("recording:speech.bestLap", { time }) : time;
};
