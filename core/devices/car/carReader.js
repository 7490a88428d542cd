import {
  carAddressSchema,
  DEFAULT_CAR_SETUP,
  equationOf,
  isWorkedOut,
} from "../../model/carSetup.js";
import { channelFor } from "../protocols/channelNames.js";

const NO_BYTES = [];
const GIVEN_FOR_MS = 10_000;

const NO_EQUATION = { read: () => NaN, rows: [] };
const compileOrNothing = (channel) => {
  try {
    return equationOf(channel);
  } catch {
    // A draft's bytes are worth showing before its equation is finished.
    return NO_EQUATION;
  }
};

/** Sorts channels into groups that share their bytes: one for each request, and each CAN id. */
const makePlan = (setup, draft) => {
  const plan = { skipped: setup.skipped, requests: new Map(), frames: new Map(), workedOut: [] };
  for (const channel of draft ? [...setup.channels, draft] : setup.channels) {
    const { data: address } = carAddressSchema.safeParse(channel);
    if (!address) continue;
    const reader = {
      ...compileOrNothing(channel),
      ...channelFor(channel.name, channel.unit),
      row: channel.name.toLowerCase(),
      isDraft: channel === draft,
    };
    if (isWorkedOut(address)) {
      plan.workedOut.push(reader);
      continue;
    }
    const [groups, key] =
      address.source === "can"
        ? [plan.frames, parseInt(address.canId, 16)]
        : [plan.requests, `${address.header} ${address.request}`];
    if (!groups.has(key)) groups.set(key, { ...address, readers: [], isFast: false });
    groups.get(key).readers.push(reader);
    groups.get(key).isFast ||= channel.isFast || reader.isDraft;
  }
  const wantsToListen = draft ? draft.source === "can" : setup.isListening;
  return { ...plan, isListening: wantsToListen && plan.frames.size > 0 };
};

/**
 * Turns a car's bytes into the channels of the device's CarSetup. `plan()` is a new object whenever
 * the setup or the previewed draft changes, so an adapter follows an edit without reconnecting.
 */
export const createCarReader = ({ record, clock }) => {
  const rowValues = new Map();
  const freshRows = new Set();
  const givenAtMs = new Map();
  let planned = null;
  let plan = null;
  let draft = null;
  let previewed = null;

  const evaluate = ({ read, name, convert, row, isDraft }, bytes, channels) => {
    const value = read(bytes, rowValues);
    if (isDraft) previewed = { bytes: [...bytes], value: Number.isFinite(value) ? value : null };
    else if (Number.isFinite(value)) {
      rowValues.set(row, value);
      freshRows.add(row);
      givenAtMs.set(name, clock.now());
      channels[name] = Math.round(convert(value) * 1000) / 1000;
    }
  };

  return {
    plan: () => {
      const setup = record.options?.car ?? DEFAULT_CAR_SETUP;
      if (setup !== planned) [planned, plan] = [setup, makePlan(setup, draft)];
      return plan;
    },
    /** Adds to `channels` what a group's `bytes` say. */
    decode: ({ readers }, bytes, channels) =>
      readers.forEach((reader) => evaluate(reader, bytes, channels)),
    /** Notes why a group has no bytes: "refused" or "unanswered". */
    miss: ({ readers }, problem) => {
      if (readers.some(({ isDraft }) => isDraft)) previewed = { problem };
    },
    /** Adds the channels that are worked out from those decoded since the last call. */
    workOut: (channels) => {
      for (const reader of plan.workedOut) {
        if (reader.rows.some((row) => freshRows.has(row))) evaluate(reader, NO_BYTES, channels);
      }
      // One that is listed before a worked-out row that it reads gets that value next time.
      const carried = plan.workedOut.filter(({ name }) => name in channels);
      freshRows.clear();
      carried.forEach(({ row }) => freshRows.add(row));
    },
    /** Whether one of the driver's channels is giving `name`, which then outranks the standard one. */
    isGiving: (name) => clock.now() - givenAtMs.get(name) < GIVEN_FOR_MS,
    controls: {
      /** Reads a channel that is being edited, or none for null. Gives `{bytes, value}`, `{problem}` or null. */
      preview: (channel) => {
        if (JSON.stringify(channel) !== JSON.stringify(draft)) {
          [draft, planned, previewed] = [channel, null, null];
        }
        return previewed;
      },
    },
  };
};
