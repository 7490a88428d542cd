import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const disk = mkdtempSync(join(tmpdir(), "laptimer-"));
// The mount is seen only by this one process and its children.
const MOUNT = ["-rm", "sh", "-c", 'mount -t tmpfs -o size=16m none "$0" && exec "$@"', disk];
const canMount = spawnSync("unshare", [...MOUNT, "true"]).status === 0;
if (!canMount) rmSync(disk, { recursive: true });
afterAll(() => rmSync(disk, { recursive: true, force: true }));

(canMount ? test : test.skip)(
  "on a full disk an upload is refused, and lists and deletes work",
  () => {
    const lists = ["/sessions", "/clips", "/backup", "/storage", "/sessions/first/log"];
    const deletes = ["/sessions/first", "/clips/film", "/exports/any", "/me/data"];
    const requests = [
      ...lists.map((path) => ["GET", path]),
      ...deletes.map((path) => ["DELETE", path]),
    ];
    const script = [
      process.execPath,
      "tests/support/useFullDisk.js",
      disk,
      JSON.stringify(requests),
    ];
    expect(JSON.parse(execFileSync("unshare", [...MOUNT, ...script]))).toEqual([
      507,
      ...lists.map(() => 200),
      ...deletes.map(() => 204),
    ]);
  },
);
