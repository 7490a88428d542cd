import { createCarReader } from "../car/carReader.js";
import { DeviceError } from "../deviceError.js";
import { parseElmReply } from "../protocols/elm327.js";
import { decodeSupportMap } from "../protocols/obd.js";
import { listenToCan } from "./elmListening.js";
import { createElmRequests } from "./elmRequests.js";
import { openElmTerminal } from "./elmTerminal.js";
import { CAR_SEARCH_EVERY_MS, pollCar } from "./obdPolling.js";

const SEARCH_MS = 20_000;
const ENGINE_SPEED = 0x0c;

/** Of the ECUs that answer, the engine's: it knows its speed, and supports the most. */
const chooseEcu = (answers) => {
  const score = ([, map]) => {
    const pids = decodeSupportMap(map);
    return pids.length + (pids.includes(ENGINE_SPEED) ? 100 : 0);
  };
  const maps = [...answers].filter(([, map]) => map[0] === 0 && map.length === 5);
  return maps.sort((first, second) => score(second) - score(first))[0];
};

export const elm327Adapter = async (link) => {
  const elm = await openElmTerminal(link);
  const car = createCarReader(link);

  const findEngine = async () => {
    const supplyV = parseFloat(/[\d.]+(?=V)/.exec(await elm.send("ATRV"))?.[0]);
    if (supplyV) link.report({ supplyV });
    link.excuseSilence(SEARCH_MS);
    const reply = await elm.send("0100", SEARCH_MS);
    link.excuseSilence(0);
    if (reply === null) throw new DeviceError("silent");
    return chooseEcu(parseElmReply(reply, "0100").answers) ?? [];
  };

  const askCar = async () => {
    while (!car.plan().isListening) {
      const [engineEcu, firstMap] = await findEngine();
      if (firstMap) {
        const protocol = /^\s*(?:ATDPN)?\s*A?(\d)\s*$/.exec(await elm.send("ATDPN"))?.[1];
        const requests = createElmRequests(link, elm, { engineEcu, protocol });
        return pollCar(link, car, { firstMap, ...requests });
      }
      link.report({ problem: "ignitionOff" });
      await link.wait(CAR_SEARCH_EVERY_MS);
    }
  };

  await elm.reset();
  link.run(async () => {
    for (;;) {
      await (car.plan().isListening ? listenToCan(link, car, elm) : askCar());
      // Cranking the engine can reset the chip, and asking and listening need different settings.
      await elm.reset();
    }
  });
  return car.controls;
};
