import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { csvOfDrive } from "../support/driveLog.js";

test("replay --json prints the words of the default settings", () => {
  const drive = generateDrive({ laps: 2, rateHz: 1, lapTimesMs: [82_050, 81_050] });
  const folder = mkdtempSync(join(tmpdir(), "speech-"));
  const log = join(folder, "drive.csv");
  writeFileSync(log, csvOfDrive(drive));
  const printed = execFileSync(process.execPath, ["bin/laptimer.js", "replay", log, "--json"], {
    encoding: "utf8",
    maxBuffer: 2 ** 24,
  });
  rmSync(folder, { recursive: true });

  const speech = printed.match(/^\{"type":"speech".*/gm).map((line) => JSON.parse(line));
  expect(speech[0]).toEqual({
    type: "speech",
    tMs: expect.any(Number),
    durationMs: expect.any(Number),
    text: "1, 22.0",
  });
  expect(speech[0].tMs).toBeGreaterThan(drive.truth.timeAt(2, 0));
  expect(speech.filter(({ text }) => /^(plus|minus) /.test(text))).not.toEqual([]);
});
