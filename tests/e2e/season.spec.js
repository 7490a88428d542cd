import { markGap } from "../../src/services/logbook/gaps.js";
import { replaceLaps } from "../../src/services/logbook/laps.js";
import { saveSessionDetails } from "../../src/services/logbook/sessionDetails.js";
import { createSession } from "../../src/services/logbook/sessions.js";
import { seedSession } from "../support/seedSession.js";
import { withBrowserLogbook } from "./support/browserLogbook.js";
import { button } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspection.js";

const WEEK_MS = 7 * 86_400_000;
const EARLIER = [
  ["Miata", 41_000],
  ["MX-5", 42_200],
  ["MX-5", 43_500],
];

const seedSeason = async (db) => {
  const { session, laps } = await seedSession(db, { laps: 6, sectors: 11, rateHz: 5 });
  const startMs = laps[1].startMs + 5000;
  await markGap(db, session.id, { deviceId: "gps", startMs, endMs: startMs + 4000 });
  for (const [i, [vehicleName, timeMs]] of EARLIER.entries()) {
    const startedAt = session.startedAt - (i + 1) * WEEK_MS;
    const { id } = await createSession(db, { track: session.track, startedAt, state: "saved" });
    await replaceLaps(db, id, [{ number: 1, startMs: 0, timeMs, valid: true }]);
    await saveSessionDetails(db, id, { vehicleName });
  }
};

test("a session gets notes and is found by them, and a merge joins two bests", async ({ app }) => {
  const shown = (testId) => app.getByTestId(testId).filter({ visible: true });
  await withBrowserLogbook(app, seedSeason);
  await expect(shown("session-row").nth(2)).toBeInViewport({ ratio: 1 });
  await shown("session-row").first().click();
  await expect(shown("lap-row").nth(3)).toBeInViewport({ ratio: 1 });
  await expect(shown("lap-row").filter({ hasText: "gap" })).toHaveText(/^2.*GPS: 4 s gap$/);
  await inspect(app, "summary");
  for (let page = 1; page < 4; page++) await button(app, "Later splits").click();
  await expect(shown("lap-columns")).toContainText("Run to the line");

  await button(app, "Edit session").click();
  await button(app, "MX-5").click();
  await app.getByRole("radio", { name: "Wet" }).click();
  await app.getByLabel("Notes").fill("New pads");
  await button(app, "Close").click();
  await app.getByText("Your times here").click();
  await expect(shown("vehicle-best")).toHaveText([/MX-5.*3 timed.*42\.200/, /Miata.*41\.000/]);
  await inspect(app, "season");

  await app.reload();
  await button(app, "Settings").click();
  await app.getByRole("button", { name: "Miata" }).click();
  await button(app, "Merge into another").click();
  await button(app, "Merge into MX-5").click();
  await button(app, "Back").click();
  await button(app, "Search sessions").click();
  await button(app, "All vehicles").click();
  await app.getByRole("radio", { name: "MX-5" }).click();
  await expect(app.getByText("4 sessions")).toBeVisible();
  await app.getByLabel("Search sessions").fill("pads");
  await expect(shown("session-row")).toHaveText([/MX-5 · Wet/]);
});
