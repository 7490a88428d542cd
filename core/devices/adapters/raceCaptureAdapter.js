import { toBytes } from "../protocols/bytes.js";
import { createRaceCaptureParser } from "../protocols/raceCapture.js";

// The highest rate: at a lower one, channels whose period it does not divide are thinned.
const STREAM_HZ = 50;
const ASK_EVERY_MS = 1000;

export const raceCaptureAdapter = async (link) => {
  let hasList = false;
  let isStreaming = false;
  const parser = createRaceCaptureParser({
    onSample: (sample) => {
      hasList = isStreaming = true;
      link.emit(sample);
    },
    onStaleList: () => ([hasList, isStreaming] = [false, true]),
    onBadFrame: () => link.count("badFrames"),
  });
  const socket = await link.openTcp(link.record.address, parser.push);
  const send = (command) => socket.write(toBytes(`${JSON.stringify(command)}\r\n`));

  // Commands have no ids and may go unanswered, so ask, one at a time, for whatever is missing.
  link.run(async () => {
    for (;;) {
      if (!hasList) {
        send({ getMeta: null });
        await link.wait(ASK_EVERY_MS / 2);
      }
      if (!isStreaming) send({ setTelemetry: { rate: STREAM_HZ } });
      isStreaming = false;
      await link.wait(ASK_EVERY_MS);
    }
  });
};
