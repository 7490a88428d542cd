import { toText } from "../protocols/bytes.js";
import { BATTERY_LEVEL, MODEL_NAME } from "../protocols/gatt.js";
import { createGnssParser } from "../protocols/gnssStream.js";
import { openByteStream } from "./byteStream.js";

const BATTERY_EVERY_MS = 60_000;

/** RaceBox, NMEA and UBX receivers. They need no command, and are sent none. */
export const gnssAdapter = async (link) => {
  let parser = null;
  const { gatt } = await openByteStream(link, (bytes) => parser?.push(bytes));
  const offers = (wanted) => gatt?.characteristics.some(({ uuid }) => uuid === wanted);

  // The same byte is a charge on a RaceBox Mini and a supply voltage on a Micro.
  const model = offers(MODEL_NAME) ? toText(await gatt.read(MODEL_NAME)) : "";
  parser = createGnssParser({
    isMicro: model.startsWith("RaceBox Micro"),
    onSample: link.emit,
    onBadFrame: () => link.count("badFrames"),
  });

  if (!offers(BATTERY_LEVEL)) return;
  link.run(async () => {
    for (;;) {
      // Losing the battery level is no reason to lose the position.
      const [batteryPct] = await gatt.read(BATTERY_LEVEL).catch(() => []);
      link.report({ batteryPct });
      await link.wait(BATTERY_EVERY_MS);
    }
  });
};
