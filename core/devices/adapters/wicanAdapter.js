import { DeviceError } from "../deviceError.js";
import { toText } from "../protocols/bytes.js";
import { parseWicanReply } from "../protocols/wican.js";

const POLL_MS = 200;
const REPEAT_UNCHANGED_MS = 1000;

export const wicanAdapter = async (link) => {
  let lastText = null;
  let emittedAtMs = 0;

  const poll = async () => {
    const { status, body } = await link.httpGet(link.record.address, "/autopid_data");
    if (status !== 200) throw new DeviceError("autoPidOff");
    const text = toText(body);
    const channels = parseWicanReply(text);
    if (!channels) link.count("badFrames");
    else if (Object.keys(channels).length === 0) link.report({ problem: "ignitionOff" });
    // The adapter answers from a cache, so a repeated reply must not count towards the rate.
    else if (text !== lastText || link.clock.now() - emittedAtMs >= REPEAT_UNCHANGED_MS) {
      [lastText, emittedAtMs] = [text, link.clock.now()];
      link.emit({ channels, info: { problem: null } });
    }
  };

  // One damaged or lost reply is not a dropout.
  const pollOrRetry = () =>
    poll().catch((error) => {
      if (error.code !== "wrongDevice") throw error;
      link.count("badFrames");
      return poll();
    });

  await pollOrRetry();
  link.run(async () => {
    for (;;) {
      await link.wait(POLL_MS);
      await pollOrRetry();
    }
  });
};
