import { createRateMeter } from "./rateMeter.js";

const NO_DATA_AFTER_MS = 3000;
const MAX_CHANNELS = 256;

/** What one connection has delivered: its rate, latest values, and whether that is healthy. */
export const createReadings = (protocol, clock) => {
  const noDataAfterMs = protocol.noDataAfterMs ?? NO_DATA_AFTER_MS;
  const fixRate = createRateMeter();
  const sampleRate = createRateMeter();
  const info = {};
  let values = {};
  let startedAtMs = clock.now();
  let sampleAtMs = -Infinity;
  let fixAtMs = -Infinity;
  let lastFix = null;

  const isRecent = (atMs) => clock.now() - atMs <= noDataAfterMs;

  const rateHz = () => {
    if (isRecent(fixAtMs)) return fixRate.hz();
    return isRecent(sampleAtMs) && protocol.type !== "phone" ? sampleRate.hz() : 0;
  };

  return {
    start: () => (startedAtMs = clock.now()),
    forgetValues: () => void (values = {}),
    report: (news) => void Object.assign(info, news),
    add: (sample) => {
      sampleAtMs = clock.now();
      sampleRate.mark(sampleAtMs);
      if (sample.fix) {
        fixAtMs = sampleAtMs;
        lastFix = sample.fix;
        fixRate.mark(sample.fix.tMs);
      }
      Object.assign(values, sample.channels);
      Object.assign(info, sample.info);
    },
    rateHz,
    /** `[status, problem]` */
    verdict: () => {
      if (!isRecent(sampleAtMs)) {
        if (!info.problem && isRecent(startedAtMs)) return ["connecting", null];
        return ["nodata", info.problem ?? (protocol.type === "phone" ? "noFix" : "noData")];
      }
      const needsFix = info.hasGps ?? (protocol.needsFix || info.fixType !== undefined);
      return ["connected", info.problem ?? (needsFix && !isRecent(fixAtMs) ? "noFix" : null)];
    },
    snapshot: () => {
      if (!isRecent(sampleAtMs) || Object.keys(values).length > MAX_CHANNELS) values = {};
      const fix = isRecent(fixAtMs) ? lastFix : null;
      return {
        rateHz: rateHz(),
        info: { ...info, hasFix: fix !== null, accuracyM: fix?.accuracyM ?? null },
        values:
          typeof fix?.speedKph === "number" ? { speedKph: fix.speedKph, ...values } : { ...values },
      };
    },
  };
};
