// The app's own transfer queue.
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { logDiagnostic } from "../diagnosticLog.js";
import * as files from "../files/fileService";
import { db } from "../logbook/database.js";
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
  storage: { files, sha256 },
  onFailure: ({ code, status }, { kind }) =>
    logDiagnostic("cloud", "transferFailed", { kind, code, status }),
});

export const { transfers } = cloudSync;
