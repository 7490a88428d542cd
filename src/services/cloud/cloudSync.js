import { createClipSync } from "./clipSync.js";
import { createCloudActions } from "./cloudActions.js";
import { createLogSync } from "./logSync.js";
import { fileDownload } from "./transfers/fileTransfers.js";
import { createTransferQueue } from "./transfers/transferQueue.js";

/** The transfer queue and all that uses it. `storage` is `{files, sha256}`. */
export const createCloudSync = (dependencies) => {
  const { account, storage } = dependencies;
  const transfers = createTransferQueue(dependencies);
  const clipSync = createClipSync({ ...dependencies, transfers });
  transfers.define("download", { ...fileDownload(storage), kind: "export" });

  return {
    transfers,
    uploadClip: clipSync.uploadClip,
    ...createLogSync({ ...dependencies, transfers, clipSync }),
    ...createCloudActions({ ...dependencies, transfers }),
    downloadFile: async ({ path, ref, checksum, sizeBytes, ...job }) =>
      transfers.add({
        ...job,
        type: "download",
        totalBytes: sizeBytes,
        userId: account.required().user.id,
        payload: { path, ref, checksum },
      }),
  };
};
