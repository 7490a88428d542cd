import { tieSteadyClockToDate } from "./steadyClock.js";

/** Runs in the page. Playwright's own clock steps too slowly through a 25 Hz device's timers. */
const installInPage = () => {
  const [realNow, realTimeout] = [Date.now, window.setTimeout];
  let [rate, sinceMs, baseMs] = [1, realNow(), realNow()];
  Date.now = () => Math.round(baseMs + rate * (realNow() - sinceMs));
  window.setTimeout = (action, ms = 0, ...rest) => realTimeout(action, ms / rate, ...rest);
  window.setClockRate = (next) => ([baseMs, sinceMs, rate] = [Date.now(), realNow(), next]);
};

/** Call before the page loads. Gives a function that makes time pass `rate` times as fast. */
export const installFastClock = async (page) => {
  await page.addInitScript(tieSteadyClockToDate);
  await page.addInitScript(installInPage);
  return (rate) => page.evaluate((value) => window.setClockRate(value), rate);
};
