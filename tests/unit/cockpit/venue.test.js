import { createVenueWatch } from "../../../core/cockpit/venue.js";
import { lineAcross, planeAround } from "../../../core/utils/geo.js";

const PLACE = { lat: 50, lon: 7 };
const north = (km) => planeAround(PLACE).toLatLon(0, 1000 * km);
const BARE = { startLine: lineAcross(PLACE, 0), sectorLines: [] };
const CLUB = { ...BARE, lengthM: 3000 };

/** A fix every 25 m and every second. */
const road = (fromKm, toKm, more = () => ({})) =>
  Array.from({ length: Math.abs(toKm - fromKm) * 40 }, (_, i) => ({
    ...north(fromKm + (Math.sign(toKm - fromKm) * i) / 40),
    speedKph: 90,
    ...more(i),
  }));

const leftAtKm = (track, fixes) => {
  const whereIs = createVenueWatch();
  const last = fixes.find((fix, i) => whereIs({ ...fix, tMs: 1000 * i }, track) === "left");
  return last ? Math.round(planeAround(PLACE).toXY(last.lat, last.lon).y / 1000) : null;
};

test.each([
  ["a club circuit", CLUB, 3],
  ["a 21 km circuit", { ...BARE, lengthM: 20_800 }, 12],
  ["a track of unknown size", BARE, 9],
  ["a hill climb", { ...BARE, finishLine: lineAcross(north(6), 0) }, 7],
  ["no track", null, 25],
])("the drive home from %s ends the session", (_, track, km) => {
  expect(leftAtKm(track, road(0, 40))).toBe(km);
});

test("the drive to the track does not", () => {
  expect(leftAtKm(CLUB, road(40, 0))).toBeNull();
});

test("nor does a glitch, or a position from the mobile network", () => {
  const far = (count, accuracyM) => Array(count).fill({ ...north(30), speedKph: null, accuracyM });
  const fixes = [...road(0, 1), ...far(5, 4), ...road(1, 0), ...far(60, 900), ...road(0, 1)];
  expect(leftAtKm(CLUB, fixes)).toBeNull();
});

test("nor does racing on a longer layout than the chosen one", () => {
  const braking = (i) => ({ speedKph: i % 40 === 20 ? 60 : 90 });
  expect(leftAtKm(CLUB, [...road(0, 7, braking), ...road(7, 0, braking)])).toBeNull();
});
