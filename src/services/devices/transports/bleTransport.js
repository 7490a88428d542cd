import { DeviceError, problemOf } from "../../../../core/devices/deviceError.js";
import { NO_BYTES, toBytes, toText } from "../../../../core/devices/protocols/bytes.js";
import { createBleScanner } from "./bleScanner.js";

const CONNECT_MS = 4500;
const LARGEST_MTU = 247;
const HIGH_PRIORITY = 1;
const STATE_PROBLEMS = {
  PoweredOff: "bluetoothOff",
  Unauthorized: "bluetoothDenied",
  Unsupported: "bluetoothUnsupported",
};
// By ble-plx's BleErrorCode.
const ERROR_PROBLEMS = {
  100: "bluetoothUnsupported",
  101: "bluetoothDenied",
  102: "bluetoothOff",
  601: "locationOff",
};
// Insufficient authentication, and insufficient encryption.
const NEEDS_BOND = [5, 15];

const translate = (error, otherwise) => {
  if (NEEDS_BOND.includes(error?.attErrorCode)) return new DeviceError("pairingRefused", error);
  return new DeviceError(problemOf(error, ERROR_PROBLEMS[error?.errorCode] ?? otherwise), error);
};

const bytesOf = ({ value }) => (value ? toBytes(value, "base64") : NO_BYTES);

/**
 * Bluetooth LE for devices, over a ble-plx manager. `isPermitted` may ask the user. Android
 * `mustScanFirst`: it reaches a random address only once it has seen it since Bluetooth came on.
 */
export const createBleTransport = ({ getManager, isPermitted, mustScanFirst, clock }) => {
  const scanner = createBleScanner(clock);
  const reached = new Set();

  const whenReady = async () => {
    if (!(await isPermitted())) throw new DeviceError("bluetoothDenied");
    const manager = getManager();
    // The state is Unknown for a moment after start-up, and while iOS asks for permission.
    const state = await new Promise((resolve) => {
      const subscription = manager.onStateChange((current) => {
        if (current === "Unknown" || current === "Resetting") return;
        subscription.remove();
        resolve(current);
      }, true);
    });
    if (state !== "PoweredOn") throw new DeviceError(STATE_PROBLEMS[state]);
    return manager;
  };

  const discover = async (device) => {
    // Both only make the link faster, and some devices refuse them.
    await device.requestMTU(LARGEST_MTU).catch(() => {});
    await device.requestConnectionPriority(HIGH_PRIORITY).catch(() => {});
    await device.discoverAllServicesAndCharacteristics();
    const services = await device.services();
    return (await Promise.all(services.map((service) => service.characteristics()))).flat();
  };

  const connect = async (address, onDrop) => {
    const manager = await whenReady();
    if (mustScanFirst && !reached.delete(address)) await scanner.lookFor(manager, address);
    const subscriptions = [];
    let isClosed = false;
    const close = async () => {
      isClosed = true;
      subscriptions.splice(0).forEach((subscription) => subscription.remove());
      // This rejects when the device has already gone, which is the aim.
      await manager.cancelDeviceConnection(address).catch(() => {});
    };
    // Removing a monitor makes it report an error, which is no dropout.
    const drop = (error) => !isClosed && onDrop(translate(error, "dropped"));
    const rethrow = (error) => Promise.reject(translate(error, "dropped"));

    let found;
    try {
      const device = await manager.connectToDevice(address, { timeout: CONNECT_MS });
      subscriptions.push(device.onDisconnected(drop));
      found = await discover(device);
      reached.add(address);
    } catch (error) {
      await close();
      throw translate(error, "outOfRange");
    }

    const find = (uuid) => {
      const characteristic = found.find((candidate) => candidate.uuid === uuid);
      if (!characteristic) throw new DeviceError("wrongDevice");
      return characteristic;
    };

    return {
      close,
      characteristics: found.map((characteristic) => ({
        uuid: characteristic.uuid,
        service: characteristic.serviceUUID,
        canNotify: characteristic.isNotifiable || characteristic.isIndicatable,
        canWrite: characteristic.isWritableWithResponse || characteristic.isWritableWithoutResponse,
      })),
      read: async (uuid) => find(uuid).read().then(bytesOf, rethrow),
      write: async (uuid, bytes) => {
        const target = find(uuid);
        const method = target.isWritableWithResponse ? "writeWithResponse" : "writeWithoutResponse";
        await target[method](toText(bytes, "base64")).catch(rethrow);
      },
      subscribe: (uuid, onData) => {
        if (isClosed) return;
        const listener = (error, update) => (error ? drop(error) : onData(bytesOf(update)));
        subscriptions.push(find(uuid).monitor(listener));
      },
    };
  };

  /** Calls `onFound({address, name, rssi, services})` until the returned function is called. */
  const scan = (onFound, onError) => {
    let stopListening = null;
    let isStopped = false;
    const fail = (error) => !isStopped && onError(translate(error, "failed"));
    const listener = (error, device) => {
      if (error) return fail(error);
      const { id, localName, name, rssi, serviceUUIDs } = device;
      return onFound({ address: id, name: localName ?? name, rssi, services: serviceUUIDs ?? [] });
    };
    whenReady()
      .then((manager) => {
        if (!isStopped) stopListening = scanner.listen(manager, listener);
      })
      .catch(fail);
    return () => {
      isStopped = true;
      stopListening?.();
    };
  };

  return { connect, scan };
};
