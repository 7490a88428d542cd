import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { encodeChannels } from "../../../core/logFormats/blockCodec.js";
import { CHANNEL_STREAM, toBlocks } from "../../../core/logFormats/blocks.js";
import { packLog, unpackLog, unzipEntries } from "../../../core/logFormats/logArchive.js";
import { DEFAULT_POLICY } from "../../../src/constants/dataUse.js";
import { createAccountStore } from "../../../src/services/cloud/accountStore.js";
import { serverAddressSchema } from "../../../src/services/cloud/serverAddress.js";
import { listGaps, markGap } from "../../../src/services/logbook/gaps.js";
import { listLaps } from "../../../src/services/logbook/laps.js";
import { insertBlocks, readBlocks } from "../../../src/services/logbook/samples.js";
import { getSession } from "../../../src/services/logbook/sessions.js";
import { CELLULAR, saveDrive, startPhone } from "../../support/cloudPhone.js";
import { openTestLogbook } from "../../support/logbook.js";

describe("the API client", () => {
  const failureWith = async (fetch, { url = "http://127.0.0.1", policy = {}, ...options } = {}) => {
    const phone = await startPhone(url, { token: "t", id: "u" }, { fetch, connection: CELLULAR });
    phone.policy.set({ ...DEFAULT_POLICY, ...policy });
    const error = await phone.api.request("GET", "/teams", options).catch((thrown) => thrown);
    await phone.stop();
    return { ...error, message: error.message, isSignedIn: phone.account.get() !== null };
  };

  test("gives up on a server that never answers", async () => {
    const silent = (_url, { signal }) =>
      new Promise((_, reject) => signal.addEventListener("abort", reject));
    expect((await failureWith(silent, { timeoutMs: 1 })).code).toBe("timeout");
  });

  test("takes a Wi-Fi's sign-in page for neither data nor a sign-out", async () => {
    const portal = (status) => async () =>
      new Response("<html>Accept the terms</html>", { status });
    expect((await failureWith(portal(200))).code).toBe("bad_reply");
    expect(await failureWith(portal(401))).toMatchObject({ status: 401, isSignedIn: true });
  });

  test("sends nothing when paused, or over plain HTTP beyond loopback", async () => {
    const fetch = jest.fn();
    expect(await failureWith(fetch, { policy: { mobileDataPaused: true } })).toMatchObject({
      code: "blocked",
      message: expect.stringContaining("Mobile data is paused"),
    });
    expect((await failureWith(fetch, { url: "http://laps.invalid" })).code).toBe("noServer");
    expect(fetch).not.toHaveBeenCalled();
  });
});

test.each([
  [" laps.invalid/ ", "https://laps.invalid"],
  ["https://laps.invalid:8443/timer/", "https://laps.invalid:8443/timer"],
  ["http://localhost:8080", "http://localhost:8080"],
  ["http://[::1]:8080", "http://[::1]:8080"],
  ["http://laps.invalid", undefined],
  ["http://127.0.0.1.laps.invalid", undefined],
  ["http://localhost@laps.invalid", undefined],
  ["ftp://laps.invalid", undefined],
])("a release build reads the address %j as %j", (address, expected) => {
  const { data } = serverAddressSchema({ allowPlainHttp: false }).safeParse({ address });
  expect(data?.address).toBe(expected);
});

test("a stored token is used only with the server that gave it", async () => {
  let stored = null;
  const secretStore = { read: async () => stored, write: async (_key, text) => (stored = text) };
  const open = async (server) => {
    const account = createAccountStore({ secretStore, serverUrl: { get: () => server } });
    await account.load();
    return account;
  };
  await (await open("first")).keep({ token: "t", user: { id: "u" } });
  expect([(await open("first")).get().token, (await open("second")).get()]).toEqual(["t", null]);
});

