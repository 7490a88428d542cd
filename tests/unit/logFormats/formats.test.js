import { readFileSync } from "node:fs";
import { strToU8, unzipSync, zipSync } from "fflate";
import { LOG_FORMATS } from "../../../core/logFormats/formats/index.js";
import { createLogTiming } from "../../../core/logFormats/logTiming.js";
import { readLog } from "../../../core/logFormats/readLog.js";
import { generateDrive } from "../../../core/timing/generatedDrive.js";
import { distanceM, lineCentre } from "../../../core/utils/geo.js";

// One drive, as each logger would have written it.
const drive = generateDrive({ laps: 2, lengthM: 1000, rateHz: 5, receiver: "external" });
const START = Date.UTC(2025, 5, 21, 10, 15);
const LOCAL_START = new Date(2025, 5, 21, 10, 15).getTime();
const LINE = lineCentre(drive.track.startLine);
const CROSSINGS = [0, 1, 2].map((i) => {
  const { startMs, timeMs } = drive.truth.laps[Math.min(i, 1)];
  return Math.round(startMs + (i > 1 ? timeMs : 0) - drive.fixes[0].tMs);
});
const ROWS = drive.fixes.map(({ tMs: clockMs, lat, lon, speedKph: kph, heading }) => {
  const tMs = Math.round(clockMs - drive.fixes[0].tMs);
  const lap = CROSSINGS.filter((ms) => ms <= tMs).length;
  const iso = new Date(START + tMs).toISOString();
  return {
    ...{ tMs, lat, lon, kph, heading, lap, iso, s: tMs / 1000, mph: kph / 1.609344, ms: kph / 3.6 },
    inLapMs: lap && tMs - CROSSINGS[lap - 1],
    hhmmss: iso.slice(11, 23).replaceAll(":", ""),
  };
});

const table = (head, cellsOf, delimiter = ",") =>
  Buffer.from([...head, ...ROWS.map((row, i) => cellsOf(row, i).join(delimiter)), ""].join("\r\n"));
const bytesOf = (Type, values) => new Uint8Array(Type.from(values).buffer);

const rczArrays = (folder, rows) => {
  const times = bytesOf(
    BigInt64Array,
    rows.map(({ tMs }) => BigInt(START + tMs)),
  );
  return {
    [`${folder}channel_1_100_0_1_1`]: times,
    [`${folder}channel_1_100_0_3_1`]: bytesOf(
      Int32Array,
      rows.flatMap((r) => [r.lat * 6e6, r.lon * 6e6]),
    ),
    [`${folder}channel_1_100_0_4_0`]: bytesOf(
      Int32Array,
      rows.map((r) => r.ms * 1000),
    ),
    [`${folder}channel_5_200_10024_1_1`]: [times, { level: 0 }],
    [`${folder}channel2_5_200_10024_10024_3`]: bytesOf(
      Float64Array,
      rows.map(() => 4000),
    ),
  };
};
const RCZ = zipSync({
  "session.json": strToU8(
    JSON.stringify({
      trackName: "Hill",
      laps: CROSSINGS.map((ms, i) => ({
        startTimestamp: START + ms,
        finishTimestamp: CROSSINGS[i + 1] && START + CROSSINGS[i + 1],
        isInvalid: i === 1,
      })),
    }),
  ),
  ...rczArrays("resume_1/", ROWS.slice(300)),
  ...rczArrays("", ROWS.slice(0, 300)),
});

