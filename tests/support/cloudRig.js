import { openDatabase } from "../../server/database/openDatabase.js";
import { seedUser } from "./api.js";
import { addClipRow, saveDrive, startPhone } from "./cloudPhone.js";
import { startCountingProxy } from "./countingProxy.js";
import { startServer } from "./server.js";

/**
 * Gives a test file one real server, and each test a `user` and a counting `proxy` of its own.
 * `newPhone(options, owner)` starts a phone behind that proxy.
 */
export const setUpCloudRig = () => {
  const rig = {
    newPhone: async (options, owner = rig.user) => {
      rig.phones.push(await startPhone(rig.proxy.url, owner, options));
      return rig.phones.at(-1);
    },
    /** The bytes that cross the proxy while `work` runs. */
    bytesFor: async (work) => {
      const before = rig.proxy.up + rig.proxy.down;
      await work();
      return rig.proxy.up + rig.proxy.down - before;
    },
  };
  beforeAll(async () => {
    rig.server = await startServer();
    rig.server.db = await openDatabase({ dataDir: rig.server.dataDir });
  });
  afterAll(async () => {
    await rig.server.db.destroy();
    await rig.server.stop();
  });
  beforeEach(async () => {
    rig.proxy = await startCountingProxy(rig.server.url);
    rig.user = await seedUser(rig.server);
    rig.phones = [];
  });
  afterEach(async () => {
    for (const phone of rig.phones) await phone.stop();
    rig.proxy.stop();
  });
  return rig;
};

/** Saves a drive with the clip "film", and resolves to the session's id. */
export const saveFilmedDrive = async (phone, film) => {
  const sessionId = await saveDrive(phone.db);
  await phone.files.appendBytes("film.mp4", film);
  await addClipRow(phone, sessionId, "film.mp4");
  return sessionId;
};

export const uploaded = async (phone, sessionId) => {
  await phone.uploadSession(sessionId);
  await phone.settled();
  return sessionId;
};