describe("a log archive", () => {
  let log, archive;
  beforeAll(async () => {
    const db = await openTestLogbook();
    const id = await saveDrive(db);
    await insertBlocks(db, id, toBlocks(CHANNEL_STREAM, [{ tMs: 5, channels: { rpm: 6100 } }]));
    await markGap(db, id, { deviceId: "gps", startMs: 10 });
    log = {
      session: { ...(await getSession(db, id)), options: { private: true } },
      laps: await listLaps(db, id),
      gaps: await listGaps(db, id),
      blocks: await readBlocks(db, id),
    };
    archive = packLog(log);
  });

  test("keeps laps, gaps and blocks, and nothing of the phone's own", () => {
    const copy = unpackLog(archive);
    expect(log.laps).toMatchObject(copy.laps);
    expect(copy.gaps).toEqual([{ deviceId: "gps", startMs: 10, endMs: null }]);
    expect(copy.blocks.map(({ bytes }) => [...bytes])).toEqual(
      log.blocks.map(({ bytes }) => [...bytes]),
    );
    expect(Object.keys(copy.session)).not.toContain("options");
  });

  test("says version 1 only if a reader of that version gets it right", () => {
    const { session, laps } = log;
    const versionWith = (sessionFields, lapFields) => {
      const changed = {
        session: { ...session, ...sessionFields },
        laps: [{ ...laps[0], ...lapFields }],
      };
      return unzipEntries(packLog({ ...log, ...changed })).header.version;
    };
    expect([versionWith(), versionWith({}, { tag: "out" })]).toEqual([1, 1]);
    expect([
      versionWith({ kind: "guest" }),
      versionWith({ track: { ...session.track, finishLine: session.track.startLine } }),
      versionWith({}, { tag: "standing" }),
      versionWith({}, { reversed: true }),
    ]).toEqual([2, 2, 2, 2]);
  });

  const zeros = (megabytes) => new Uint8Array(megabytes * 1e6);
  const withHeader = (fields) => {
    const header = JSON.parse(strFromU8(unzipSync(archive)["log.json"]));
    return { "log.json": strToU8(JSON.stringify({ ...header, ...fields(header) })) };
  };
  const wideBlocks = (count) => {
    const channels = Object.fromEntries(Array.from({ length: 256 }, (_, name) => [name, 0]));
    const block = encodeChannels([{ tMs: 0, channels }, ...Array(999).fill({ tMs: 0 })]);
    return {
      ...withHeader(() => ({ blocks: Array(count).fill(["channels", 0, 0, 1000, block.length]) })),
      "blocks.bin": new Uint8Array(Buffer.concat(Array(count).fill(block))),
    };
  };

  test.each([
    ["a million empty laps", () => withHeader(() => ({ laps: Array(1e6).fill({}) }))],
    ["megabytes of deflated blocks", () => ({ "blocks.bin": zeros(2) })],
    ["blocks that swell a thousandfold", () => wideBlocks(8)],
  ])("with %s is refused before it is decoded", (_name, entries) => {
    const bomb = zipSync({ ...unzipSync(archive), ...entries() });
    expect(bomb.length).toBeLessThan(20_000);
    expect(() => unpackLog(bomb)).toThrow("unpacks to far more");
  });

  test("with many faults is refused at the first", () => {
    const outline = Array(20_000).fill({});
    for (const fields of [
      () => ({ laps: Array(9000).fill({ number: 0.5, startMs: 0, timeMs: 1 }) }),
      ({ session }) => ({ session: { ...session, track: { ...session.track, outline } } }),
    ]) {
      const faulty = zipSync({ ...unzipSync(archive), ...withHeader(fields) });
      const cause = expect.objectContaining({ issues: [expect.anything()] });
      expect(() => unpackLog(faulty)).toThrow(expect.objectContaining({ cause }));
    }
  });

  test("that is cut short, or from a newer version, says so", () => {
    fc.assert(
      fc.property(fc.nat(archive.length - 30), (length) => {
        expect(() => unpackLog(archive.subarray(0, length))).toThrow("damaged");
      }),
      { seed: 5 },
    );
    const changed = (entries) => () => unpackLog(zipSync({ ...unzipSync(archive), ...entries }));
    expect(changed({ "blocks.bin": new Uint8Array(9) })).toThrow("damaged");
    expect(changed({ "log.json": strToU8('{"version":3}') })).toThrow("newer version");
  });
});