const FILES = {
  trackaddict: {
    bytes: table(
      [
        "# RaceRender Data: TrackAddict",
        `# End Point: ${LINE.lat}, ${LINE.lon}  @ -1.00 deg`,
        '"Time","UTC Time","GPS_Update","Latitude","Longitude","Speed (MPH)","Brake (calculated)","Engine Coolant Temp (F) *OBD"',
      ],
      (r) => [
        ...[r.s, START / 1000 + r.s, 1, r.lat, r.lon, r.mph, 1, `212\n# Note\n${r.s + 0.1}`],
        ...[START / 1000 + r.s + 0.1, 0, r.lat, r.lon, r.mph, 1, 212],
      ],
    ),
    channels: { coolantC: 100 },
  },
  aim: {
    bytes: table(
      [
        '"Format","AiM CSV File"\n"Session","Hill"\n"Date","Saturday, June 21, 2025"\n"Time","10:15 AM"',
        `"Beacon Markers",${[...CROSSINGS, ROWS.at(-1).tMs].map((ms) => `"${ms / 1000}"`)}\n`,
        '"Time","GPS Speed","GPS Heading","GPS Latitude","GPS Longitude","Water Temp"\n"s","mph","deg","deg","deg","°F"\n',
      ],
      (r) =>
        [r.s, r.mph, r.heading - (r.heading > 180 ? 360 : 0), r.lat, r.lon, 212].map(
          (v) => `"${v}"`,
        ),
    ),
    channels: { coolantC: 100 },
    facts: { startedAt: LOCAL_START, venue: "Hill" },
  },
  racebox: {
    bytes: table(["Record,Time,Latitude,Longitude,Speed,GForceX,Lap"], (r, i) => [
      i + 1,
      r.iso,
      r.lat,
      r.lon,
      r.mph,
      0,
      r.lap,
    ]),
    channels: { longitudinalG: 0 },
  },
  racecapture: {
    bytes: table(
      [
        '"Interval"|"ms"|0|0|1,"Utc"|"ms"|0|0|1,"OilPress"|"PSI"|0|150|1,"Latitude"|"Degrees"|0|0|10,"Longitude"|"Degrees"|0|0|10,"Speed"|"MPH"|0|150|10,"LapCount"|""|0|0|10',
      ],
      (r, i) => [
        9000 + r.tMs,
        START + r.tMs - (i % 2) * 700,
        i % 5 ? "" : 145.038,
        r.lat,
        r.lon,
        r.mph,
        r.lap,
      ],
    ),
    channels: { oilBar: expect.closeTo(10) },
  },
  racechrono: {
    bytes: table(
      [
        'This file is created using RaceChrono\nTrack name,"Hill, east"\n',
        "Time (s),Lap #,Speed (m/s) *obd,Speed (m/s),Latitude (deg),Longitude (deg),Brake pressure (kPa) *canbus",
      ],
      (r) => [(START + r.tMs) / 1000, r.lap || "", 10, r.ms, r.lat, r.lon, 2500],
    ),
    channels: { wheelSpeedKph: 36, brakeBar: 25 },
    facts: { venue: "Hill, east" },
  },
  rcz: {
    bytes: RCZ,
    channels: { rpm: 4000 },
    facts: { venue: "Hill", rulings: [{ startMs: CROSSINGS[1], valid: false }] },
  },
  gpx: {
    bytes: table(
      [
        `<gpx><metadata><time>2020-01-01T00:00:00Z</time></metadata><wpt lat="${LINE.lat}" lon="${LINE.lon}"><name>Start</name></wpt>`,
      ],
      (r) => [
        `<trkpt lon='${r.lon}'\n lat='${r.lat}'><ele>12</ele><time>${r.iso}</time><extensions><x:speed>${r.ms}</x:speed></extensions></trkpt>`,
      ],
    ),
    channels: { altitudeM: 12 },
  },
  tesla: {
    bytes: table(
      [
        "Lap,Elapsed Time (ms),Speed (MPH),Latitude (decimal),Longitude (decimal),Yaw Rate (rad/s),State of Charge (%),Tire Pressure Front Left (bar),Battery Temp (%)",
      ],
      (r) => [r.lap, r.inLapMs, r.mph, r.lat, r.lon, Math.PI / 2, 96, 0, 0.5],
    ),
    channels: { yawRateDps: 90, State_of_Charge: 96, Battery_Temp: 50 },
    facts: { startedAt: LOCAL_START },
  },
  porsche: {
    bytes: table(
      [
        "File created at 2025-06-21 10:14:00 -0600\n[header]\nvelocity kmh\n[comments]\n(c) Porsche _Track Precision App",
        `[laptiming]\nStart\t${[0.003, -0.003].map((by) => `${by - LINE.lon * 60} ${by + LINE.lat * 60}`).join(" ")}`,
        "[column names]\ntime\nlat\nlong\nvelocity\nheading\npedal\ntire pressure front left\n[data]",
      ],
      (r) => [r.hhmmss, r.lat * 60, -r.lon * 60, r.ms, 102, 0.5, 3276.8],
      " ",
    ),
    channels: { pedalPct: 50 },
    facts: {
      startedAt: START + 6 * 3_600_000,
      notes: [expect.stringContaining("they are m/s"), expect.stringContaining("headings")],
    },
  },
  porschecsv: {
    bytes: table(["laptime,pedalForce,speed,timestamp,latitude,longitude"], (r) => [
      r.inLapMs,
      0.5,
      r.kph,
      START + r.tMs,
      r.lat,
      r.lon,
    ]),
    channels: { pedalPct: 50 },
  },
  table: {
    bytes: table(
      ["DATE;TIME;LAPINDEX;LATITUDE;N/S;LONGITUDE;E/W;SPEED_MPH;RPM"],
      (r) => [
        ...["21-JUN-25", r.iso.slice(11, 23), 380 + r.lap],
        ...[
          Math.abs(r.lat),
          r.lat < 0 ? "S" : "N",
          Math.abs(r.lon),
          r.lon < 0 ? "W" : "E",
          r.mph,
          "4,000",
        ],
      ],
      ";",
    ),
    channels: { rpm: 4000 },
    facts: { startedAt: LOCAL_START },
  },
};

