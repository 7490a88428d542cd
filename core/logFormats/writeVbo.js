const UNKNOWN = -1;

const signed = (value) => `${value < 0 ? "-" : "+"}${Math.abs(value).toFixed(6).padStart(12, "0")}`;
const position = (lat, lon) => `${signed(lat * 60)} ${signed(-lon * 60)}`;
const timeOfDay = (epochMs) => new Date(epochMs).toISOString().slice(11, 23).replace(/:/g, "");

const gate = (kind, { aLat, aLon, bLat, bLon }, name) =>
  `${kind} ${position(aLat, aLon)} ${position(bLat, bLon)} ¬ ${name}`;

const trackRows = (track) =>
  track?.startLine
    ? [
        `Venue : ${track.name.replace(/\s+/g, " ")}`,
        ...(track.lengthM ? [`Track length m : ${track.lengthM}`] : []),
        "",
        "[laptiming]",
        gate("Start", track.startLine, "Start / Finish"),
        ...track.sectorLines.map((line, index) => gate("Split", line, `Split ${index + 1}`)),
      ]
    : [];

// A VBO row has no empty cell, so a channel keeps its last value until it is next measured.
const holdValues = ({ tMs, values }) => {
  let index = 0;
  return (time) => {
    while (tMs[index + 1] <= time) index += 1;
    return values[index];
  };
};

/** A session as a VBO file: one row for each fix. `channels` is `{name: {tMs, values}}`. */
export const writeVbo = ({ startedAt, track, fixes, channels }) => {
  const names = Object.keys(channels);
  const readers = names.map((name) => holdValues(channels[name]));
  const firstFix = new Date(startedAt + (fixes[0]?.tMs ?? 0)).toISOString();
  const date = firstFix.slice(0, 10).split("-").reverse().join("/");

  const rows = fixes.map((fix) =>
    [
      timeOfDay(startedAt + fix.tMs),
      position(fix.lat, fix.lon),
      fix.speedKph ?? UNKNOWN,
      fix.heading ?? UNKNOWN,
      fix.accuracyM ?? UNKNOWN,
      ...readers.map((valueAt) => valueAt(fix.tMs)),
    ].join(" "),
  );
  return [
    `File created on ${date} @ ${firstFix.slice(11, 19)}`,
    "",
    "[header]",
    ...["time", "latitude", "longitude", "velocity kmh", "heading", "accuracy", ...names],
    "",
    "[comments]",
    ...trackRows(track),
    "",
    "[column names]",
    ["time lat long velocity heading accuracy", ...names].join(" "),
    "",
    "[data]",
    ...rows,
    "",
  ].join("\r\n");
};
