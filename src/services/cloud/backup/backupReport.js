import { CLIP, SESSION } from "../../../../core/api/backupParts.js";
import { isToBackUp, isToMerge, isToRestore } from "./standing.js";

export const sizeOf = (items) => ({
  count: items.length,
  bytes: items.reduce((sum, { about }) => sum + (about?.sizeBytes ?? 0), 0),
});

// Items count alike until video is among them, which would otherwise stall the bar near its end.
const restoreProgress = (total, left) => ({
  done: Math.max(0, total.count - left.count),
  count: total.count,
  bytesLeft: left.bytes,
  fraction: Math.max(0, 1 - (left.count / total.count + left.bytes / (total.bytes || 1)) / 2),
});

/** What the Backup screen says, from the planner's overview. */
export const reportOn = ({ plan, items }) => {
  const standing = (...names) => items.filter((item) => names.includes(item.standing));
  const toRestore = (choice) => items.filter((item) => isToRestore(item, choice));
  const absent = toRestore({ withVideo: true }).filter(
    (item) => item.standing === "missing" || (item.standing === "removed" && !plan.isOn),
  );
  const videos = absent.filter(({ kind }) => kind === CLIP);
  const held = items.filter(({ version }) => version);
  return {
    plan,
    held,
    heldSessionCount: held.filter(({ kind }) => kind === SESSION).length,
    heldBytes: sizeOf(held).bytes,
    dueCount: items.filter((item) => isToBackUp(item, plan) || isToMerge(item)).length,
    conflicts: standing("conflict"),
    leftOut: standing("leftOut").filter(({ kind }) => kind !== CLIP || plan.withVideo),
    absent: {
      ...sizeOf(absent.filter(({ kind }) => kind !== CLIP)),
      sessionCount: absent.filter(({ kind }) => kind === SESSION).length,
      video: sizeOf(videos),
    },
    restoring: plan.restore && restoreProgress(plan.restore, sizeOf(toRestore(plan.restore))),
  };
};
