import { decodePids, decodeSupportMap, PIDS, PIDS_PER_MAP } from "../protocols/obd.js";

const CYCLE_MS = 50;
const CAR_LOST_MS = 2500;
const LAST_MAP = 0x40;
export const CAR_SEARCH_EVERY_MS = 2000;

const hasEvery = (channels, pids) => pids.every((pid) => PIDS.get(pid).channel in channels);

/** The PIDs worth polling, one for each channel. `firstMap` is the car's answer to PID 00. */
const findPids = async (firstMap, request) => {
  const supported = decodeSupportMap(firstMap);
  for (
    let base = PIDS_PER_MAP;
    base <= LAST_MAP && supported.includes(base);
    base += PIDS_PER_MAP
  ) {
    const map = (await request([base])) ?? (await request([base]));
    if (map?.[0] === base) supported.push(...decodeSupportMap(map));
  }
  const byChannel = new Map();
  for (const [pid, { channel }] of PIDS) {
    if (supported.includes(pid) && !byChannel.has(channel)) byChannel.set(channel, pid);
  }
  return [...byChannel.values()];
};

/**
 * Polls until the car stops answering: the fast channels every cycle, and with them the one slow
 * channel that is most overdue. `request(pids)` resolves to the bytes after `41`, or null.
 */
export const pollCar = async (link, { firstMap, request, mayBatch }) => {
  const { clock } = link;
  const read = async (pids) => decodePids((await request(pids)) ?? []);
  const pids = await findPids(firstMap, request);
  const fast = pids.filter((pid) => PIDS.get(pid).periodMs === 0);
  const slow = pids.filter((pid) => !fast.includes(pid)).map((pid) => ({ pid, dueMs: 0 }));
  const canBatch = mayBatch && fast.length > 1 && hasEvery(await read(fast), fast);
  const fastRequests = canBatch ? [fast] : fast.map((pid) => [pid]);

  let barometricKpa;
  let answeredAtMs = clock.now();
  while (clock.now() - answeredAtMs < CAR_LOST_MS) {
    const startMs = clock.now();
    const channels = {};
    for (const group of fastRequests) Object.assign(channels, await read(group));
    const next = slow.reduce(
      (first, other) => (other.dueMs < first.dueMs ? other : first),
      slow[0],
    );
    if (next?.dueMs <= startMs) {
      next.dueMs = startMs + PIDS.get(next.pid).periodMs;
      Object.assign(channels, await read([next.pid]));
    }
    barometricKpa = channels.barometricKpa ?? barometricKpa;
    if (channels.manifoldKpa && barometricKpa) {
      channels.boostBar = (channels.manifoldKpa - barometricKpa) / 100;
    }
    if (Object.keys(channels).length > 0) {
      answeredAtMs = clock.now();
      link.emit({ channels, info: { problem: null } });
    }
    const spareMs = startMs + CYCLE_MS - clock.now();
    if (spareMs > 0) await link.wait(Math.min(spareMs, CYCLE_MS));
  }
};
