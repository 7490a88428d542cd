import { expect } from "@playwright/test";
import { saveTrack } from "../../../src/services/logbook/tracks.js";
import { withBrowserLogbook } from "./browserLogbook.js";
import { button, pickWith } from "./controls.js";
import { installPhoneGps } from "./phoneGps.js";

const SUMMARY_TIMEOUT_MS = 90_000;

/** Saves a drive's circuit as the user's, and opens Session setup with the phone beside it. */
export const openSetupAtTrack = async (page, { track, fixes }) => {
  const gps = await installPhoneGps(page, fixes);
  await withBrowserLogbook(page, (db) => saveTrack(db, { ...track, name: "Test ring" }));
  await button(page, "New session").click();
  await expect(page.getByTestId("track-picker")).toContainText("Test ring");
  return gps;
};

export const holdStop = async (page) => {
  const stop = button(page, "Stop");
  await stop.hover();
  await page.mouse.down();
  await expect(stop).toBeHidden();
  await page.mouse.up();
};

/** Steps the Live timer's playback from 1x up to `wanted`: 4, 16 or 64. */
export const speedUp = async (page, wanted = 64) => {
  for (let speed = 1; speed < wanted; speed *= 4) {
    await page.getByRole("button", { name: `Playback speed, ${speed} times` }).click();
  }
};

export const waitForPlaybackToEnd = (page) =>
  expect(button(page, "Stop")).toBeHidden({
    timeout: SUMMARY_TIMEOUT_MS,
  });

/** From Home, plays the whole demo drive (4 laps, about 4 s) and ends on its Session summary. */
export const recordDemoSession = async (page) => {
  await page.getByRole("button", { name: /Demo drive/ }).click();
  await speedUp(page);
  await waitForPlaybackToEnd(page);
};

/** From Home, opens Replay and picks the files, each a path or `{name, mimeType, buffer}`. */
export const pickReplayFiles = async (page, { log, track }) => {
  await page.getByRole("button", { name: /Replay a log/ }).click();
  await pickWith(button(page, /Log file/), log);
  if (track) await pickWith(button(page, /Track file/), track);
};

export const textFile = (name, text) => ({
  name,
  mimeType: "text/plain",
  buffer: Buffer.from(text),
});

export const startReplay = async (page, speed = 64) => {
  await page.getByRole("radio", { name: `${speed}×`, exact: true }).click();
  await page.getByRole("button", { name: "Start replay" }).click();
  await expect(page.getByRole("button", { name: "Start replay" })).toBeHidden();
};
