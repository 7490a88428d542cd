import { createCarReader } from "../car/carReader.js";
import { createHsfzFramer, encodeHsfz, HSFZ } from "../protocols/hsfz.js";
import { createConversation } from "./byteStream.js";
import { CAR_SEARCH_EVERY_MS, pollCar } from "./obdPolling.js";

const REPLY_MS = 500;
const STILL_WORKING_MS = 5000;
const REFUSED = 0x7f;
const STILL_WORKING = 0x78;
// OBD's own service, then the same PIDs as UDS data ids. Both only read.
const READ_SERVICES = [[0x01], [0x22, 0xf4]];

export const hsfzAdapter = async (link) => {
  const conversation = createConversation(link);
  const car = createCarReader(link);
  let socket = null;
  let expected = [];
  let busyUntilMs = 0;

  const onFrame = (type, [source, , ...answer]) => {
    if (type === HSFZ.aliveCheck) socket?.write(encodeHsfz(type, [0, HSFZ.tester]));
    if (type !== HSFZ.message || source !== HSFZ.engine) return;
    if (answer[0] !== REFUSED) {
      const isExpected = expected.every((byte, index) => answer[index] === byte);
      if (isExpected) conversation.answer(answer.slice(expected.length - 1));
    } else if (answer[2] === STILL_WORKING) busyUntilMs = link.clock.now() + STILL_WORKING_MS;
    else conversation.answer(false);
  };
  const framer = createHsfzFramer(onFrame, () => link.count("badFrames"));
  socket = await link.openTcp(link.record.address, framer.push);

  const requester =
    ([service, ...prefix]) =>
    async ([pid]) => {
      const frame = encodeHsfz(HSFZ.message, [HSFZ.tester, HSFZ.engine, service, ...prefix, pid]);
      expected = [service + 0x40, ...prefix, pid];
      busyUntilMs = 0;
      let answer = await conversation.ask(() => socket.write(frame), REPLY_MS);
      if (answer === null && busyUntilMs > link.clock.now()) {
        answer = await conversation.ask(() => {}, busyUntilMs - link.clock.now());
      }
      return answer || null;
    };

  link.run(async () => {
    for (;;) {
      for (const request of READ_SERVICES.map(requester)) {
        const firstMap = await request([0]);
        if (firstMap) await pollCar(link, car, { firstMap, request, mayBatch: false });
      }
      link.report({ problem: "ignitionOff" });
      await link.wait(CAR_SEARCH_EVERY_MS);
    }
  });
};
