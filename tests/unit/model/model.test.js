import { bestLap, referenceLap } from "../../../core/model/lap.js";
import { fitsLayoutLength } from "../../../core/model/track.js";
import { listReferenceSessions } from "../../../src/services/logbook/references.js";
import { updateSession } from "../../../src/services/logbook/sessions.js";
import { openTestLogbook } from "../../support/logbook.js";
import { seedSession } from "../../support/seedSession.js";

const lap = (timeMs, valid = true) => ({ timeMs, valid });

test("the best lap is the first of the fastest valid ones", () => {
  const laps = [lap(50, false), lap(70), lap(60), lap(60)];
  expect(bestLap(laps)).toBe(laps[2]);
  expect(bestLap([laps[0]])).toBeNull();
});

test("a reference from elsewhere holds until it is beaten, unless it is pinned", () => {
  expect(referenceLap(lap(60), lap(61)).timeMs).toBe(60);
  expect(referenceLap(lap(60), lap(59)).timeMs).toBe(59);
  expect(referenceLap({ ...lap(60), pinned: true }, lap(59)).timeMs).toBe(60);
});

test("a layout's length may be 6% off, or unknown", () => {
  expect([3770, 4230, 4300, null].map((m) => fitsLayoutLength(m, 4000))).toEqual([
    true,
    true,
    false,
    true,
  ]);
});

test("a teammate's lap names its driver and car, and a misspelt option is refused", async () => {
  const db = await openTestLogbook();
  const { session } = await seedSession(db, { laps: 2, rateHz: 1 });
  const options = { ownerHandle: "sam", vehicleName: "MX-5", checksum: "c" };
  await updateSession(db, session.id, { kind: "shared", options });
  expect(await listReferenceSessions(db, session.track)).toMatchObject([
    { vehicleName: "MX-5", options: { ownerHandle: "sam" } },
  ]);
  expect(() => updateSession(db, session.id, { options: { sharedBy: "sam" } })).toThrow(/sharedBy/);
});
