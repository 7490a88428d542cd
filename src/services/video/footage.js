// Sorts a session's takes into cameras, and cuts what one camera filmed to the stretches wanted.
import { TICK_MS, totalDurationMs } from "../../../core/api/exportRequest.js";
import { endOf } from "./clipTimeline.js";

/** A dash camera repeats a few seconds in its next file, and files lined up by hand overlap too. */
const MAX_REPEAT_MS = 5000;

const ranTogether = (a, b) =>
  Math.min(endOf(a), endOf(b)) - Math.max(a.offsetMs, b.offsetMs) >
  Math.min(MAX_REPEAT_MS, a.durationMs / 2, b.durationMs / 2);

const namePattern = ({ name }) => name.replace(/\d+/g, "#");

/** Joins each list of takes to the first that `suits` it and was never filming at the same time. */
const joinInTurn = (lists, suits = () => true) => {
  const joined = [];
  for (const list of lists) {
    const isApart = (take) => !list.some((own) => ranTogether(own, take));
    const home = joined.find((other) => suits(other, list) && other.every(isApart));
    if (home) home.push(...list);
    else joined.push([...list]);
  }
  return joined;
};

/**
 * No file says which camera made it. Takes that follow one another count as one camera's, with
 * those that are named alike put together first. Each camera is `{id, clips}`.
 */
export const camerasOf = (takes) => {
  const namedAlike = joinInTurn(
    takes.map((take) => [take]),
    ([a], [b]) => namePattern(a) === namePattern(b),
  );
  return joinInTurn(namedAlike).map((own) => ({
    id: own[0].id,
    clips: own.flatMap(({ clips }) => clips).sort((a, b) => a.offsetMs - b.offsetMs),
  }));
};

/** What `clips` have of a stretch of the session, as `{clip, fromMs, durationMs}`, each moment once. */
export const partsOf = (clips, { fromMs, toMs }) => {
  const parts = [];
  let reachedMs = fromMs;
  for (const clip of clips) {
    const startMs = Math.max(reachedMs, clip.offsetMs);
    const durationMs = Math.min(toMs, endOf(clip)) - startMs;
    if (durationMs < TICK_MS) continue;
    parts.push({ clip, fromMs: startMs - clip.offsetMs, durationMs });
    reachedMs = startMs + durationMs;
  }
  return parts;
};

const startOf = ({ clip, fromMs }) => clip.offsetMs + fromMs;

/** A camera's video of `stretches`. Its `cuts` are where it skips some of the drive. */
export const footageOf = (camera, stretches) => {
  const parts = stretches.flatMap((stretch) => partsOf(camera.clips, stretch));
  const joins = parts.slice(1).map((part, before) => ({
    atMs: totalDurationMs(parts.slice(0, before + 1)),
    skippedMs: startOf(part) - startOf(parts[before]) - parts[before].durationMs,
  }));
  return {
    cameraId: camera.id,
    startMs: startOf(parts[0]),
    durationMs: totalDurationMs(parts),
    parts,
    clips: [...new Set(parts.map(({ clip }) => clip))],
    cuts: joins.filter(({ skippedMs }) => skippedMs > 0),
  };
};
