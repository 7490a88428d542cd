import { DeviceError } from "../../../../core/devices/deviceError.js";
import { toBytes, toText } from "../../../../core/devices/protocols/bytes.js";

// One character for each byte, handed over as it comes.
const RAW_BYTES = { delimiter: "", charset: "ISO-8859-1" };
const READ_EVERY_MS = 10;
// Computers, phones, audio, keyboards, printers and watches, by Bluetooth's major device class.
const OTHER_CLASSES = [0x100, 0x200, 0x400, 0x500, 0x600, 0x700];

const translate = (error, otherwise) =>
  new DeviceError(error.code === "BLUETOOTH_NOT_ENABLED" ? "bluetoothOff" : otherwise, error);

/** Bluetooth Classic's serial port, over react-native-bluetooth-classic. */
export const createClassicTransport = ({ library, isPermitted, isInFront, clock }) => {
  const checkPermission = async () => {
    if (!(await isPermitted())) throw new DeviceError("bluetoothDenied");
  };

  const bonded = () =>
    library.getBondedDevices().catch((error) => Promise.reject(translate(error, "failed")));

  const connect = async (address, onData, onDrop) => {
    await checkPermission();
    // Connecting to any other device would raise a pairing prompt at every retry.
    if (!(await bonded()).some((device) => device.address === address)) {
      throw new DeviceError("notPaired");
    }
    const device = await library
      .connectToDevice(address, RAW_BYTES)
      .catch((error) => Promise.reject(translate(error, "outOfRange")));
    let isClosed = false;
    let stopReading = null;

    const close = async () => {
      isClosed = true;
      stopReading?.();
      // This rejects when the device or Bluetooth has already gone, which is the aim.
      await device.disconnect().catch(() => {});
    };
    const drop = (error) => !isClosed && onDrop(translate(error, "dropped"));
    const deliver = (text) => text && !isClosed && onData(toBytes(text, "latin1"));

    // Subscribing to a link that has dropped crashes the app, where reading only rejects. But
    // timers stop in the background, so there it subscribes, just after a read has proved the link.
    const read = async () => {
      deliver(await device.read());
      if (isClosed) return;
      stopReading = isInFront()
        ? clock.after(READ_EVERY_MS, () => read().catch(drop))
        : device.onDataReceived(({ data }) => deliver(data)).remove;
    };
    read().catch(drop);

    const write = (bytes) => void device.write(toText(bytes, "latin1"), "latin1").catch(drop);
    return { write, close };
  };

  /** The paired devices that may have a serial port, as `{address, name, services}`. */
  const listPaired = async () => {
    await checkPermission();
    return (await bonded())
      .filter(
        ({ type, deviceClass }) =>
          type !== "LOW_ENERGY" && !OTHER_CLASSES.includes(deviceClass?.majorClass),
      )
      .map(({ address, name }) => ({ address, name, services: [] }));
  };

  return { connect, listPaired };
};
