import { debrief } from "../../../core/analysis/debrief.js";

const lapsOf = (...rows) => {
  let startMs = 0;
  return rows.map(
    ({ sectorMs = [], timeMs = sectorMs.reduce((a, b) => a + b), tag = null, valid = !tag }, i) => {
      startMs += timeMs;
      return { number: i + 1, startMs: startMs - timeMs, timeMs, sectorMs, tag, valid };
    },
  );
};

test("the optimal lap is the best of each sector over valid laps", () => {
  const laps = lapsOf(
    { sectorMs: [30_000, 31_000, 29_000] },
    { sectorMs: [30_500, 30_200, 29_400] },
    { sectorMs: [29_900, null, null], timeMs: 91_000 },
    { sectorMs: [30_000, 12_000, 29_000], valid: false },
  );
  expect(debrief(laps)).toMatchObject({
    bestMs: 90_000,
    bestSectorMs: [29_900, 30_200, 29_000],
    optimalMs: 89_100,
  });
});

test("the costliest corners are where a typical lap loses, not where one lap spun", () => {
  const laps = lapsOf(
    { sectorMs: [10_000, 10_000, 10_000, 10_000, 10_000] },
    { sectorMs: [10_000, 10_400, 10_100, 10_250, 10_050] },
    { sectorMs: [25_000, 10_500, 10_100, 10_300, 10_050] },
  );
  expect(debrief(laps).costliest.map(({ sector, lossMs }) => [sector, lossMs])).toEqual([
    [1, 400],
    [3, 250],
    [2, 100],
  ]);
});

test("a pit stop ends a stint, whether it shows as one lap or as two", () => {
  const flying = { timeMs: 90_000 };
  const [inLap, outLap] = [
    { timeMs: 95_000, tag: "in" },
    { timeMs: 150_000, tag: "out" },
  ];
  const { stints } = debrief(lapsOf(flying, inLap, outLap, { timeMs: 89_000 }, inLap, flying));
  expect(stints).toMatchObject([
    { firstLap: 1, lastLap: 2, bestMs: 90_000, durationMs: 185_000 },
    { firstLap: 3, lastLap: 5, bestMs: 89_000 },
    { firstLap: 6, lastLap: 6 },
  ]);
});

test("no laps give no figures", () => {
  expect(debrief([])).toMatchObject({ bestMs: null, optimalMs: null, costliest: [], stints: [] });
});

test("each direction has its own figures, and corner times come before timing sectors", () => {
  const [first, second, reversed] = lapsOf(
    { sectorMs: [30, 30] },
    { sectorMs: [31, 30] },
    { sectorMs: [25, 25] },
  );
  const figures = debrief([
    { ...first, cornerMs: [10, 20, 30], errorMs: 20 },
    { ...second, cornerMs: [13, 18, 30], errorMs: 40 },
    { ...reversed, reversed: true },
  ]);
  expect(figures).toMatchObject({ bestMs: 60, optimalMs: 58, bestSectorMs: [30, 30], errorMs: 30 });
  expect(figures.reversed).toMatchObject({ bestMs: 50, errorMs: null });
  expect(figures.stints).toHaveLength(2);
});
