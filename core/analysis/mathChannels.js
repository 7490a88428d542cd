import { z } from "zod";
import { CHANNELS } from "../model/channels.js";
import { t } from "../text/i18n.js";
import { LAP_CHANNELS } from "./comparison.js";
import { channelsIn, FUNCTION_NAMES, parseExpression } from "./expression.js";

const MAX_MATH_CHANNELS = 50;
const MAX_NAME_LENGTH = 32;
const RESERVED_NAMES = [...FUNCTION_NAMES, "this", "true", "false", "null"];

const findCycle = (name, inputsByName) => {
  const visited = new Set();
  const walk = (path) => {
    for (const input of inputsByName.get(path.at(-1)) ?? []) {
      if (input === name) return [...path, name];
      if (visited.has(input)) continue;
      visited.add(input);
      const cycle = walk([...path, input]);
      if (cycle) return cycle;
    }
    return null;
  };
  return walk([name]);
};

const inputsOf = ({ expression }) => channelsIn(parseExpression(expression));

/** The names of the maths channels whose expressions use the channel `name`. */
export const usersOf = (name, mathChannels) =>
  mathChannels.filter((other) => inputsOf(other).includes(name)).map((other) => other.name);

/**
 * The recorded channels that an expression may name: the app's own, those of the open laps, and
 * any logger's own that a saved expression already uses.
 */
export const knownChannelNames = (lapChannelNames, mathChannels) => {
  const names = new Set([...LAP_CHANNELS, ...Object.keys(CHANNELS), ...lapChannelNames]);
  for (const name of mathChannels.flatMap(inputsOf)) names.add(name);
  for (const { name } of mathChannels) names.delete(name);
  return [...names];
};

/**
 * The maths channels, with a new name for each that a recorded channel's name has caught up with.
 * Expressions follow the new name, so they keep their meaning.
 */
export const clearOfRecorded = (mathChannels, recordedNames) => {
  const taken = new Set([...recordedNames, ...mathChannels.map(({ name }) => name)]);
  const newNames = new Map();
  for (const { name } of mathChannels.filter((maths) => recordedNames.includes(maths.name))) {
    const numbered = (number) => `${name.slice(0, MAX_NAME_LENGTH - 3)}_${number}`;
    let number = 2;
    while (taken.has(numbered(number))) number++;
    taken.add(numbered(number));
    newNames.set(name, numbered(number));
  }
  const renamed = (word) => newNames.get(word) ?? word;
  return mathChannels.map((maths) => ({
    ...maths,
    name: renamed(maths.name),
    expression: maths.expression.replace(/\w+/g, renamed),
  }));
};

const nameFault = ({ id, name }, recordedNames, mathChannels) => {
  const others = mathChannels.filter((other) => other.id !== id);
  if (others.length >= MAX_MATH_CHANNELS) {
    return t("analysis:errors.tooMany", { limit: MAX_MATH_CHANNELS });
  }
  const oldName = mathChannels.find((other) => other.id === id)?.name;
  if (name === oldName) return null;
  const taken = [...RESERVED_NAMES, ...recordedNames, ...others.map((other) => other.name)];
  if (taken.some((other) => other.toLowerCase() === name.toLowerCase())) {
    return t("analysis:errors.nameTaken", { name });
  }
  const users = usersOf(oldName, others);
  return users.length > 0
    ? t("analysis:errors.keepsName", { oldName, users: users.join(", ") })
    : null;
};

const checkExpression = (draft, recordedNames, mathChannels) => {
  const channels = [...mathChannels.filter((other) => other.id !== draft.id), draft];
  const inputsByName = new Map(channels.map((channel) => [channel.name, inputsOf(channel)]));
  const known = [...recordedNames, ...inputsByName.keys()];
  const unknown = inputsByName.get(draft.name).find((input) => !known.includes(input));
  if (unknown) {
    const meant = known.find((name) => name.toLowerCase() === unknown.toLowerCase());
    throw new Error(
      t("analysis:errors.unknownChannel", {
        unknown,
        hint: meant ? t("analysis:errors.didYouMean", { meant }) : "",
      }),
    );
  }
  const cycle = findCycle(draft.name, inputsByName);
  if (cycle) throw new Error(t("analysis:errors.cycle", { cycle: cycle.join(" → ") }));
};

/** The rules for saving a maths channel beside the recorded ones and those already saved. */
export const mathChannelSchema = (recordedNames, mathChannels) =>
  z
    .object({
      id: z.string(),
      name: z
        .string()
        .trim()
        .max(MAX_NAME_LENGTH, t("analysis:errors.nameTooLong"))
        .regex(/^[A-Za-z]\w*$/, t("analysis:errors.nameCharacters")),
      expression: z.string().trim(),
      unit: z.string().trim().max(12, t("analysis:errors.unitTooLong")),
    })
    .superRefine((draft, context) => {
      const refuse = (field, message) =>
        context.addIssue({ code: "custom", path: [field], message });
      const fault = nameFault(draft, recordedNames, mathChannels);
      if (fault) refuse("name", fault);
      try {
        checkExpression(draft, recordedNames, mathChannels);
      } catch (error) {
        refuse("expression", error.message);
      }
    });
