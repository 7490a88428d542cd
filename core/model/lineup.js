import { z } from "zod";

export const MAX_DRIVERS = 8;
export const MAX_DRIVER_NAME = 20;

const name = z.string().min(1).max(MAX_DRIVER_NAME);

/**
 * @typedef {object} Lineup Who drove when. A session with none is its owner's alone.
 * @property {string[]} drivers
 * @property {string|null} owner The driver whose logbook this is, if they drove.
 * @property {{fromMs: number, driver: string}[]} changes In order, from 0. They are kept by the
 * session's time, which stays true when the laps are timed again.
 */
export const lineupSchema = z.object({
  drivers: z.array(name).min(1).max(MAX_DRIVERS),
  owner: name.nullable(),
  changes: z.array(z.object({ fromMs: z.int(), driver: name })).min(1),
});

/** The lineup at the start, with the first of `drivers` in the car; or null for no drivers. */
export const startingLineup = ({ drivers, owner }) =>
  drivers.length > 0 ? { drivers, owner, changes: [{ fromMs: 0, driver: drivers[0] }] } : null;

/** The change that put a lap's driver in the car. A lap belongs to whoever began it. */
export const changeBefore = ({ startMs }, { changes }) =>
  changes.findLast(({ fromMs }) => fromMs <= startMs) ?? changes[0];

export const driverOf = (lap, lineup) => (lineup ? changeBefore(lap, lineup).driver : null);

/** The laps of one driver, who is the logbook's owner unless named. */
export const lapsDrivenBy = (laps, lineup, driver = lineup?.owner) =>
  lineup ? laps.filter((lap) => driverOf(lap, lineup) === driver) : laps;

/** Puts `driver` in the car from `fromMs` on. A second choice for the same stop replaces the first. */
export const withDriverFrom = (lineup, fromMs, driver) => {
  const earlier = lineup.changes.filter((change) => change.fromMs < fromMs);
  const staysIn = earlier.at(-1)?.driver === driver;
  return { ...lineup, changes: staysIn ? earlier : [...earlier, { fromMs, driver }] };
};

/** Checks a typed `name` that is to join `drivers`. */
export const newDriverSchema = (drivers) =>
  z.object({
    name: z
      .string()
      .trim()
      .min(1, { error: "endurance:drivers.noName" })
      .max(MAX_DRIVER_NAME, { error: "endurance:drivers.nameTooLong" })
      .refine((typed) => !drivers.some((other) => other.toLowerCase() === typed.toLowerCase()), {
        error: "endurance:drivers.nameTaken",
      }),
  });
