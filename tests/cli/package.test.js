import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));

test("the package gives the engine and the file readers by name", () => {
  const script = `
    import { createLapTimer, readLog, timeLaps } from "laptimer";
    import { generateDrive } from "laptimer/core/timing/generatedDrive.js";
    const { fixes, track } = generateDrive({ laps: 2, rateHz: 1 });
    const rows = fixes.map(({ tMs, lat, lon }) => [tMs, lat, lon]);
    const log = readLog(Buffer.from(["tMs,lat,lon", ...rows].join("\\n")));
    console.log(timeLaps(log.fixes, track).laps.length, createLapTimer().frameAt(0).hasFix);`;
  const env = { PATH: process.env.PATH };
  const printed = execFileSync(process.execPath, ["--input-type=module", "-e", script], { env });
  expect(String(printed)).toBe("2 false\n");
});

test("an operator's install stays lean, with none of the app's libraries", () => {
  const installed = Object.entries(readJson("package-lock.json").packages)
    .filter(([path, { dev, devOptional }]) => path && !dev && !devOptional)
    .map(([path]) => path);
  expect(installed.length).toBeLessThanOrEqual(250);
  expect(installed.filter((path) => /\/(@?react|expo|@expo\/)/.test(path))).toEqual([]);
});
