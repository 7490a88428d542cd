import { createBackupPlanner } from "./backup/backupPlanner.js";
import { createCloudIndex } from "./backup/cloudIndex.js";
import { createItemJobs } from "./backup/itemJobs.js";
import { createItems } from "./backup/items.js";
import { watchSessions } from "./backup/sessionItems.js";
import { createCloudActions } from "./cloudActions.js";
import { ownerKey } from "./owners.js";
import { createSessionSync } from "./sessionSync.js";
import { createTransferQueue } from "./transfers/transferQueue.js";
import { showUploadStates } from "./uploadStates.js";

/**
 * The transfer queue and all that uses it. `storage` is `{files, sha256}`, `settings` the stored
 * settings by key, and `logbookEvents` tells of each write.
 */
export const createCloudSync = (given) => {
  const { db, account, network, traffic, settings, logbookEvents, onFailure } = given;
  const transfers = createTransferQueue(given);
  const report = (error) => onFailure(error, { kind: "upkeep" });
  let stops = [];

  const showStates = async (sessionIds) => {
    if (sessionIds?.length !== 0) await showUploadStates({ db, account, transfers }, sessionIds);
    const isBusy = transfers.get().some((job) => job.isAutomatic && !job.reason);
    if (isBusy || traffic.isSessionRunning()) backup.wakeSoon();
    else backup.wake();
  };

  const items = createItems(given);
  const onChecked = async (changed, lost, owner) => {
    if (changed.length > 0) given.onCloudChanged?.();
    if (lost.length > 0) await resendLost(owner, lost);
    return showStates(changed.flatMap(({ sessionId }) => sessionId ?? []));
  };
  const index = createCloudIndex({ ...given, onChecked });
  const onChange = ({ sessionId }) => showStates(sessionId ? [sessionId] : []);
  const itemJobs = createItemJobs({ db, items, index, transfers, onChange });
  const dependencies = { ...given, transfers, items, index, itemJobs, showStates };
  const { dropOrphanedTransfers, resendLost, ...sessionSync } = createSessionSync(dependencies);
  const backup = createBackupPlanner({ ...dependencies, dropOrphanedTransfers });

  transfers.define("download", {
    kind: "export",
    run: ({ payload, totalBytes }, { download }) => download({ ...payload, sizeBytes: totalBytes }),
  });

  /** Asks the server what has changed. */
  const checkCloud = async () => index.check(account.required().owner);

  // With no signal the cards say what was last known, and the next check is never far off.
  const checkIfStale = () => {
    const owner = account.owner();
    if (owner && network.get().online && !index.isFresh(owner)) index.check(owner).catch(() => {});
  };

  const showAccount = async () => {
    const owner = account.owner();
    backup.overview.set(null);
    if (owner) {
      for (const table of ["cloudItems", "teamLogs"]) {
        await db.updateTable(table).set("owner", ownerKey(owner)).where("owner", "=", "").execute();
      }
      await transfers.adopt(owner);
    }
    await showStates();
  };

  const onWrite = (table) => {
    if (items.tables.includes(table)) backup.wakeSoon();
  };

  return {
    transfers,
    backup,
    checkCloud,
    checkIfStale,
    /** The tables whose writing can change how an item stands. */
    itemTables: [...items.tables, "cloudItems"],
    ...sessionSync,
    ...createCloudActions(dependencies),

    downloadFile: ({ path, ref, checksum, sizeBytes, ...job }) =>
      transfers.add({
        ...job,
        type: "download",
        direction: "down",
        totalBytes: sizeBytes,
        payload: { path, ref, checksum },
      }),

    start: async () => {
      await watchSessions(db);
      logbookEvents.on("write", onWrite);
      stops = [
        () => logbookEvents.off("write", onWrite),
        account.subscribe(() => showAccount().then(checkIfStale).catch(report)),
        settings.subscribe(backup.wakeSoon),
        traffic.subscribe(backup.wakeSoon),
      ];
      await transfers.start();
      await showAccount();
      backup.start();
    },

    stop: async () => {
      stops.splice(0).forEach((stop) => stop());
      await backup.stop();
      await transfers.stop();
    },
  };
};
