import { CLIP, SESSION } from "../../../../core/api/backupParts.js";
import { SETTING } from "./settingItems.js";

export const hasFile = ({ kind }) => kind === SESSION || kind === CLIP;

/** Where the server takes an item's DELETE. */
export const itemPath = ({ kind, key }) =>
  hasFile({ kind }) ? `/${kind}s/${key}` : `/backup?kind=${kind}&key=${encodeURIComponent(key)}`;

/** Names the two copies that clash, so that a choice between them holds for no later ones. */
export const clashOf = ({ print, version }) => `${print} ${version}`;

/**
 * How the phone's copy of an item (`print`, or null for none) stands to the cloud's (`version`),
 * given the two as they were when they last agreed.
 *
 * same · new · edited · newer (the cloud's) · older (the server was put back) · conflict ·
 * missing (from the phone) · removed (from the phone, and the cloud should follow) ·
 * leftOut (deleted from the cloud) · gone
 */
export const standingOf = (item) => {
  const { kind, print, version, agreedPrint, agreedVersion, wasDeleted, clash } = item;
  const [isEdited, isBehind] = [print !== agreedPrint, version !== agreedVersion];
  if (!print && !version) return "gone";
  // A session or a video is deleted from a phone to make room, so the cloud keeps it.
  if (!print) return hasFile(item) || isBehind ? "missing" : "removed";
  if (!version) return wasDeleted && (hasFile(item) || !isEdited) ? "leftOut" : "new";
  if (!isBehind) return isEdited ? "edited" : "same";
  if (clash?.id === clashOf(item)) return "conflict";
  if (item.revision < item.agreedRevision) return "older";
  // Another phone's settings, such as what may use mobile data, come only with Restore.
  return kind === SETTING && !isEdited ? "missing" : "newer";
};

/** Whether the cloud's copy has changed in a way that the phone has yet to look at. */
export const isToMerge = ({ standing }) => standing === "newer" || standing === "older";

/** Whether the backup `plan` sends this item to the cloud. */
export const isToBackUp = (item, { isOn, withVideo }) => {
  if (!isOn || !["new", "edited", "removed"].includes(item.standing)) return false;
  if (item.kind !== CLIP || item.standing === "edited") return true;
  return Boolean(withVideo) && !item.session?.wasDeleted;
};

/** Whether Restore would fetch this item. */
export const isToRestore = (item, { withVideo }) => {
  if (item.kind === SETTING) return ["missing", "newer", "conflict"].includes(item.standing);
  if (!["missing", "removed"].includes(item.standing)) return false;
  return item.kind !== CLIP || Boolean(withVideo && (item.session?.print || item.session?.version));
};
