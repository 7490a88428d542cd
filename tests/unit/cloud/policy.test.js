import fc from "fast-check";
import { DEFAULT_POLICY, MB, TRAFFIC_KINDS } from "../../../src/constants/dataUse.js";
import { decideTraffic, networkCost } from "../../../src/services/cloud/dataPolicy.js";
import { describeNetwork } from "../../../src/services/cloud/describeNetwork.js";
import { retryDelayMs } from "../../../src/services/cloud/transfers/pacing.js";
import { createUsageLedger, listUsage } from "../../../src/services/cloud/usageLedger.js";
import { openTestLogbook } from "../../support/logbook.js";

const seen = (platform, type, { onDeviceWifi, isInternetReachable = true, ...details } = {}) =>
  describeNetwork(
    { type, isConnected: type !== "none", isInternetReachable, details },
    { platform, onDeviceWifi, connectionId: 1 },
  );

const CELLULAR = seen("android", "cellular", { isConnectionExpensive: true });

const reasons = (conditions, bytes = MB) =>
  Object.fromEntries(
    TRAFFIC_KINDS.flatMap((kind) => {
      const base = { network: CELLULAR, policy: DEFAULT_POLICY, mobileBytesUsed: 0 };
      const { reason } = decideTraffic({ kind, bytes }, { ...base, ...conditions });
      return reason ? [[kind, reason]] : [];
    }),
  );

const bulk = (reason) => ({ log: reason, attachment: reason, video: reason, export: reason });

test.each([
  ["Android Wi-Fi", seen("android", "wifi", { ssid: "Home" }), "unmetered"],
  ["an Android hotspot", seen("android", "wifi", { isConnectionExpensive: true }), "metered"],
  ["Wi-Fi with no internet", seen("android", "wifi", { isInternetReachable: false }), "metered"],
  ["a camera's Wi-Fi", seen("ios", "wifi", { ssid: "Home", onDeviceWifi: true }), "metered"],
  ["a VPN", seen("android", "vpn"), "metered"],
  ["an unknown network", seen("web", "other"), "metered"],
  ["new iOS Wi-Fi", seen("ios", "wifi", { ssid: "Paddock" }), "unasked"],
  ["iOS Wi-Fi with no name", seen("ios", "wifi"), "unasked"],
  [
    "answered iOS Wi-Fi",
    seen("ios", "wifi", { ssid: "Home", isInternetReachable: false }),
    "unmetered",
  ],
  ["an iPhone's hotspot", seen("ios", "wifi", { ipAddress: "172.20.10.2" }), "metered"],
  ["Wi-Fi marked as metered", seen("android", "wifi", { ssid: "Van" }), "metered"],
])("the cost of %s", (_name, network, cost) => {
  const networks = { "wifi:Home": "unmetered", "wifi:Van": "metered" };
  expect(networkCost(network, { networks })).toBe(cost);
});

test("by default only video waits on mobile data, and logs stop at the cap", () => {
  const video = { video: "needsUnmetered", export: "needsUnmetered" };
  expect(reasons({ mobileBytesUsed: 199 * MB })).toEqual(video);
  expect(reasons({ mobileBytesUsed: 199 * MB + 1 })).toEqual({ ...bulk("overCap"), ...video });
});

test("a running session and an unanswered iOS Wi-Fi hold only bulk transfers", () => {
  expect(reasons({ sessionRunning: true })).toEqual(bulk("sessionRunning"));
  expect(reasons({ network: seen("ios", "wifi") })).toEqual(bulk("askNetwork"));
});

test("with mobile data paused, nothing unapproved is ever allowed on a metered network", () => {
  const networks = fc
    .tuple(
      fc.constantFrom("ios", "android", "web"),
      fc.constantFrom("wifi", "cellular", "vpn", "ethernet", "unknown", "none"),
      fc.record({ isConnectionExpensive: fc.boolean(), onDeviceWifi: fc.boolean() }),
    )
    .map((facts) => seen(...facts));
  const policy = { ...DEFAULT_POLICY, mobileDataPaused: true };
  fc.assert(
    fc.property(networks, fc.constantFrom(...TRAFFIC_KINDS), (network, kind) => {
      const { allowed, metered } = decideTraffic({ kind }, { network, policy, mobileBytesUsed: 0 });
      return allowed !== metered;
    }),
    { seed: 5, numRuns: 500 },
  );
});

test("retries back off to an hour, obey Retry-After, and never repeat a refusal", () => {
  const after = (error, failures) => retryDelayMs(error, { failures, madeProgress: false });
  expect([1, 2, 3, 10, 11].map((failures) => after({ code: "timeout" }, failures))).toEqual([
    15_000,
    30_000,
    60_000,
    3_600_000,
    null,
  ]);
  expect(after({ status: 429, retryAfterMs: 50_000 }, 1)).toBe(50_000);
  expect(after({ status: 422, code: "bad_checksum" }, 1)).toBeNull();
});

test("the ledger survives a restart and starts each month at nothing", async () => {
  const db = await openTestLogbook();
  let time = new Date(2027, 0, 31, 23, 59).getTime();
  const open = async () => {
    const ledger = createUsageLedger({ db, now: () => time });
    await ledger.load();
    return ledger;
  };
  for (const ledger of [await open(), await open()]) {
    ledger.record({ kind: "log", bytes: 100, metered: true });
    ledger.record({ kind: "log", bytes: 7, metered: false });
    await ledger.save();
  }
  const ledger = await open();
  expect(ledger.mobileBytesUsed()).toBe(200);
  time += 60_000;
  expect(ledger.mobileBytesUsed()).toBe(0);
  expect(await listUsage(db)).toEqual([
    { month: "2027-01", kind: "log", mobileBytes: 200, unmeteredBytes: 14 },
  ]);
});
