import { describeChannel } from "../model/channels.js";
import { speedIn, speedUnit } from "../utils/format.js";
import { axisOf, LAP_CHANNELS } from "./comparison.js";
import { createColumnSource } from "./evaluate.js";

const describeRecorded = (name) =>
  name === "distM" ? { label: "Distance", unit: "m", decimals: 0 } : describeChannel(name);

/**
 * The channels that can be graphed: those the laps hold, those already `chosenIds`, and the maths
 * channels. A recorded channel's id is its name; a maths channel's outlasts a change of name.
 */
export const availableChannels = (traces, mathChannels, chosenIds = []) => {
  const recorded = [...LAP_CHANNELS, ...traces.flatMap((trace) => trace.channelNames)];
  const isName = (id) => /^\w+$/.test(id);
  return [
    ...[...new Set([...recorded, ...chosenIds.filter(isName)])].map((name) => ({
      id: name,
      name,
      ...describeRecorded(name),
    })),
    ...mathChannels.map((maths) => ({ ...maths, label: maths.name, decimals: 2, isMaths: true })),
  ];
};

const graphOf = (description, traces, axis, columnOf) => {
  const lines = traces.map((trace, index) => ({ xs: axisOf(trace, axis), ys: columnOf(index) }));
  let [low, high] = [Infinity, -Infinity];
  for (const { ys } of lines) {
    for (const y of ys) {
      if (y < low) low = y;
      if (y > high) high = y;
    }
  }
  return { ...description, lines, low, high, isEmpty: low > high };
};

export const deltaGraph = (traces, axis) =>
  graphOf(
    { id: "delta", isDelta: true, reference: traces[0].lap },
    traces,
    axis,
    (i) => traces[i].deltaMs,
  );

/** One graph for each of `channelIds`, with a line for each lap, in the viewer's units. */
export const channelGraphs = (traces, { channelIds, axis }, mathChannels, units) => {
  const sources = traces.map((trace) => createColumnSource({ ...trace, mathChannels }));
  const channels = availableChannels(traces, mathChannels, channelIds);
  return channelIds
    .flatMap((id) => channels.filter((channel) => channel.id === id))
    .map((channel) => {
      const columnOf = (index) => sources[index](channel.name);
      if (channel.isMaths || channel.unit !== "km/h")
        return graphOf(channel, traces, axis, columnOf);
      return graphOf({ ...channel, unit: speedUnit(units) }, traces, axis, (index) =>
        columnOf(index).map((kph) => speedIn(units, kph)),
      );
    });
};
