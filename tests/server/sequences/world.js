// Two phones and two accounts of one team, and what a model expects of them.
import { issueToken } from "../../../server/accounts/queries.js";
import { DEFAULT_POLICY } from "../../../src/constants/dataUse.js";
import { createObservable } from "../../../src/utils/observable.js";
import { seedUser } from "../../support/api.js";
import { CELLULAR, OFFLINE, startPhone, WIFI } from "../../support/cloudPhone.js";
import { teamOf } from "../../support/uploads.js";
import { createLink } from "./link.js";

export const NETWORKS = {
  home: WIFI,
  cellular: CELLULAR,
  cafe: { online: true, type: "wifi", id: "wifi:cafe", costKnown: false },
  offline: OFFLINE,
};

/** Every job that a phone has stored for `user`, whoever is signed in. */
export const storedJobs = async ({ db }, user) =>
  (await db.selectFrom("transfers").select("job").execute())
    .map(({ job }) => JSON.parse(job))
    .filter(({ owner }) => owner.userId === user.id);

const createPhone = async (name, { server, features, world }) => {
  const phone = { name, user: null, networkName: "home", yeses: new Map(), teamLogs: new Map() };
  const policy = createObservable(DEFAULT_POLICY);
  let stops = [];
  phone.link = createLink({
    isOnline: () => phone.networkName !== "offline",
    onRequest: (request) => {
      for (const feature of features) {
        try {
          feature.checkRequest?.({ phone, world, request });
        } catch (error) {
          world.errors.push(error);
        }
      }
    },
  });

  phone.signInAs = async (user) => {
    const token = user && (await issueToken(server.db, user.id));
    await (user ? phone.account.keep({ token, user }) : phone.account.forget());
    phone.user = user;
  };
  phone.join = (networkName) => {
    phone.networkName = networkName;
    phone.network.set(NETWORKS[networkName]);
  };
  phone.turnOff = async () => {
    phone.link.allow(0, "cut");
    await Promise.all([phone.stop(), ...stops.map((stop) => stop?.())]);
  };
  phone.turnOn = () => {
    const signedIn = phone.account?.get();
    return startPhone(server.url, signedIn && { ...signedIn.user, token: signedIn.token }, {
      ...{ policy, kept: phone.kept, fetch: phone.link.fetch },
      connection: NETWORKS[phone.networkName],
      beforeStart: async (services) => {
        Object.assign(phone, services);
        stops = await Promise.all(features.map((feature) => feature.startOnPhone?.(phone)));
      },
    });
  };
  await phone.turnOn();
  return phone;
};

export const createWorld = async (server, features) => {
  const users = [await seedUser(server), await seedUser(server)];
  const expectations = new Map();
  const world = {
    server,
    users,
    team: await teamOf(...users),
    errors: [],
    sessions: new Map(),
    /** For each value that an edit has written, the values that it may take the place of. */
    replaces: new Map(),
    /** What the model knows of one account's copy of a session in the cloud. */
    expected: (user, sessionId) => {
      const key = `${user.id} ${sessionId}`;
      if (!expectations.has(key)) expectations.set(key, {});
      return expectations.get(key);
    },
  };
  const setting = { server, features, world };
  world.phones = [await createPhone("first", setting), await createPhone("second", setting)];
  for (const phone of world.phones) await phone.signInAs(users[0]);
  return world;
};
