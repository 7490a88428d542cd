import { startingLineup } from "../../core/model/lineup.js";
import { PRIVATE_SESSION_TABLES, TABLES } from "../../src/services/cloud/backup/backedUp.js";
import { DEFAULT_LAYOUT, saveLayout } from "../../src/services/logbook/analysisLayouts.js";
import { noteCameraStart } from "../../src/services/logbook/clips.js";
import { markGap } from "../../src/services/logbook/gaps.js";
import { listLaps, overruleLap } from "../../src/services/logbook/laps.js";
import { saveMathChannel } from "../../src/services/logbook/mathChannels.js";
import { getSession, updateSession } from "../../src/services/logbook/sessions.js";
import { saveTrack } from "../../src/services/logbook/tracks.js";
import { updateVehicle, vehicleNamed } from "../../src/services/logbook/vehicles.js";
import { saveFilmedDrive } from "./cloudRig.js";

const FILM = Buffer.from("a clip's bytes");
export const HALF = { id: "half", name: "half", expression: "speedKph / 2", unit: "" };
const SESSION_TABLES = [
  "sessions",
  "laps",
  "gaps",
  "sampleBlocks",
  "clips",
  ...PRIVATE_SESSION_TABLES,
];
export const BACKED_UP = [...SESSION_TABLES, ...Object.keys(TABLES)];

// So that a column which is added later is tested too.
const fillUnusedColumns = async (db, table) => {
  const row = await db.selectFrom(table).selectAll().executeTakeFirst();
  const { columns } = (await db.introspection.getTables()).find(({ name }) => name === table);
  for (const { name, dataType } of columns) {
    if (dataType === "TEXT" && !row[name])
      await db.updateTable(table).set(name, '"secret"').execute();
  }
};

/** A row in every table that is backed up. What no teammate may see says "secret". */
export const fillLogbook = async (phone) => {
  const { db, settings } = phone;
  const id = await saveFilmedDrive(phone, FILM);
  const vehicle = await vehicleNamed(db, "Röadster 🏁");
  await updateVehicle(db, { ...vehicle, notes: "secret pressures" });
  await updateSession(db, id, {
    vehicleId: vehicle.id,
    notes: "secret line",
    conditions: "wet",
    lineup: startingLineup({ drivers: ["Ana", "Ben"], owner: "Ana" }),
    options: { referenceLapId: "secret" },
    deviceIds: ["secret"],
  });
  await overruleLap(db, (await listLaps(db, id))[0].id, false);
  await markGap(db, id, { deviceId: "obd", startMs: 5000, endMs: 9000 });
  await noteCameraStart(db, { sessionId: id, deviceId: "secret", offsetMs: 40 });
  await db.updateTable("clips").set({ name: "secret.mp4" }).execute();
  await saveTrack(db, (await getSession(db, id)).track);
  await saveMathChannel(db, HALF);
  await saveLayout(db, { ...DEFAULT_LAYOUT, name: "A/B & more?", channelIds: [HALF.id] });
  await fillUnusedColumns(db, "sessions");
  settings.set("units", "imperial");
  settings.set("serverUrl", "https://phone-only.invalid");
  settings.set("dataPolicy", {
    monthlyCapBytes: 5e8,
    networks: { "wifi:phone-only": "unmetered" },
  });
  return id;
};

/** Each backed-up table's rows, but for the ids and file names that a phone makes for itself. */
export const contentsOf = async ({ db }) => {
  const contents = {};
  for (const table of BACKED_UP) {
    const rows = await db.selectFrom(table).selectAll().execute();
    const own = { sampleBlocks: { id: 0 }, clips: { fileUri: "" } }[table];
    contents[table] = rows
      .map((row) => JSON.stringify({ ...row, ...own, track: undefined }))
      .sort();
  }
  return contents;
};
