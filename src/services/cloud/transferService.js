// The app's own transfer queue.
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { t } from "../../../core/text/i18n.js";
import { logDiagnostic } from "../diagnosticLog.js";
import * as files from "../files/fileService";
import { db, logbookEvents } from "../logbook/database.js";
import { showNotice } from "../noticeService.js";
import { queryClient } from "../queryClient.js";
import { storedSettings } from "../settingsService.js";
import { account, api, network, serverUrl, traffic } from "./cloudService.js";
import { createCloudSync } from "./cloudSync.js";

const sha256 = async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));

/** Has the lists of one's own data read again, but not for each item of a long backup. */
const refreshOwnLists = () =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      queryKey[0] === "cloud" && /^\/(sessions|shared|storage)/.test(queryKey[2]),
    refetchType:
      transfers.get().filter((job) => job.isAutomatic && !job.reason).length > 1
        ? "none"
        : "active",
  });

export const cloudSync = createCloudSync({
  db,
  api,
  account,
  network,
  serverUrl,
  traffic,
  logbookEvents,
  settings: storedSettings,
  onCloudChanged: refreshOwnLists,
  onRestored: () => showNotice(t("cloud:restore.done"), "success"),
  storage: { files, sha256 },
  onFailure: ({ code, status }, { kind }) =>
    logDiagnostic("cloud", "transferFailed", { kind, code, status }),
});

export const { transfers } = cloudSync;
