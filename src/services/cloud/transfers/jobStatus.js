import { isSameOwner } from "../owners.js";

const HEADER_ROOM_BYTES = 2000;

export const remainingBytes = (job) => Math.max(0, job.totalBytes - job.offset);

/** A "Send now" holds on the kind of network where it was given, for the bytes that it named. */
export const isApproved = ({ consent }, traffic, spentBytes = 0) =>
  consent?.bytes > spentBytes && consent.network === traffic.networkKind();

// What was asked for after a delete must reach the server after it.
const holdsBack = (removal, job) =>
  isSameOwner(removal.owner, job.owner) &&
  (removal.holdsAll || (Boolean(removal.sessionId) && removal.sessionId === job.sessionId));

/** Why `job` may not move now, or null. `removals` are the deletes in the queue. */
export const waitReason = (job, removals, { traffic, network }) => {
  const isRemoval = job.direction === "remove";
  if (!isRemoval && removals.some((removal) => holdsBack(removal, job))) return "deleting";
  if (job.isAutomatic && !network.get().online) return "offline";
  const bytes = remainingBytes(job) + HEADER_ROOM_BYTES;
  return traffic.check({ kind: job.kind, bytes, approved: isApproved(job, traffic) }).reason;
};