const topSpeed = (fixes) => Math.max(...fixes.map(({ speedKph }) => speedKph));

test.each(Object.keys(FILES))("%s gives the laps, speeds, channels, date and line", (format) => {
  const { bytes, channels, facts } = FILES[format];
  const log = readLog(bytes, { name: "telemetry-v1-2025-06-21-10_15_00.csv" });
  expect(log).toMatchObject({ format, startedAt: START, ...facts });
  expect(log.channelRows[0].channels).toEqual(channels);
  expect(topSpeed(log.fixes)).toBeCloseTo(topSpeed(drive.fixes), 1);
  expect(distanceM(lineCentre(log.track.startLine), LINE)).toBeLessThan(5);

  const timing = createLogTiming(log.track);
  log.fixes.forEach(timing.addFix);
  expect(timing.finish().laps.map(({ timeMs }) => timeMs)).toEqual(
    drive.truth.laps.map(({ timeMs }) => expect.closeTo(timeMs, -2)),
  );
});

test("every format has a file above, or is read in readLog.test.js", () => {
  expect(LOG_FORMATS.map(({ id }) => id).sort()).toEqual(
    [...Object.keys(FILES), "csv", "gnss", "vbo"].sort(),
  );
});

test("the manual lists every format", () => {
  const manual = readFileSync("docs/file-formats.md", "utf8").toLowerCase();
  expect(LOG_FORMATS.filter(({ name }) => !manual.includes(`| ${name.toLowerCase()} `))).toEqual(
    [],
  );
});

test.each([
  ["time", (r) => r.s, null],
  ["time", (r) => r.tMs, null],
  ["Time [us]", (r) => r.tMs * 1000, null],
  ["utc", (r) => r.hhmmss, null],
  ["Time", (r) => r.iso.slice(14, 23), null],
  ["timestamp", (r) => (START + r.tMs) / 1000, START],
  ["time", (r) => (START + r.tMs) * 1e6, START],
  ["Date time", (r) => `21.06.2025 12${r.iso.slice(13, 23)} +02:00`, START],
])("any CSV's clock is read: %s, form %#", (label, timeOf, startedAt) => {
  const log = readLog(table([`${label},gps_lat,gps_lng`], (r) => [timeOf(r), r.lat, r.lon]));
  expect(log.fixes.map(({ tMs }) => tMs)).toEqual(ROWS.map(({ tMs }) => tMs));
  expect(log.startedAt).toBe(startedAt);
});

test("lap numbers that open in one place and close in another give a start and a finish", () => {
  const [from, to] = [ROWS[60], ROWS[160]];
  const { track } = readLog(
    table(["time,lat,lon,lap"], (r) => [r.s, r.lat, r.lon, Number(r.s >= from.s && r.s < to.s)]),
  );
  expect(distanceM(lineCentre(track.startLine), from)).toBeLessThan(6);
  expect(distanceM(lineCentre(track.finishLine), to)).toBeLessThan(6);
});

describe("against the path", () => {
  const readWith = (labels, cellsOf) =>
    readLog(table([`time,lat,lon,${labels}`], (r, i) => [r.s, r.lat, r.lon, ...cellsOf(r, i)]));

  test.each([
    ["speed", "speedKph", (r) => r.kph * 10],
    ["heading", "heading", (r) => Math.min(r.heading, 360 - r.heading)],
    ["heading", "heading", (r) => (r.heading * Math.PI) / 180],
  ])("a %s that does not fit is left out, with a note (%#)", (label, field, valueOf) => {
    const { fixes, notes } = readWith(label, (r) => [valueOf(r)]);
    expect(new Set(fixes.map((fix) => fix[field]))).toEqual(new Set([null]));
    expect(notes).toEqual([expect.stringContaining(`${label}s do not match`)]);
  });

  test.each([
    ["degrees, east positive", 1, 1],
    ["degrees, west positive", 1, -1],
    ["minutes, east positive", 60, 60],
  ])("a VBO in %s lies where it was driven", (_name, north, east) => {
    const head = ["[column names]\ntime lat long velocity heading\n[data]"];
    const log = readLog(
      table(head, (r) => [r.hhmmss, r.lat * north, r.lon * east, r.kph, r.heading], " "),
    );
    expect(distanceM(log.fixes[0], ROWS[0])).toBeLessThan(0.01);
    expect(log.notes).toEqual([]);
  });

  // To the left, in m/s².
  const cornering = (r, i) => {
    const turn = (ROWS[i - 1] ?? r).heading - (ROWS[i + 1] ?? r).heading;
    return (r.ms * Math.sin((turn * Math.PI) / 180)) / 0.4;
  };
  const gaining = (r, i) => ((ROWS[i + 1] ?? r).ms - (ROWS[i - 1] ?? r).ms) / 0.4;

  test.each([
    ["longitudinalG", (r, i) => gaining(r, i) / 9.8],
    ["lateralG", (r, i) => cornering(r, i) / 9.8],
    ["yawRateDps", (r, i) => (57 * cornering(r, i)) / (r.ms + 1)],
    ["steeringDeg", (r, i) => 40 + (2000 * cornering(r, i)) / (r.ms + 1) ** 2],
  ])("%s gets our sign, whichever the logger gave it", (name, valueOf) => {
    for (const sign of [1, -1]) {
      const { channelRows } = readWith(name, (r, i) => [sign * valueOf(r, i)]);
      const misses = ROWS.map((r, i) => Math.abs(channelRows[i].channels[name] - valueOf(r, i)));
      expect(Math.max(...misses)).toBe(0);
    }
  });

  test("cornering in m/s² on the forward axis becomes lateral g", () => {
    const { channelRows } = readWith("AccelX,AccelY", (r, i) => [cornering(r, i), 0]);
    expect(channelRows.map(({ channels }) => channels)).toEqual(
      ROWS.map((r, i) => ({
        lateralG: expect.closeTo(cornering(r, i) / 9.80665),
        longitudinalG: 0,
      })),
    );
  });

  test("a position that a fast logger writes again is one fix", () => {
    const fixOf = (i) => ROWS[i - (i % 5)];
    const { fixes } = readLog(table(["time,lat,lon"], (r, i) => [r.s, fixOf(i).lat, fixOf(i).lon]));
    expect(fixes).toHaveLength(Math.ceil(ROWS.length / 5));
  });
});

