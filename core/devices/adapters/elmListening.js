import { createFrameSampler, SLOW_FRAME_MS } from "../car/frameSampler.js";
import { createCanLineParser, idText, sharedMask, splitIds } from "../protocols/canLines.js";

// 11-bit CAN at 500 kbit/s, raw frames, and never a bit sent on the bus.
const ELM_SETTINGS = ["ATSP6", "ATCAF0", "ATCSM1"];
const STN_SETTINGS = ["STP31", "ATCAF0", "STCMM0"];
const QUIET_MS = 2500;
const LOOK_EVERY_MS = 250;
const TURN = { longestMs: 300, lookEveryMs: 10 };

/** An OBDLink has a filter for each id. Gives false for any other adapter, or if they do not fit. */
const setStnFilters = async (send, ids) => {
  if (!/STN/.test(await send("STI"))) return false;
  for (const setting of [...STN_SETTINGS, "STFAC"]) await send(setting);
  for (const id of ids) {
    const isSet = async (command) => /OK/.test(await send(`${command}${idText(id)},7FF`));
    // Older firmware knows only the second name.
    if (!(await isSet("STFPA")) && !(await isSet("STFAP"))) return false;
  }
  return true;
};

/** Listens to the CAN ids of the car's plan, until that changes or the adapter needs a reset. */
export const listenToCan = async (link, car, elm) => {
  const { clock } = link;
  const plan = car.plan();
  const ids = [...plan.frames.keys()];
  const sampler = createFrameSampler(link, car);
  const heard = new Set();
  let heardAtMs = clock.now();

  const isCurrent = () =>
    car.plan().isListening && String([...car.plan().frames.keys()]) === String(ids);
  const isQuiet = () => clock.now() - heardAtMs > QUIET_MS;
  const onFrame = (id, bytes) => {
    if (!plan.frames.has(id)) return;
    heard.add(id);
    sampler.add(id, bytes);
  };

  /** Streams until `isDone()`. Gives what the adapter said as it stopped, or null. */
  const monitor = async (command, lookEveryMs, isDone) => {
    let notes = await elm.send(command, lookEveryMs);
    for (;;) {
      if (heard.size > 0) heardAtMs = clock.now();
      if (notes !== null || isDone()) break;
      notes = await elm.write("", lookEveryMs);
    }
    heard.clear();
    // Any character stops it, but a return that came just after it stopped would start it again.
    return notes ?? elm.write(" ");
  };

  const monitorAll = (command) =>
    monitor(command, LOOK_EVERY_MS, () => {
      heard.clear();
      return isQuiet() || !isCurrent();
    });

  // One mask that passes every id may pass more than the link can carry. The ids then take turns.
  const groups = [{ ids, dueMs: 0 }];
  const takeTurn = async () => {
    const group = groups.reduce((first, other) => (other.dueMs < first.dueMs ? other : first));
    await elm.set({
      filter: `ATCF${idText(group.ids[0])}`,
      mask: `ATCM${idText(sharedMask(group.ids))}`,
    });
    const endMs = clock.now() + TURN.longestMs;
    const isHeard = () => clock.now() > endMs || group.ids.every((id) => heard.has(id));
    const notes = await (groups.length > 1
      ? monitor("ATMA", TURN.lookEveryMs, isHeard)
      : monitorAll("ATMA"));
    const isFast = group.ids.some((id) => car.plan().frames.get(id)?.isFast);
    group.dueMs = clock.now() + (isFast ? 0 : SLOW_FRAME_MS);
    if (/BUFFERFULL/.test(notes) && group.ids.length > 1) {
      const halves = splitIds(group.ids).map((half) => ({ ids: half, dueMs: 0 }));
      groups.splice(groups.indexOf(group), 1, ...halves);
    }
    return notes;
  };

  const restoreParser = elm.readWith((onPrompt) => createCanLineParser({ onFrame, onPrompt }));
  const isStn = await setStnFilters(elm.send, ids);
  if (!isStn) for (const setting of ELM_SETTINGS) await elm.send(setting);
  while (isCurrent()) {
    const notes = await (isStn ? monitorAll("STM") : takeTurn());
    if (notes === null || /LVRESET|ELM327/.test(notes)) break;
    if (notes === "?" || isQuiet()) {
      link.report({ problem: notes === "?" ? "cannotListen" : "noCanFrames" });
      await link.wait(LOOK_EVERY_MS);
      heardAtMs = clock.now();
    }
  }
  sampler.stop();
  restoreParser();
};
