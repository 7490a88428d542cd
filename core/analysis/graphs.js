import { CHANNELS } from "../model/channels.js";
import { t } from "../text/i18n.js";
import { lengthIn, lengthUnit, speedIn, speedUnit } from "../utils/format.js";
import { axisOf, recordedNamesOf } from "./comparison.js";
import { createEvaluator } from "./evaluate.js";
import { extentOf } from "./series.js";

const CONVERSIONS = {
  "km/h": { unitIn: speedUnit, valueIn: speedIn },
  m: { unitIn: lengthUnit, valueIn: lengthIn },
};

const describeRecorded = (name) => {
  if (name === "distM") return { label: t("analysis:axis.distance"), unit: "m", decimals: 0 };
  return Object.hasOwn(CHANNELS, name) ? CHANNELS[name] : { label: name, unit: "" };
};

/**
 * The channels that can be graphed: those the laps hold, those already `chosenIds`, and the maths
 * channels. A recorded channel's id is its name; a maths channel's outlasts a change of name.
 */
export const availableChannels = (traces, mathChannels, chosenIds = []) => {
  const isName = (id) => /^\w+$/.test(id);
  return [
    ...[...new Set([...recordedNamesOf(traces), ...chosenIds.filter(isName)])].map((name) => ({
      id: name,
      name,
      ...describeRecorded(name),
    })),
    ...mathChannels.map((maths) => ({ ...maths, label: maths.name })),
  ];
};

/** Enough decimals for three figures of a channel's usual value, whatever its spikes. */
const decimalsFor = (lines) => {
  const usualSizes = lines.flatMap(({ ys }) => {
    const sizes = ys.filter(Boolean).map(Math.abs).sort();
    return sizes[sizes.length >> 1] ?? [];
  });
  const power = Math.floor(Math.log10(Math.min(...usualSizes)));
  return power >= 3 ? 0 : Math.max(2, 2 - power);
};

const graphOf = (description, traces, axis, valuesOf) => {
  const lines = traces.map((trace, index) => ({
    xs: axisOf(trace, axis),
    ys: valuesOf(trace, index) ?? trace.tMs.map(() => NaN),
  }));
  const { low, high } = extentOf(lines);
  const decimals = description.decimals ?? decimalsFor(lines);
  return { ...description, lines, decimals, isEmpty: low > high };
};

/** In seconds. */
export const deltaGraph = (traces, axis) =>
  graphOf(
    { id: "delta", isDelta: true, decimals: 2, reference: traces[0] },
    traces,
    axis,
    (trace) => trace.deltaMs.map((ms) => ms / 1000),
  );

/** One graph for each of `channelIds`, with a line for each lap, in the viewer's units. */
export const channelGraphs = (traces, { channelIds, axis }, mathChannels, units) => {
  const evaluators = traces.map((trace) => createEvaluator({ ...trace, mathChannels }));
  const channels = availableChannels(traces, mathChannels, channelIds);
  return channelIds
    .flatMap((id) => channels.filter((channel) => channel.id === id))
    .map((channel) => {
      if (channel.expression) {
        return graphOf(channel, traces, axis, (_, index) => evaluators[index](channel.expression));
      }
      const recorded = (trace) => trace.recordedColumn(channel.name)?.values;
      const conversion = CONVERSIONS[channel.unit];
      if (!conversion) return graphOf(channel, traces, axis, recorded);
      return graphOf({ ...channel, unit: conversion.unitIn(units) }, traces, axis, (trace) =>
        recorded(trace)?.map((value) => conversion.valueIn(units, value)),
      );
    });
};
