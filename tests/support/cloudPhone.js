import EventEmitter from "eventemitter3";
import { FIX_STREAM, toBlocks } from "../../core/logFormats/blocks.js";
import { generateDrive } from "../../core/timing/generatedDrive.js";
import { DurableSqliteDialect } from "../../server/database/sqliteDialect.js";
import { sha256 } from "../../server/media/mediaFiles.js";
import { DEFAULT_POLICY } from "../../src/constants/dataUse.js";
import { createAccountStore } from "../../src/services/cloud/accountStore.js";
import { createApiClient } from "../../src/services/cloud/apiClient.js";
import { createCloudSync } from "../../src/services/cloud/cloudSync.js";
import { createTrafficGate } from "../../src/services/cloud/trafficGate.js";
import { createUsageLedger, listUsage } from "../../src/services/cloud/usageLedger.js";
import { createLogbook, upgradeLogbook } from "../../src/services/logbook/createLogbook.js";
import { replaceLaps } from "../../src/services/logbook/laps.js";
import { insertBlocks } from "../../src/services/logbook/samples.js";
import { createSession } from "../../src/services/logbook/sessions.js";
import { createObservable } from "../../src/utils/observable.js";
import { createMemoryFiles } from "./memoryFiles.js";

export const WIFI = { online: true, type: "wifi", id: "wifi:home", costKnown: true };
export const CELLULAR = { online: true, type: "cellular", id: null, expensive: true };
export const OFFLINE = { online: false, type: "none", id: null };

/** What a phone keeps through a restart. Its logbook is in memory, unless a file is named. */
export const createPhoneStorage = async (logbookFile = ":memory:") => {
  const logbookEvents = new EventEmitter();
  const onWrite = (table) => logbookEvents.emit("write", table);
  const db = createLogbook(new DurableSqliteDialect(logbookFile), onWrite);
  await upgradeLogbook(db);
  const values = createObservable({});
  const settings = {
    ...values,
    set: (key, value) => values.set({ ...values.get(), [key]: value }),
  };
  return { db, logbookEvents, settings, files: createMemoryFiles() };
};

/**
 * The app's cloud services on Node, signed in as `user` unless that is null. Giving it an earlier
 * phone's `kept` is a restart. `retryDelay`, `fetch` and `now` may be replaced, and
 * `beforeStart(phone)` may add handlers to the queue.
 */
export const startPhone = async (url, user, { connection = WIFI, beforeStart, ...given } = {}) => {
  const kept = given.kept ?? (await createPhoneStorage());
  const options = { ...kept, ...given };
  const { db, files, now, policy = createObservable(DEFAULT_POLICY) } = options;
  const network = createObservable(connection);
  const sessionRunning = createObservable(false);
  const serverUrl = createObservable(url);
  const secretStore = { write: async () => {}, remove: async () => {} };
  const account = createAccountStore({ secretStore, serverUrl });
  if (user) await account.keep({ token: user.token, user });

  const failures = [];
  const onFailure = (error) => failures.push(error);
  const ledger = createUsageLedger({ db, now, onError: onFailure });
  await ledger.load();
  const traffic = createTrafficGate({ policy, network, ledger, sessionRunning });
  const parts = { db, network, serverUrl, account, traffic, fetch, ...options };
  const api = createApiClient({ ...parts, ready: () => {}, onSignedOut: account.forgetToken });
  const sync = createCloudSync({ ...parts, api, onFailure, storage: { files, sha256 } });
  const { transfers } = sync;

  const phone = {
    ...parts,
    ...sync,
    api,
    kept,
    files,
    policy,
    ledger,
    sessionRunning,
    failures,
    onFailure,
    /** Resolves to the job once `isReached` says so. */
    until: (id, isReached) =>
      new Promise((resolve) => {
        const look = () => {
          const job = transfers.get().find((candidate) => candidate.id === id);
          if (!job || !isReached(job)) return;
          stop();
          resolve(job);
        };
        const stop = transfers.subscribe(look);
        look();
      }),
    /** Resolves once the queue and the backup have done all that they can for now. */
    settled: async () => {
      const findMoving = () => transfers.get().find(({ status }) => /queued|running/.test(status));
      for (await sync.backup.wake(); findMoving(); await sync.backup.wake()) {
        while (findMoving()) await transfers.isDoneAtOnce(findMoving().id).catch(() => {});
      }
    },
    ledgerTotal: async () => {
      await ledger.save();
      const rows = await listUsage(db);
      return rows.reduce((sum, row) => sum + row.mobileBytes + row.unmeteredBytes, 0);
    },
    stop: async () => {
      await sync.stop();
      await ledger.save();
    },
  };
  await beforeStart?.(phone);
  await sync.start();
  return phone;
};

/** Saves a generated drive as a session, and resolves to its id. */
export const saveDrive = async (db, drive = { laps: 2, rateHz: 5, lengthM: 1000 }) => {
  const { track, fixes, truth } = generateDrive(drive);
  const { id } = await createSession(db, { track, startedAt: 1_700_000_000_000, state: "saved" });
  await insertBlocks(db, id, toBlocks(FIX_STREAM, fixes));
  const laps = truth.laps.map(({ startMs, timeMs }, index) => ({
    number: index + 1,
    startMs,
    timeMs,
    valid: true,
  }));
  await replaceLaps(db, id, laps);
  return id;
};

/** Adds the stored file `ref` to a session as its clip, whose id is `ref` without ".mp4". */
export const addClipRow = async ({ db, files }, sessionId, ref) => {
  const id = ref.replace(".mp4", "");
  const sizeBytes = await files.fileSize(ref);
  const timing = { durationMs: 60_000, offsetMs: -500 };
  const clip = { id, takeId: id, source: "phone", name: ref, fileUri: ref, sizeBytes, ...timing };
  await db
    .insertInto("clips")
    .values({ ...clip, sessionId })
    .execute();
  return id;
};
