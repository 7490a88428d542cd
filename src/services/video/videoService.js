// The app's own clip library and exporter.
import { newId } from "../../utils/ids.js";
import { account, api, traffic } from "../cloud/cloudService.js";
import { cloudSync } from "../cloud/transferService.js";
import { logDiagnostic } from "../diagnosticLog.js";
import * as files from "../files/fileService";
import { db } from "../logbook/database.js";
import { createClipLibrary } from "./clipLibrary.js";
import { createExporter } from "./exporter.js";
import { saveToGallery } from "./gallery";
import { measureClip } from "./measureClip";

export const clipLibrary = createClipLibrary({ db, files, measureClip, newId });

export const exporter = createExporter({
  db,
  files,
  api,
  account,
  traffic,
  cloud: cloudSync,
  saveToGallery,
  newId,
  onFailure: ({ code, status }, step) =>
    logDiagnostic("video", "exportFailed", { step, code, status }),
});

/** The data policy's reason to hold back an export of `plan`, or null. */
export const whyExportWaits = ({ uploadBytes, mostDownloadBytes }) =>
  (uploadBytes > 0 && traffic.check({ kind: "video", bytes: uploadBytes }).reason) ||
  traffic.check({ kind: "export", bytes: mostDownloadBytes }).reason;
