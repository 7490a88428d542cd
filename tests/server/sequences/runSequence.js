import assert from "node:assert/strict";
import { setImmediate } from "node:timers/promises";
import { seededRandom } from "../../../core/timing/generated/random.js";
import * as rules from "./rules.js";
import * as sessions from "./sessions.js";
import { createWorld } from "./world.js";

const randomFrom = (seed) => {
  const next = seededRandom(seed).uniform;
  return Object.assign(() => next(), {
    pick: (choices) => choices[Math.floor(next() * choices.length)],
    chance: (share) => next() < share,
  });
};

/** Good Wi-Fi, and each account in turn on each phone, until all that waited is done. */
const heal = async (world, afterEach) => {
  for (const phone of world.phones) {
    phone.link.allow(Infinity);
    phone.join("home");
    for (const user of world.users) {
      await phone.signInAs(user);
      await phone.checkCloud();
      await phone.settled();
      for (const { id } of phone.transfers.get()) await phone.transfers.resume(id);
      await phone.settled();
      await afterEach?.({ phone, user });
    }
  }
};

/**
 * Takes `steps` random actions, each with a random fault, and checks the rules after each. A feature
 * may have `actions`, `startOnPhone`, `checkRequest`, `checkAlways` and `checkSettled`.
 */
export const runSequence = async (server, { seed, steps, features: more = [] }) => {
  const features = [sessions, rules, ...more];
  const actions = features.flatMap((feature) => Object.entries(feature.actions ?? {}));
  const [world, random, story] = [await createWorld(server, features), randomFrom(seed), []];
  const rethrow = () => assert.ifError(world.errors[0]);

  try {
    // Most faults need one session on both phones, which chance alone is slow to bring about.
    for (const name of ["record", "upload", "restore"]) {
      for (const phone of world.phones) {
        await sessions.actions[name]({ phone, world, random });
        await phone.settled();
      }
    }
    while (story.length < steps) {
      const [phone, [name, act]] = [random.pick(world.phones), random.pick(actions)];
      const fault = random.pick([null, null, null, "held", "held", "cut", "lost", "lost"]);
      const calls = fault ? random.pick([0, 1, 2, 3, 5]) : Infinity;
      story.push(`${phone.name}: ${name}${fault ? `, ${fault} after ${calls} calls` : ""}`);

      // With a call held, the next action comes in the middle of this one's transfers.
      const held = phone.link.allow(calls, fault);
      const unlessRefused = (error) => error.name === "ApiError" || world.errors.push(error);
      const acted = Promise.resolve(act({ phone, world, random })).catch(unlessRefused);
      await Promise.race([acted.then(() => setImmediate()).then(() => phone.settled()), held]);
      await setImmediate();
      for (const feature of features) await feature.checkAlways?.({ phone, world });
      rethrow();
    }

    for (const phone of world.phones) phone.link.allow(Infinity);
    await heal(world, ({ phone }) => rules.checkAlways({ phone, world }));
    await heal(world, async ({ phone, user }) => {
      assert.equal(JSON.stringify(phone.transfers.get()), "[]");
      await rules.checkCards({ phone, user });
    });
    for (const feature of features) await feature.checkSettled?.(world);
    rethrow();
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${cause.message}\n${story.join("\n")}`, { cause });
  } finally {
    for (const phone of world.phones) await phone.turnOff();
  }
  return world;
};
