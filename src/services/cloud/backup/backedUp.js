// What is backed up. Rows are copied whole, so a new column needs no change here.

/**
 * Tables with one item for each row. `key` says what makes two phones' rows the same thing, and
 * `where` which rows are the driver's.
 */
export const TABLES = {
  vehicles: { key: "id", title: "name" },
  tracks: {
    key: "id || ' ' || origin",
    title: "json_extract(packed, '$.name')",
    where: "origin in ('own', 'learned')",
  },
  mathChannels: { key: "name", title: "name" },
  analysisLayouts: { key: "name", title: "name" },
};

/** Tables whose rows go with their session. Like its other columns, they reach no teammate. */
export const PRIVATE_SESSION_TABLES = ["cameraStarts"];

/** Every setting is backed up, but for these: `true` for all of one, or else some of its fields. */
export const PHONE_ONLY_SETTINGS = {
  serverUrl: true,
  welcomeSeen: true,
  "streaming.lastKnownSetup": true,
  "streaming.nextLink": true,
  "streaming.lastStream": true,
  dataPolicy: ["networks", "mobileDataPaused"],
  lastSetup: ["deviceIds", "vehicleId", "vehicleName", "liveStream"],
};

/** Settings with an entry for each track, vehicle or adapter. Two phones' entries are joined. */
export const KEYED_SETTINGS = ["referenceChoices", "vehicleAlarms", "vehicleRaces", "carSetups"];
