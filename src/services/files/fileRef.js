import { t } from "../../../core/text/i18n.js";

const STORED_NAME = /^\w[\w.-]{0,119}$/;

/**
 * A stored file is known by its name alone, never by its path: iOS moves the app's folder at
 * every update, so a saved path would stop working.
 */
export const checkedRef = (ref) => {
  if (typeof ref !== "string" || !STORED_NAME.test(ref)) {
    throw new Error(t("common:errors.notAFile", { ref }));
  }
  return ref;
};

export const missingFileError = () =>
  Object.assign(new Error(t("common:errors.fileMissing")), { code: "fileMissing" });

/** A title, such as a track's name, made fit to be a file's name on every system. */
export const safeFileName = (name) =>
  name
    .replace(/[\u0000-\u001f/\\:*?"<>|%#]+/g, " ")
    .slice(-80)
    .replace(/^[.\s\udc00-\udfff]+/, "")
    .trim() || "file";
