import { execFileSync, spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileChecksum, sha256 } from "../../server/media/mediaFiles.js";
import { caller, seedUser, signUp } from "../support/api.js";
import { describeOnBothDatabases } from "../support/databases.js";
import { ffmpegsOf, makeLongClip } from "../support/renders.js";
import { startServer } from "../support/server.js";
import { framePixels, makeTimecodeClip, timeShownInFile } from "../support/timecodeClip.js";

const folder = mkdtempSync(join(tmpdir(), "laptimer-exports-"));
const inFolder = (name) => join(folder, name);
const [SHORT, LONG] = [inFolder("short.mp4"), inFolder("long.mp4")];

beforeAll(() => {
  makeTimecodeClip(SHORT, { seconds: 6, sound: true });
  makeLongClip(LONG);
});
afterAll(() => rmSync(folder, { recursive: true }));

const eventually = async (check) => {
  for (;;) {
    const result = await check();
    if (result) return result;
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
};

const upload = async (user, path) => {
  const [id, bytes] = [randomUUID(), readFileSync(path)];
  await user.call("POST", `/clips/${id}`, {
    sizeBytes: bytes.length,
    checksum: await fileChecksum(path),
  });
  const sent = await user.call(
    "PUT",
    `/clips/${id}?offset=0&sha256=${sha256(bytes).toString("hex")}`,
    bytes,
  );
  expect(sent.status).toBe(200);
  return id;
};

const begin = async (user, parts, overlay = {}) => {
  const path = `/exports/${randomUUID()}`;
  return { path, ...(await user.call("PUT", path, { parts, overlay })) };
};
const stateOf = async (user, { path }) => (await user.call("GET", path)).body;
const ended = (user, job) =>
  eventually(async () => {
    const status = await stateOf(user, job);
    return ["done", "failed"].includes(status.state) && status;
  });
const saved = async (user, job) => {
  expect(await ended(user, job)).toMatchObject({ state: "done", progress: 1 });
  const path = inFolder(`${randomUUID()}.mp4`);
  writeFileSync(path, (await user.call("GET", `${job.path}/video`)).body);
  return path;
};
const ffmpeg = (...args) => execFileSync("ffmpeg", ["-v", "error", "-y", ...args]);
const streamsOf = (path) =>
  JSON.parse(execFileSync("ffprobe", ["-v", "error", "-of", "json", "-show_streams", path]))
    .streams;

const longPart = async (user) => ({
  clipId: await upload(user, LONG),
  fromMs: 0,
  durationMs: 1_800_000,
});

describeOnBothDatabases(
  "video exports",
  (server) => {
    const exportFiles = () => {
      const path = join(server.dataDir, "media", "exports");
      return existsSync(path) ? readdirSync(path) : [];
    };
    const rendering = () => eventually(() => ffmpegsOf(server).length > 0);
    let user;
    beforeEach(async () => (user = await seedUser(server)));
    afterEach(() => user.call("DELETE", "/me/data"));

    test("joins the parts asked for, with sound, and draws each figure at its time", async () => {
      const clipId = await upload(user, SHORT);
      const parts = [
        { clipId, fromMs: 4300, durationMs: 1000 },
        { clipId, fromMs: 700, durationMs: 1000 },
      ];
      const valuesMs = [...Array(10).fill(-500), ...Array(10).fill(500)];
      const job = await begin(user, parts, { delta: { valuesMs } });
      expect(job.status).toBe(202);
      const path = await saved(user, job);

      expect([0, 900, 1000, 1900].map((atMs) => timeShownInFile(path, atMs))).toEqual([
        4300, 5200, 700, 1600,
      ]);
      expect(streamsOf(path).map((stream) => stream.codec_name)).toEqual(["h264", "aac"]);
      const deltaColour = (atMs) => {
        const [red, green] = framePixels(
          path,
          atMs,
          "crop=44:12:266:158,scale=1:1:flags=area",
          "rgb24",
        );
        return red > green ? "red" : "green";
      };
      expect([900, 1000].map(deltaColour)).toEqual(["green", "red"]);
      expect((await stateOf(user, job)).checksum).toBe(await fileChecksum(path));

      const stranger = await seedUser(server);
      await stranger.call("DELETE", job.path);
      expect((await stranger.call("GET", `${job.path}/video`)).status).toBe(404);
      expect((await begin(stranger, parts)).body.code).toBe("clip_missing");
      expect((await caller(server.url)("GET", job.path)).status).toBe(401);
      expect((await user.call("PUT", job.path, { parts, overlay: {} })).body.state).toBe("done");
    });

    test("renders one at a time, and cancel ends ffmpeg and leaves no file", async () => {
      const part = await longPart(user);
      const jobs = [
        await begin(user, [part]),
        await begin(user, [part]),
        await begin(user, [part]),
      ];
      expect((await begin(user, [part])).body.code).toBe("too_many_exports");
      await eventually(async () => (await stateOf(user, jobs[0])).progress > 0);
      expect((await stateOf(user, jobs[1])).state).toBe("queued");
      expect(ffmpegsOf(server)).toHaveLength(1);

      await user.call("DELETE", jobs[2].path);
      await user.call("DELETE", jobs[0].path);
      await eventually(async () => (await stateOf(user, jobs[1])).state === "rendering");
      await user.call("DELETE", jobs[1].path);
      expect(ffmpegsOf(server)).toEqual([]);
      expect(exportFiles()).toEqual([]);
      expect((await user.call("GET", jobs[0].path)).status).toBe(404);
    });

    if (server.database === "PostgreSQL") {
      test("a cancel that reaches another instance ends the render too", async () => {
        const second = await startServer(server.settings);
        try {
          const job = await begin(user, [await longPart(user)]);
          await rendering();
          expect((await caller(second.url, user.token)("DELETE", job.path)).status).toBe(204);
          await eventually(() => ffmpegsOf(server).length === 0 && exportFiles().length === 0);
        } finally {
          await second.stop();
        }
      });
      return;
    }

    test("deleting cloud data ends a render", async () => {
      await begin(user, [await longPart(user)]);
      await rendering();
      await user.call("DELETE", "/me/data");
      expect([ffmpegsOf(server), exportFiles()]).toEqual([[], []]);
    });

    test("a render does not outlive a killed server", async () => {
      await begin(user, [await longPart(user)]);
      await rendering();
      const [pid] = ffmpegsOf(server);
      await server.restart();
      expect(String(spawnSync("ps", ["-o", "args=", "-p", pid]).stdout)).not.toContain(
        "result.mp4",
      );
    });

    test("a phone's upright clip stays upright, and a silent one needs no sound", async () => {
      const rotate = ["-an", "-c", "copy", "-metadata:s:v", "rotate=90", inFolder("upright.mov")];
      ffmpeg("-i", SHORT, ...rotate);
      const clipId = await upload(user, inFolder("upright.mov"));
      const path = await saved(user, await begin(user, [{ clipId, fromMs: 0, durationMs: 500 }]));
      expect(streamsOf(path)).toMatchObject([{ width: 180, height: 320 }]);
    });

    test("a file that stops short of its stated length fails, wherever it comes", async () => {
      ffmpeg("-i", SHORT, "-c", "copy", "-movflags", "+faststart", inFolder("cut.mp4"));
      truncateSync(inFolder("cut.mp4"), Math.round(statSync(SHORT).size * 0.6));
      const cut = { clipId: await upload(user, inFolder("cut.mp4")), fromMs: 0, durationMs: 5500 };
      const whole = { clipId: await upload(user, SHORT), fromMs: 0, durationMs: 1000 };
      for (const parts of [[cut], [cut, whole]]) {
        expect((await ended(user, await begin(user, parts))).error).toMatch("cut off or damaged");
      }
      expect(exportFiles()).toEqual([]);
    });

    test.each(["arib-std-b67", "smpte2084"])("an HDR clip in %s keeps its colours", async (trc) => {
      const KERB_RED = [170, 40, 30];
      const toHdr = `zscale=tin=bt709:pin=bt709:t=${trc}:p=bt2020:m=bt2020nc:r=tv:npl=203`;
      const picture = `color=0x${Buffer.from(KERB_RED).toString("hex")}:s=64x36:r=10:d=1`;
      ffmpeg(
        ...["-f", "lavfi", "-i", `${picture},format=gbrp,${toHdr},format=yuv420p10le`],
        ...["-color_trc", trc, "-color_primaries", "bt2020", "-colorspace", "bt2020nc"],
        inFolder("hdr.mp4"),
      );
      const clipId = await upload(user, inFolder("hdr.mp4"));
      const path = await saved(user, await begin(user, [{ clipId, fromMs: 0, durationMs: 500 }]));
      expect(streamsOf(path)).toMatchObject([{ pix_fmt: "yuv420p", color_transfer: "bt709" }]);
      const shown = framePixels(path, 0, "format=rgb24,crop=1:1", "rgb24");
      expect(Math.max(...KERB_RED.map((level, i) => Math.abs(level - shown[i])))).toBeLessThan(8);
    });

    test.each([
      [
        "a playlist",
        `#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXT-X-MEDIA-SEQUENCE:0\n#EXTINF:6,\n${SHORT}\n#EXT-X-ENDLIST\n`,
      ],
      ["a concat script", `ffconcat version 1.0\nfile ${SHORT}\n`],
      ["text", "not a video"],
    ])("%s in place of a clip is refused, and what it names is not read", async (_, content) => {
      writeFileSync(inFolder("odd"), content);
      const clipId = await upload(user, inFolder("odd"));
      const status = await ended(
        user,
        await begin(user, [{ clipId, fromMs: 0, durationMs: 1000 }]),
      );
      expect(status).toMatchObject({
        state: "failed",
        error: expect.stringContaining("not an MP4"),
      });
      expect(exportFiles()).toEqual([]);
    });

    test("a range past the clip's end, an overlong one and text in a gauge are refused", async () => {
      const part = { clipId: await upload(user, SHORT), fromMs: 60_000, durationMs: 1000 };
      expect((await ended(user, await begin(user, [part]))).error).toMatch("no picture");
      expect((await begin(user, [{ ...part, durationMs: 1_800_001 }])).body.message).toMatch(
        "30 minutes",
      );
      expect((await begin(user, [part], { speed: { unit: "{\\b1}", values: [] } })).status).toBe(
        400,
      );
    });

    test("a restart fails renders that died, and removes results that nobody fetched", async () => {
      const part = { clipId: await upload(user, SHORT), fromMs: 0, durationMs: 200 };
      const [died, forgotten] = [await begin(user, [part]), await begin(user, [part])];
      await ended(user, forgotten);
      const age = (job, values) =>
        server.db.updateTable("exports").set(values).where("id", "=", job.body.id).execute();
      await age(died, { state: "rendering", reportedAt: Date.now() - 60_000 });
      await age(forgotten, { askedAt: Date.now() - 3_700_000 });
      await server.restart();
      expect((await stateOf(user, died)).error).toMatch("restarted");
      expect((await user.call("GET", forgotten.path)).status).toBe(404);
      expect(exportFiles()).toEqual([]);
    });
  },
  { MAX_RENDERS: "1" },
);

test("a server with no ffmpeg says so", async () => {
  const server = await startServer({ PATH: folder });
  try {
    const user = await signUp(server.url);
    expect((await user.call("GET", "/exports/support")).body).toEqual({ available: false });
    const job = await begin(user, [{ clipId: randomUUID(), fromMs: 0, durationMs: 1000 }]);
    expect(job).toMatchObject({ status: 501, body: { code: "no_ffmpeg" } });
  } finally {
    await server.stop();
  }
});