test("RaceChrono's interpolated rows give channels, but no fixes", () => {
  const head = ["timestamp,fragment_id,latitude,longitude,device_update_rate,rpm"];
  const log = readLog(table(head, (r) => [(START + r.tMs) / 1000, 0, r.lat, r.lon, 1, 900]));
  expect([log.fixes.length, log.channelRows.length]).toEqual([
    Math.ceil(ROWS.length / 5),
    ROWS.length,
  ]);
});

test("TrackAddict's segment mode has fewer values than headings, and its one mark is no line", () => {
  const head = [
    "# RaceRender Data",
    "Time,Lap,Predicted Lap Time,Predicted vs Best Lap,Latitude,Longitude,Altitude (m),Heading,OBD_Update,RPM *OBD",
  ];
  const log = readLog(
    table(head, (r, i) => [
      r.s * 10,
      Number(i > 5),
      r.lat,
      r.lon,
      10,
      r.heading,
      ...(i < 200 ? [1, 900] : []),
    ]),
  );
  expect(log.fixes[0]).toMatchObject({ lat: ROWS[0].lat, lon: ROWS[0].lon });
  expect([log.track, log.notes]).toEqual([null, []]);
});

test("a Tesla log whose clock never starts is refused", () => {
  const head = ["Lap,Elapsed Time (ms),Latitude (decimal),Longitude (decimal),Power Level (KW)"];
  expect(() => readLog(table(head, (r) => [0, 0, r.lat, r.lon, 5]))).toThrow("has no times");
  expect(() => readLog(Buffer.from(head[0]))).toThrow("no GPS positions");
});

describe("a zip", () => {
  const withStatedSize = (byteCount) => {
    const bytes = Buffer.from(RCZ);
    bytes.writeUInt32LE(byteCount, bytes.lastIndexOf("PK\x01\x02") + 24);
    return bytes;
  };

  test.each([
    ["that expands past the limit", withStatedSize(3e9), "expands to 3001 MB"],
    ["that understates its size", withStatedSize(8), "cut off or damaged"],
    ["that is cut off", RCZ.subarray(0, -40), "cut off or damaged"],
    ["of a vehicle profile", zipSync({ "vehicleProfile.json": strToU8("{}") }), "vehicle profile"],
    [
      "of anything else",
      zipSync({ "xl/workbook.xml": strToU8("<a/>") }),
      "zip archive or a workbook",
    ],
  ])("%s is refused", (_name, bytes, cause) => {
    expect(() => readLog(bytes)).toThrow(cause);
  });

  test.each([
    ["session.json", 0, "timing lines are damaged"],
    ["channel_1_100_0_3_1", 2, "2 rows were left out"],
  ])("whose %s is cut short costs only what is missing", (name, rowsLost, note) => {
    const entries = unzipSync(RCZ);
    const { fixes, notes } = readLog(zipSync({ ...entries, [name]: entries[name].slice(0, -12) }));
    expect([fixes.length, notes]).toEqual([
      ROWS.length - rowsLost,
      [expect.stringContaining(note)],
    ]);
  });
});
