import { createCarReader } from "../car/carReader.js";
import { createFrameSampler, SLOW_FRAME_MS } from "../car/frameSampler.js";
import { DeviceError } from "../deviceError.js";
import { RACECHRONO } from "../protocols/gatt.js";
import { createRaceChronoParser } from "../protocols/raceChrono.js";

const [DENY_ALL, ALLOW_ONE] = [0, 2];
const FAST_FRAME_MS = 20;
const ID_BYTES = 4;
const REVIEW_MS = 250;

const readCan = (link, gatt, hasGps) => {
  const car = createCarReader(link);
  const sampler = createFrameSampler(link, car);
  let plan = null;
  let isHeard = false;
  gatt.subscribe(RACECHRONO.can, (bytes) => {
    const id = bytes[0] | (bytes[1] << 8) | (bytes[2] << 16) | (bytes[3] << 24);
    if (bytes.length <= ID_BYTES || !plan?.frames.has(id)) return;
    isHeard = true;
    sampler.add(
      id,
      new Uint8Array(bytes.buffer, bytes.byteOffset + ID_BYTES, bytes.length - ID_BYTES),
    );
  });

  const setFilters = async () => {
    const write = (...bytes) => gatt.write(RACECHRONO.canFilter, Uint8Array.from(bytes));
    await write(DENY_ALL);
    for (const [id, { isFast }] of plan.frames) {
      const everyMs = isFast ? FAST_FRAME_MS : SLOW_FRAME_MS / 2;
      await write(ALLOW_ONE, everyMs >> 8, everyMs, 0, 0, id >> 8, id);
    }
  };

  link.run(async () => {
    for (let quietMs = 0; ; quietMs = isHeard ? 0 : quietMs + REVIEW_MS) {
      isHeard = false;
      if (plan !== car.plan()) {
        plan = car.plan();
        await setFilters();
      }
      // A device with no GPS has nothing to say while the car is off, and is no less connected.
      if (!hasGps && quietMs > 2 * SLOW_FRAME_MS) {
        link.emit({ info: { problem: plan.frames.size > 0 ? "noCanFrames" : "noCanChannels" } });
      }
      await link.wait(REVIEW_MS);
    }
  });
  return car.controls;
};

const readGps = (link, gatt, notifiesHour) => {
  let isReadingHour = false;
  const parser = createRaceChronoParser({
    onSample: link.emit,
    onBadFrame: () => link.count("badFrames"),
    // Many home-built devices never notify the hour, so it is read whenever it is out of date.
    onStaleHour: () => {
      if (isReadingHour) return;
      isReadingHour = true;
      link.run(async () => {
        parser.readTime(await gatt.read(RACECHRONO.time));
        isReadingHour = false;
      });
    },
  });
  if (notifiesHour) gatt.subscribe(RACECHRONO.time, parser.readTime);
  gatt.subscribe(RACECHRONO.main, parser.readMain);
};

/** A home-built device may have a GPS, a CAN reader, or both. */
export const raceChronoAdapter = async (link) => {
  const gatt = await link.openGatt();
  const find = (wanted) => gatt.characteristics.find(({ uuid }) => uuid === wanted);
  const hasGps = Boolean(find(RACECHRONO.main) && find(RACECHRONO.time));
  const hasCan = Boolean(find(RACECHRONO.can) && find(RACECHRONO.canFilter));
  if (!hasGps && !hasCan) throw new DeviceError("wrongDevice");
  link.report({ hasGps });
  if (hasGps) readGps(link, gatt, find(RACECHRONO.time).canNotify);
  return hasCan ? readCan(link, gatt, hasGps) : null;
};
