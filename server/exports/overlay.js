// Lays the gauges out in the corners of the picture, as subtitles.
import { drivenMsAt, MAP_SIDE, RESULT_HOLD_MS, TICK_MS } from "../../core/api/exportRequest.js";
import { formatDelta, formatLapTime, NO_VALUE } from "../../core/utils/format.js";
import { COLOURS, cue, roundedBox, shape, subtitleFile, text } from "./subtitles.js";

// Sizes are for a picture whose short side is this long, and scale with it.
const SHORT_SIDE = 1080;
const MARGIN = 40;
const PADDING = 24;
const READOUT_HEIGHT = 140;
const DIGIT_WIDTH = 44;
const [LABEL_SIZE, LETTER_WIDTH] = [38, 17.6];
const MAP_BOX = 300;
const DOT = 26;
const [PANEL_LAYER, FIGURE_LAYER, DOT_LAYER] = [0, 1, 2];

const panel = ({ x, y, width, height }, durationMs) =>
  cue(
    PANEL_LAYER,
    0,
    durationMs,
    shape(`\\pos(${x},${y})\\c&H000000&\\1a&H50&`, roundedBox(width, height, 24)),
  );

const widthFor = (characters) => characters * DIGIT_WIDTH + 2 * PADDING;

/** One cue for each run of ticks that look the same. */
const runs = (durationMs, contentAt) => {
  const cues = [];
  let [fromMs, shown] = [0, contentAt(0)];
  for (let tick = 1; fromMs < durationMs; tick += 1) {
    const tMs = Math.min(tick * TICK_MS, durationMs);
    const next = tMs < durationMs ? contentAt(tick) : null;
    if (next === shown) continue;
    cues.push(cue(FIGURE_LAYER, fromMs, tMs, shown));
    [fromMs, shown] = [tMs, next];
  }
  return cues;
};

const readout = (box, durationMs, labelAt, figureAt) => {
  const x = box.x + PADDING;
  return [
    panel({ ...box, height: READOUT_HEIGHT }, durationMs),
    ...runs(durationMs, (tick) =>
      text({ x, y: box.y + 12, size: LABEL_SIZE, colour: COLOURS.grey }, labelAt(tick)),
    ),
    ...runs(durationMs, (tick) => {
      const { figure, colour } = figureAt(tick);
      return text({ x, y: box.y + 40, size: 96, colour }, figure);
    }),
  ];
};

const speedGauge = ({ unit, values }, screen, durationMs) =>
  readout(
    { x: MARGIN, y: screen.height - MARGIN - READOUT_HEIGHT, width: widthFor(3) },
    durationMs,
    () => unit,
    (tick) => ({ figure: values[tick] ?? NO_VALUE }),
  );

const deltaColour = (deltaMs) => {
  if (Math.abs(deltaMs) < 5) return COLOURS.white;
  return deltaMs < 0 ? COLOURS.gain : COLOURS.loss;
};

const deltaGauge = ({ valuesMs }, screen, durationMs) =>
  readout(
    {
      x: screen.width - MARGIN - widthFor(6),
      y: screen.height - MARGIN - READOUT_HEIGHT,
      width: widthFor(6),
    },
    durationMs,
    () => "DELTA",
    (tick) => {
      const deltaMs = valuesMs[tick] ?? null;
      if (deltaMs === null) return { figure: NO_VALUE };
      return { figure: formatDelta(deltaMs), colour: deltaColour(deltaMs) };
    },
  );

const labelWidthFor = (words) => Math.ceil(words.length * LETTER_WIDTH) + 2 * PADDING;

/** A line of small words under the readout whose top left is at `x, y`. */
const footnote = ({ x, y }, durationMs, words) => {
  const top = y + READOUT_HEIGHT + 8;
  const look = { x: x + PADDING, y: top + 8, size: LABEL_SIZE, colour: COLOURS.warning };
  return [
    panel({ x, y: top, width: labelWidthFor(words), height: LABEL_SIZE + 16 }, durationMs),
    cue(FIGURE_LAYER, 0, durationMs, text(look, words)),
  ];
};

