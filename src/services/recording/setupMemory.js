import { DEFAULT_CHOICES, driverChoicesSchema } from "../../../core/model/session.js";
import { findChosenLap } from "../logbook/references.js";
import { findVehicle } from "../logbook/vehicles.js";
import { defineSetting } from "../settingsService.js";

/** The choices of the last Session setup. Its `reference` is the one for a track not driven yet. */
export const lastSetup = defineSetting("lastSetup", {
  ...DEFAULT_CHOICES,
  vehicleName: "",
  deviceIds: [],
  reference: "sessionBest",
  // Going public is decided each time, so this is never changed.
  liveStream: false,
});

/** By track and vehicle, and by vehicle. */
const referenceChoices = defineSetting("referenceChoices", {});
const vehicleAlarms = defineSetting("vehicleAlarms", {});

const ONE_TRACK_REFERENCES = ["lap", "target"];

const update = (setting, changes) => setting.set({ ...setting.get(), ...changes });

const keysOf = async (db, { track, vehicleName }) => {
  const vehicleKey = (await findVehicle(db, vehicleName))?.id ?? vehicleName.trim();
  return { vehicleKey, outingKey: `${track?.id ?? ""} ${vehicleKey}` };
};

/** Keeps one of the driver's choices at once, so that a demo drive can be used to try it. */
export const rememberChoice = async (name, value) =>
  name in DEFAULT_CHOICES && update(lastSetup, { [name]: value });

/** A demo and a replay are shown and spoken as the driver's own sessions are. */
export const playbackChoices = () =>
  driverChoicesSchema.omit({ logOnly: true, camera: true }).parse(lastSetup.get());

export const rememberSetup = async (db, setup) => {
  const { track, vehicleName, deviceIds } = setup;
  const { reference, referenceLapId, targetMs, alarmLimits } = setup.options;
  const { vehicleKey, outingKey } = await keysOf(db, setup);
  const general = ONE_TRACK_REFERENCES.includes(reference) ? {} : { reference };
  await Promise.all([
    update(lastSetup, { vehicleName, deviceIds, ...general }),
    update(vehicleAlarms, { [vehicleKey]: alarmLimits }),
    track?.id && update(referenceChoices, { [outingKey]: { reference, referenceLapId, targetMs } }),
  ]);
};

/**
 * What was last used on this track in this vehicle: `alarmLimits`, and `against` as
 * `{reference, targetMs, lap}`. A chosen lap that has been deleted since is forgotten.
 */
export const recallSetup = async (db, outing) => {
  const { vehicleKey, outingKey } = await keysOf(db, outing);
  const usual = { reference: lastSetup.get().reference };
  const { referenceLapId, ...against } = referenceChoices.get()[outingKey] ?? usual;
  const lap = referenceLapId && (await findChosenLap(db, referenceLapId));
  return {
    against: lap === null ? usual : { ...against, lap },
    alarmLimits: vehicleAlarms.get()[vehicleKey] ?? {},
  };
};
