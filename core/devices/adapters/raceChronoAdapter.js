import { DeviceError } from "../deviceError.js";
import { RACECHRONO } from "../protocols/gatt.js";
import { createRaceChronoParser } from "../protocols/raceChrono.js";

export const raceChronoAdapter = async (link) => {
  const gatt = await link.openGatt();
  const find = (wanted) => gatt.characteristics.find(({ uuid }) => uuid === wanted);
  if (!find(RACECHRONO.main) || !find(RACECHRONO.time)) throw new DeviceError("wrongDevice");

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
  if (find(RACECHRONO.time).canNotify) gatt.subscribe(RACECHRONO.time, parser.readTime);
  gatt.subscribe(RACECHRONO.main, parser.readMain);
};
