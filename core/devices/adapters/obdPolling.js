import { decodePids, decodeSupportMap, PIDS, PIDS_PER_MAP } from "../protocols/obd.js";

const CYCLE_MS = 50;
const CAR_LOST_MS = 2500;
const HEARTBEAT_MS = 1000;
const SLOW_REQUEST_MS = 2000;
const MISSES = { tolerated: 2, restMs: 5000 };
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

/** A task is `{periodMs, dueMs, read}`, and `read()` resolves to channels. A period of 0 means every cycle. */
const standardTasks = async (pids, car, { request, mayBatch }) => {
  const read = async (group) => decodePids((await request(group)) ?? []);
  const wanted = pids.filter((pid) => !car.plan().skipped.includes(PIDS.get(pid).channel));
  const fast = wanted.filter((pid) => PIDS.get(pid).periodMs === 0);
  const batch = mayBatch && fast.length > 1 && hasEvery(await read(fast), fast) ? fast : [];
  const singles = wanted.filter((pid) => !batch.includes(pid)).map((pid) => [pid]);
  return (batch.length > 0 ? [batch, ...singles] : singles).map((group) => ({
    periodMs: PIDS.get(group[0]).periodMs,
    dueMs: 0,
    read: async () => {
      const channels = await read(group);
      for (const name in channels) if (car.isGiving(name)) delete channels[name];
      return channels;
    },
  }));
};

const customTask = (group, car, clock, requestCustom) => {
  let misses = 0;
  const task = {
    periodMs: group.isFast ? 0 : SLOW_REQUEST_MS,
    dueMs: 0,
    read: async () => {
      const { bytes, problem } = await requestCustom(group);
      const channels = {};
      if (bytes) car.decode(group, bytes, channels);
      else car.miss(group, problem);
      // Waiting on a request that the car ignores would slow every other channel.
      misses = bytes ? 0 : misses + 1;
      if (misses > MISSES.tolerated) task.dueMs = clock.now() + MISSES.restMs;
      return channels;
    },
  };
  return task;
};

/** The fast tasks, and the one slow task that is most overdue. */
const dueTasks = (tasks, nowMs) => {
  const due = tasks.filter(({ dueMs }) => dueMs <= nowMs);
  const slow = due.filter(({ periodMs }) => periodMs > 0).sort((a, b) => a.dueMs - b.dueMs);
  return [...due.filter(({ periodMs }) => periodMs === 0), ...slow.slice(0, 1)];
};

/**
 * Polls what the plan of `car` asks for, until the car stops answering or the plan is to listen.
 * `source.request(pids)` resolves to the bytes after `41`, or null.
 */
export const pollCar = async (link, car, source) => {
  const { clock } = link;
  const pids = await findPids(source.firstMap, source.request);
  link.report({ supported: pids.map((pid) => PIDS.get(pid).channel) });

  let plan = null;
  let tasks = [];
  let barometricKpa;
  let answeredAtMs = clock.now();
  while (clock.now() - answeredAtMs < CAR_LOST_MS && !car.plan().isListening) {
    if (plan !== car.plan()) {
      plan = car.plan();
      // In order of module, since turning to another one takes several commands.
      const requests = [...plan.requests.keys()].sort().map((key) => plan.requests.get(key));
      tasks = [
        ...(await standardTasks(pids, car, source)),
        ...requests.map((group) => customTask(group, car, clock, source.requestCustom)),
      ];
    }
    const startMs = clock.now();
    const channels = {};
    for (const task of dueTasks(tasks, startMs)) {
      task.dueMs = startMs + task.periodMs;
      Object.assign(channels, await task.read());
    }
    car.workOut(channels);
    barometricKpa = channels.barometricKpa ?? barometricKpa;
    if (channels.manifoldKpa && barometricKpa && !car.isGiving("boostBar")) {
      channels.boostBar = (channels.manifoldKpa - barometricKpa) / 100;
    }
    // With only slow channels chosen, a car that is quiet has not gone.
    const isAlive =
      Object.keys(channels).length > 0 ||
      (clock.now() - answeredAtMs > HEARTBEAT_MS && (await source.request([0])));
    if (isAlive) {
      answeredAtMs = clock.now();
      link.emit({ channels, info: { problem: null } });
    }
    const spareMs = startMs + CYCLE_MS - clock.now();
    if (spareMs > 0) await link.wait(spareMs);
  }
};
