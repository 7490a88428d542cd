import { expect } from "@playwright/test";

const SUMMARY_TIMEOUT_MS = 90_000;

export const holdStop = async (page) => {
  const stop = page.getByRole("button", { name: "Stop", exact: true });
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
  expect(page.getByRole("button", { name: "Stop", exact: true })).toBeHidden({
    timeout: SUMMARY_TIMEOUT_MS,
  });

/** From Home, plays the whole demo drive (4 laps, about 4 s) and ends on its Session summary. */
export const recordDemoSession = async (page) => {
  await page.getByRole("button", { name: /Demo drive/ }).click();
  await speedUp(page);
  await waitForPlaybackToEnd(page);
};
