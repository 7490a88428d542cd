/** The full form of a 16-bit Bluetooth UUID, as react-native-ble-plx reports them. */
export const uuid16 = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;

const nordic = (index) => `6e40000${index}-b5a3-f393-e0a9-e50e24dcca9e`;
const pipe = (...uuids) => {
  const [service, notify, write] = uuids.map((uuid) => (uuid.length === 4 ? uuid16(uuid) : uuid));
  return { service, notify, write };
};
const VLINKER = "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f";

/** The ways in which products carry a serial stream over BLE, in the order to try them. */
export const SERIAL_PIPES = {
  nordic: pipe(nordic(1), nordic(3), nordic(2)),
  generic: pipe("fff0", "fff1", "fff2"),
  hm10: pipe("ffe0", "ffe1", "ffe1"),
  vgate: pipe("18f0", "2af0", "2af1"),
  vlinker: pipe("e7810a71-73ae-499d-8c15-faa9aef0c3f2", VLINKER, VLINKER),
  bonoGps: pipe("1819", "2a67"),
};

export const MODEL_NAME = uuid16("2a24");
export const BATTERY_LEVEL = uuid16("2a19");
export const RACECHRONO = {
  service: uuid16("1ff8"),
  can: uuid16("0001"),
  canFilter: uuid16("0002"),
  main: uuid16("0003"),
  time: uuid16("0004"),
};

const isStandard = (service) => /^000018[0-5]/.test(service);

/** A known layout, or else any maker's service that can both notify and be written. */
export const findSerialPipe = (characteristics) => {
  const known = Object.values(SERIAL_PIPES).find(({ notify }) =>
    characteristics.some(({ uuid, canNotify }) => uuid === notify && canNotify),
  );
  if (known) return known;
  for (const { service, uuid: notify, canNotify } of characteristics) {
    const write = characteristics.find((other) => other.service === service && other.canWrite);
    if (canNotify && write && !isStandard(service)) return { service, notify, write: write.uuid };
  }
  return null;
};
