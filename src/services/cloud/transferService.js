// The app's own transfer queue.
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { t } from "../../../core/text/i18n.js";
import { logDiagnostic } from "../diagnosticLog.js";
import * as files from "../files/fileService";
import { db, logbookEvents } from "../logbook/database.js";
import { showNotice } from "../noticeService.js";
import { storedSettings } from "../settingsService.js";
import { account, api, network, serverUrl, traffic } from "./cloudService.js";
import { createCloudSync } from "./cloudSync.js";

const sha256 = async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));

export const cloudSync = createCloudSync({
  db,
  api,
  account,
  network,
  serverUrl,
  traffic,
  logbookEvents,
  settings: storedSettings,
  onRestored: () => showNotice(t("cloud:restore.done"), "success"),
  storage: { files, sha256 },
  onFailure: ({ code, status }, { kind }) =>
    logDiagnostic("cloud", "transferFailed", { kind, code, status }),
});

export const { transfers } = cloudSync;
