import { packLog, unpackLog } from "../../../core/logFormats/logArchive.js";
import { findAllTimeBest, listLaps, replaceLaps } from "../../../src/services/logbook/laps.js";
import { createSession } from "../../../src/services/logbook/sessions.js";
import { openTestLogbook } from "../../support/logbook.js";

const laps = [
  { timeMs: 70_000, valid: false, invalidReason: "grid", tag: "standing", reversed: false },
  { timeMs: 65_000, valid: true, cornerMs: [20_000, null, null], errorMs: 40, reversed: false },
  { timeMs: 60_000, valid: true, cornerMs: null, errorMs: null, reversed: true },
].map((lap, i) => ({ number: i + 1, startMs: i * 100_000, ...lap }));

const store = async () => {
  const db = await openTestLogbook();
  const track = { id: "ring", name: "Ring" };
  const session = await createSession(db, { track, startedAt: 1000, state: "saved" });
  await replaceLaps(db, session.id, laps);
  return { db, session };
};

test("a lap keeps its tag, direction, corner times and error in the logbook and an archive", async () => {
  const { db, session } = await store();
  const log = {
    session: { vehicleName: null, ...session },
    laps: await listLaps(db, session.id),
    gaps: [],
    blocks: [],
  };
  expect(unpackLog(packLog(log)).laps).toMatchObject(laps);
});

test("a faster lap the other way round is not the all-time best", async () => {
  const { db } = await store();
  expect(await findAllTimeBest(db, { trackId: "ring" })).toMatchObject({ number: 2 });
  expect(await findAllTimeBest(db, { trackId: "ring", since: 2000 })).toBeNull();
});
