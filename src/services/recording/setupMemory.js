import { DEFAULT_CHOICES, driverChoicesSchema } from "../../../core/model/session.js";
import { findChosenLap } from "../logbook/references.js";
import { listSessions } from "../logbook/sessions.js";
import { findVehicle, getVehicle, vehicleNamed } from "../logbook/vehicles.js";
import { defineSetting } from "../settingsService.js";

/** The choices of the last Session setup. Its `reference` is the one for a track not driven yet. */
export const lastSetup = defineSetting("lastSetup", {
  ...DEFAULT_CHOICES,
  vehicleId: null,
  deviceIds: [],
  reference: "sessionBest",
  // Going public is decided each time, so this is never changed.
  liveStream: false,
});

/** By track and vehicle, and by vehicle. */
const referenceChoices = defineSetting("referenceChoices", {});
const vehicleAlarms = defineSetting("vehicleAlarms", {});
const vehicleRaces = defineSetting("vehicleRaces", {});

/** A race is a lineup's `drivers` and `owner`, with any of the rules in a session's options. */
export const NO_RACE = { drivers: [], owner: null };

const ONE_TRACK_REFERENCES = ["lap", "target"];

const update = (setting, changes) => setting.set({ ...setting.get(), ...changes });

/** A vehicle's own keys come first, then those of the vehicles that were merged into it. */
const keysOf = async (db, { track, vehicleName }) => {
  const vehicleKeys = (await findVehicle(db, vehicleName))?.ids ?? [vehicleName.trim()];
  return { vehicleKeys, outingKeys: vehicleKeys.map((key) => `${track?.id ?? ""} ${key}`) };
};

const firstKept = (setting, keys) => keys.map((key) => setting.get()[key]).find(Boolean);

/** What the vehicle of the last Session setup is called now. */
export const recallVehicleName = async (db) =>
  (await getVehicle(db, lastSetup.get().vehicleId))?.name ?? "";

/** Version 0.1.0 stored that vehicle's name. If it has been renamed since, its session knows it. */
export const upgradeLastSetup = async (db) => {
  const { vehicleName, ...choices } = lastSetup.get();
  if (!vehicleName) return;
  const [last] = await listSessions(db, { kinds: ["live"], limit: 1 });
  const vehicle =
    (await findVehicle(db, vehicleName)) ??
    (await getVehicle(db, last?.vehicleId)) ??
    (await vehicleNamed(db, vehicleName));
  await lastSetup.set({ ...choices, vehicleId: vehicle?.id ?? null });
};

/** Keeps one of the driver's choices at once, so that a demo drive can be used to try it. */
export const rememberChoice = async (name, value) =>
  name in DEFAULT_CHOICES && update(lastSetup, { [name]: value });

/** A demo and a replay are shown and spoken as the driver's own sessions are. */
export const playbackChoices = () =>
  driverChoicesSchema.omit({ logOnly: true, camera: true }).parse(lastSetup.get());

export const rememberSetup = async (db, setup) => {
  const { track, deviceIds } = setup;
  const { reference, referenceLapId, targetMs, alarmLimits } = setup.options;
  const { vehicleKeys, outingKeys } = await keysOf(db, setup);
  const [[vehicleKey], [outingKey]] = [vehicleKeys, outingKeys];
  const general = ONE_TRACK_REFERENCES.includes(reference) ? {} : { reference };
  await Promise.all([
    update(lastSetup, { vehicleId: vehicleKey || null, deviceIds, ...general }),
    update(vehicleAlarms, { [vehicleKey]: alarmLimits }),
    update(vehicleRaces, { [vehicleKey]: setup.race }),
    track?.id && update(referenceChoices, { [outingKey]: { reference, referenceLapId, targetMs } }),
  ]);
};

/**
 * What was last used on this track in this vehicle: `alarmLimits`, `race`, and `against` as
 * `{reference, targetMs, lap}`. A chosen lap that has been deleted since is forgotten.
 */
export const recallSetup = async (db, outing) => {
  const { vehicleKeys, outingKeys } = await keysOf(db, outing);
  const usual = { reference: lastSetup.get().reference };
  const { referenceLapId, ...against } = firstKept(referenceChoices, outingKeys) ?? usual;
  const lap = referenceLapId && (await findChosenLap(db, referenceLapId));
  return {
    against: lap === null ? usual : { ...against, lap },
    alarmLimits: firstKept(vehicleAlarms, vehicleKeys) ?? {},
    race: firstKept(vehicleRaces, vehicleKeys) ?? NO_RACE,
  };
};
