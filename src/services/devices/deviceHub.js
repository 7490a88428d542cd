import { EventEmitter } from "eventemitter3";
import { DeviceError } from "../../../core/devices/deviceError.js";
import { PROTOCOLS } from "../../../core/devices/protocolTable.js";
import { createSimulatedDevice } from "../../../core/devices/simulators/simulatedDevice.js";
import { DEFAULT_CAR_SETUP } from "../../../core/model/carSetup.js";
import { MAX_DEVICES, PHONE_ID } from "./deviceRecords.js";
import { createSupervisedDevice } from "./supervisedDevice.js";
import { createWifiNetworks } from "./wifiNetworks.js";

// A connection outlives its last holder for a while, so moving between screens does not drop it.
const LINGER_MS = 10_000;
const MEASURE_MS = 2500;
const CHECK_LIMIT_MS = 20_000;

const PHONE = {
  id: PHONE_ID,
  type: "phone",
  protocol: "phone",
  name: "Phone",
  transport: "internal",
  address: "",
  options: {},
};

/** The name under which a device's events are in the diagnostic log. */
export const diagnosticSource = ({ id, protocol }) =>
  id === PHONE_ID ? "device phone" : `device ${protocol} ${id.slice(0, 4)}`;

/**
 * The paired devices. One is connected while anything holds it: a screen, a session or a download.
 * Emits `records`, `added`, `status` and `wifi` through `events`.
 */
export const createDeviceHub = ({ store, transports, clock, log, playback, onCarSetup }) => {
  const events = new EventEmitter();
  const entries = new Map();
  const networks = createWifiNetworks(transports.wifi, () => events.emit("wifi"));

  const entryFor = (id) => {
    if (!entries.has(id)) throw new DeviceError("forgotten");
    return entries.get(id);
  };

  const register = (record) => {
    const protocol = PROTOCOLS[record.protocol];
    const { simulated, variant } = record.options;
    const simulator =
      simulated &&
      protocol.createSimulator({ clock, playback, ...protocol.variants?.[variant]?.options });
    const simulation = simulator ? createSimulatedDevice({ clock, simulator }) : null;
    const device = createSupervisedDevice({
      record,
      protocol,
      clock,
      transports: { ...transports, wifi: networks.transport, ...simulation?.transports },
      log: (event, details) => log(diagnosticSource(record), event, details),
      prepare: (isFirst) => !simulation && networks.enter(record, isFirst),
    });
    device.onStatus(() => events.emit("status"));
    entries.set(record.id, { record, device, simulation, holders: 0, stopLingering: null });
  };

  const disconnect = ({ device, record, stopLingering }) => {
    stopLingering?.();
    device.disconnect();
    networks.exit(record);
  };

  const hold = (id) => {
    const entry = entryFor(id);
    let isHeld = true;
    entry.holders++;
    entry.stopLingering?.();
    entry.device.connect();
    const release = () => {
      if (isHeld && --entry.holders === 0) {
        entry.stopLingering = clock.after(LINGER_MS, () => disconnect(entry));
      }
      isHeld = false;
    };
    return { device: entry.device, release };
  };

  const update = async (id, changes) => {
    const { record } = entryFor(id);
    await store.save({ ...record, ...changes });
    Object.assign(record, changes);
    events.emit("records");
  };

  const add = async (details) => {
    const twin = records().find(
      ({ address, options }) =>
        address === details.address && (options.ssid ?? "") === (details.options.ssid ?? ""),
    );
    if (twin) throw new DeviceError("alreadyAdded");
    if (entries.size > MAX_DEVICES) throw new DeviceError("tooMany");
    const record = {
      ...details,
      id: transports.newId(),
      type: PROTOCOLS[details.protocol].type,
      lastStatus: "disconnected",
      rateHz: 0,
      addedAt: clock.wallNow(),
    };
    await store.save(record);
    register(record);
    events.emit("records");
    events.emit("added", record.id);
    return record.id;
  };

  /** Changes how a device is reached, and tries the new way at once if it is held. */
  const reconfigure = async (id, details) => {
    const entry = entryFor(id);
    disconnect(entry);
    try {
      await update(id, { ...details, options: { ...entry.record.options, ...details.options } });
    } finally {
      if (entry.holders > 0) entry.device.connect();
    }
  };

  // In turn, so that each of several quick edits builds on the one before.
  let carTurn = Promise.resolve();
  /** Saves `change(setup)` as the device's CarSetup. A connected adapter follows it at once. */
  const changeCarSetup = (id, change) => {
    const changing = carTurn.then(async () => {
      const { record, device } = entryFor(id);
      const car = change(record.options.car ?? DEFAULT_CAR_SETUP);
      await update(id, { options: { ...record.options, car } });
      device.forgetValues();
      await onCarSetup?.(record);
    });
    carTurn = changing.catch(() => {});
    return changing;
  };

  const forget = async (id) => {
    const entry = entryFor(id);
    await store.remove(id);
    disconnect(entry);
    entries.delete(id);
    events.emit("records");
  };

  /** Connects now and measures. Resolves to the device's snapshot. */
  const check = async (id) => {
    const { device, release } = hold(id);
    const endMs = clock.now() + CHECK_LIMIT_MS;
    const wait = (ms) => new Promise((resolve) => clock.after(ms, resolve));
    while (device.status() === "connecting" && clock.now() < endMs) await wait(250);
    if (device.status() === "connected") await wait(MEASURE_MS);
    const snapshot = device.snapshot();
    release();
    log(diagnosticSource(entryFor(id).record), "checked", {
      hz: snapshot.rateHz,
      status: snapshot.status,
    });
    if (id !== PHONE_ID) await update(id, { lastStatus: snapshot.status, rateHz: snapshot.rateHz });
    return snapshot;
  };

  const records = () => [...entries.values()].map(({ record }) => ({ ...record }));

  // A typed address may be on the paddock's own network; a factory address is on the device's.
  const isOnOwnNetwork = ({ record: { protocol, address, options }, device, simulation }) =>
    !simulation &&
    device.controls() !== null &&
    Boolean(options.ssid || address.startsWith(`${PROTOCOLS[protocol].wifi?.host}:`));

  register(PHONE);
  let loading = null;

  return {
    events,
    /** Resolves once the stored devices are known. */
    load: () =>
      (loading ??= store.list().then((stored) => {
        stored.filter(({ protocol }) => PROTOCOLS[protocol]).forEach(register);
        events.emit("records");
      })),
    records,
    hold,
    add,
    rename: (id, name) => update(id, { name }),
    reconfigure,
    changeCarSetup,
    /** What a channel that is being edited reads now. Null ends the preview. */
    preview: (id, channel) => entries.get(id)?.device.controls()?.preview?.(channel) ?? null,
    forget,
    check,
    snapshots: () =>
      Object.fromEntries(
        [...entries].map(([id, { device, simulation }]) => [
          id,
          { ...device.snapshot(), faults: simulation?.faults() ?? [] },
        ]),
      ),
    setFault: (id, fault, isOn) => {
      entryFor(id).simulation.setFault(fault, isOn);
      events.emit("status");
    },
    isOnDeviceWifi: () => networks.isJoined() || [...entries.values()].some(isOnOwnNetwork),
  };
};
