import { tieSteadyClockToDate } from "./steadyClock.js";

// Runs in the page. The wall clock moves only when the test drives, so every figure is exact.
const installInPage = () => {
  const watchers = new Map();
  const saved = sessionStorage.getItem("nowMs");
  let nowMs = saved ? Number(saved) : Date.now();
  Date.now = () => nowMs;

  const asPosition = ({ lat, lon, speedKph, heading, accuracyM }) => ({
    timestamp: nowMs,
    coords: { latitude: lat, longitude: lon, speed: speedKph / 3.6, heading, accuracy: accuracyM },
  });
  let lastWatchId = 0;
  navigator.geolocation.watchPosition = (listener) => {
    watchers.set(++lastWatchId, listener);
    return lastWatchId;
  };
  navigator.geolocation.clearWatch = (id) => watchers.delete(id);

  window.phoneGps = {
    watchers,
    pass: (ms) => sessionStorage.setItem("nowMs", (nowMs += ms)),
    send: (fix) => watchers.forEach((listener) => listener(asPosition(fix))),
  };
  window.spoken = [];
  speechSynthesis.speak = ({ text }) => window.spoken.push(text);
};

/**
 * Stands in for the browser's position sensor and speech, from the next page load on.
 * `driveTo(tMs)` sends the drive's fixes up to then; `loseUntil(tMs)` lets that time pass with none.
 */
export const installPhoneGps = async (page, fixes) => {
  const [{ lat, lon }] = fixes;
  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation({ latitude: lat, longitude: lon });
  await page.addInitScript(tieSteadyClockToDate);
  await page.addInitScript(installInPage);
  let drivenMs = -1;

  const loseUntil = async (tMs) => {
    await page.evaluate((ms) => window.phoneGps.pass(ms), tMs - drivenMs);
    drivenMs = tMs;
  };

  const driveTo = async (tMs) => {
    const part = fixes.filter((fix) => fix.tMs > drivenMs && fix.tMs <= tMs);
    // Session setup watches the position too, before any session listens.
    await page.getByRole("button", { name: "Stop", exact: true }).waitFor();
    await page.waitForFunction(() => window.phoneGps.watchers.size > 0);
    drivenMs = await page.evaluate(
      ([toSend, fromMs]) =>
        toSend.reduce((lastMs, fix) => {
          window.phoneGps.pass(fix.tMs - lastMs);
          window.phoneGps.send(fix);
          return fix.tMs;
        }, fromMs),
      [part, drivenMs],
    );
  };

  return { driveTo, loseUntil, spoken: () => page.evaluate(() => window.spoken) };
};