const lapTimeGauge = ({ laps, cuts, areRuns, isUnofficial }, screen, durationMs) => {
  // A lap that has just ended comes first in the list, so its result stays up for a moment.
  const lapAt = (tMs) =>
    laps.find(({ startMs, timeMs }) => startMs <= tMs && tMs < startMs + timeMs + RESULT_HOLD_MS);
  const labelOf = (lap) =>
    `${areRuns ? "RUN" : "LAP"} ${lap?.number ?? ""}${lap?.reversed ? " REVERSED" : ""}`;
  const timeAt = (tMs) => {
    const lap = lapAt(tMs);
    if (!lap) return NO_VALUE;
    const elapsedMs = tMs - lap.startMs;
    if (elapsedMs >= lap.timeMs) return formatLapTime(lap.timeMs);
    return formatLapTime(Math.floor(elapsedMs / TICK_MS) * TICK_MS, 1);
  };

  const longestMs = Math.max(0, ...laps.map(({ timeMs }) => timeMs));
  const width = Math.max(
    widthFor(formatLapTime(longestMs).length),
    ...laps.map(labelOf).map(labelWidthFor),
  );
  const box = { x: MARGIN, y: MARGIN, width };
  return [
    ...readout(
      box,
      durationMs,
      (tick) => labelOf(lapAt(drivenMsAt(tick, cuts))),
      (tick) => ({ figure: timeAt(drivenMsAt(tick, cuts)) }),
    ),
    ...(isUnofficial ? footnote(box, durationMs, "UNOFFICIAL LINE") : []),
  ];
};

const mapGauge = ({ outline, places }, screen, durationMs) => {
  const box = { x: screen.width - MARGIN - MAP_BOX, y: MARGIN, width: MAP_BOX, height: MAP_BOX };
  const toBox = (value) =>
    Math.round(10 * (PADDING + (value * (MAP_BOX - 2 * PADDING)) / MAP_SIDE)) / 10;
  const dotCorner = ([x, y]) =>
    [box.x + toBox(x) - DOT / 2, box.y + toBox(y) - DOT / 2]
      .map((value) => value.toFixed(1))
      .join(",");

  const cues = [panel(box, durationMs)];
  if (outline.length > 1) {
    // Subtitles have no open lines. A shape that goes out and back has no inside, only a border.
    const [first, ...rest] = [...outline, ...outline.toReversed()].map((point) =>
      point.map(toBox).join(" "),
    );
    const tags = `\\pos(${box.x},${box.y})\\1a&HFF&\\3c&H${COLOURS.white}&\\bord2.5`;
    cues.push(cue(FIGURE_LAYER, 0, durationMs, shape(tags, `m ${first} l ${rest.join(" ")}`)));
  }
  const dot = roundedBox(DOT, DOT, DOT / 2);
  places.forEach((place, tick) => {
    if (!place) return;
    const tags = `\\move(${dotCorner(place)},${dotCorner(places[tick + 1] ?? place)})\\c&H${COLOURS.blue}&`;
    cues.push(cue(DOT_LAYER, tick * TICK_MS, (tick + 1) * TICK_MS, shape(tags, dot)));
  });
  return cues;
};

const DRAW = { speed: speedGauge, delta: deltaGauge, lapTime: lapTimeGauge, map: mapGauge };

export const overlaySubtitles = (overlay, { width, height }, durationMs) => {
  const scale = SHORT_SIDE / Math.min(width, height);
  const screen = { width: Math.round(width * scale), height: Math.round(height * scale) };
  const cues = Object.entries(overlay).flatMap(([name, gauge]) =>
    DRAW[name](gauge, screen, durationMs),
  );
  return subtitleFile(screen, cues);
};
