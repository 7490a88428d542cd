import fc from "fast-check";
import { TICKET_LIMITS } from "../../../core/api/tickets.js";
import { writeDiagnostics } from "../../../src/services/support/diagnosticsReport.js";

const eventWith = (details, source = "device elm327 3fa9") => ({
  at: 0,
  source,
  event: "rate",
  details,
});
const reportOf = (events, privateTexts = []) =>
  writeDiagnostics({ sections: {}, events, privateTexts });

test("it keeps what support needs", () => {
  const report = writeDiagnostics({
    sections: { App: [{ version: "0.1.0", osVersion: "17.5", signedIn: true }], Devices: [] },
    events: [
      eventWith({
        protocol: "elm327",
        hz: 9.9876,
        drops: 3,
        problem: "noData",
        code: "rate_limited",
        ok: false,
      }),
    ],
    privateTexts: [],
  });
  expect(report).toContain("App\nversion=0.1.0 osVersion=17.5 signedIn=true\n\nDevices\nnone");
  expect(report).toContain(
    "device elm327 3fa9 rate protocol=elm327 hz=10 drops=3 problem=noData code=rate_limited ok=false",
  );
});

test("a planted token, coordinates and network names are nowhere in it", () => {
  const token = "q8Zr1vXw-planted_TOKEN_5f1c9aB3kLmN0pQ";
  const report = reportOf(
    [
      eventWith({
        token,
        message: `401 for Bearer ${token}`,
        url: `https://example.com/?key=${token}`,
        [token]: 1,
      }),
      eventWith({
        lat: 52.078611,
        startLon: -1.016944,
        at: "52.078611",
        near: "52.078611,-1.016944",
      }),
      eventWith({
        fix: { lat: 52.078611 },
        line: [52.078611],
        sentence: "$GPRMC,123519,A,5204.717,N",
      }),
      eventWith({
        ssid: "Garage",
        detail: "PaddockClub",
        message: "Could not join Smith Family 5G",
      }),
      eventWith({}, "PaddockClub"),
    ],
    [token, "PaddockClub"],
  );
  expect(report).not.toMatch(/planted|52\.|-1\b|5204|Garage|Paddock|Smith|example/i);
});

test("no random token or precise number gets through under an innocent name", () => {
  const tokens = fc
    .uint8Array({ minLength: 16, maxLength: 48 })
    .map((bytes) => Buffer.from(bytes).toString("hex"));
  fc.assert(
    fc.property(tokens, fc.double({ min: -180, max: 180, noNaN: true }), (token, degrees) => {
      const report = reportOf([
        eventWith({ detail: token, value: degrees, text: degrees.toFixed(5) }),
      ]);
      expect(report).not.toContain(token);
      expect(report).not.toMatch(/\.\d\d/);
    }),
    { seed: 6 },
  );
});

test("a noisy source cannot push out a quiet one, and the whole fits a ticket", () => {
  const noise = Array.from({ length: 5000 }, () => eventWith({ hz: 10 }));
  expect(reportOf([eventWith({ reason: "wrongWay" }, "timing"), ...noise])).toContain("wrongWay");
  const manySources = noise.map((event, index) => ({ ...event, source: `device${index % 500}` }));
  expect(reportOf(manySources).length).toBeLessThanOrEqual(TICKET_LIMITS.diagnosticsChars);
});
