import { CLIP, SESSION } from "../../../../core/api/backupParts.js";
import { isSameOwner } from "../owners.js";
import { sendRemoval } from "../transfers/removal.js";
import { itemId, listCloudItems } from "./cloudIndex.js";
import { syncItem } from "./itemSync.js";
import { hasFile, itemPath } from "./standing.js";

const TYPICAL_CHANGE_BYTES = 3000;

/** Puts the syncing and deleting of items on the transfer queue. `onChange(job)` follows each. */
export const createItemJobs = ({ db, items, index, transfers, onChange }) => {
  const addRemoval = (fields) => transfers.addRemoval({ ...fields, type: "itemRemoval" });
  const isSyncOf = (owner, matches) => (job) =>
    job.type === "sync" && isSameOwner(job.owner, owner) && matches(job);

  const discard = async (job, { isBeingDeleted }) => {
    const { owner, sessionId, title, payload } = job;
    if (isBeingDeleted || !hasFile(payload) || job.direction !== "up") return;
    let isOnServer = Boolean(job.checksum);
    // Video goes up with its session's log, and is of no use without it.
    if (payload.kind === SESSION) {
      const isClipUpload = (other) => other.sessionId === sessionId && other.direction === "up";
      await transfers.cancelWhere(isSyncOf(owner, isClipUpload));
      const clips = await listCloudItems(db, owner, { sessionId, kind: CLIP });
      isOnServer ||= clips.some(({ version }) => version);
    }
    const path = items.kindOf(payload).unfinishedPath(payload.key);
    if (isOnServer) await addRemoval({ owner, sessionId, title, path, isTidying: true });
  };

  const follow = { onState: (job) => job.direction !== "down" && onChange(job), onEnd: onChange };
  transfers.define("sync", {
    kind: "log",
    run: (job, tools) => syncItem({ db, items, index }, job, tools),
    discard,
    ...follow,
  });
  transfers.define("itemRemoval", {
    kind: "api",
    run: async (job, tools) => {
      await sendRemoval(job, tools);
      await index.check(job.owner, tools.call);
    },
    ...follow,
  });

  return {
    addRemoval,

    /** `wishes` are any of `send`, `fetch` and `keep`; `fields` go to the job. Resolves to its id. */
    sync: async (owner, item, wishes, fields) => {
      const { kind, key, print, version, standing } = item;
      const { describe, trafficKind = "log" } = items.kindOf(item);
      const facts = { ...item, ...item.about, ...(print && (await describe(db, key))) };
      const movesFile = hasFile(item) && !(print && version);
      const isDownload = wishes.fetch || (standing === "newer" && !wishes.send);
      return transfers.add({
        id: itemId(item),
        type: "sync",
        owner,
        kind: movesFile ? trafficKind : "log",
        direction: isDownload ? "down" : "up",
        title: facts.title,
        sessionId: facts.sessionId,
        totalBytes: movesFile ? facts.sizeBytes : TYPICAL_CHANGE_BYTES,
        payload: { kind, key, ...wishes },
        ...fields,
      });
    },

    /** Queues an item's deletion from the cloud. Resolves to the job's id. */
    deleteFromCloud: async (owner, { kind, key, sessionId, title }) => {
      const isConcerned = (job) =>
        kind === SESSION ? job.sessionId === key : job.id === itemId({ kind, key });
      await transfers.cancelWhere(isSyncOf(owner, isConcerned), { isBeingDeleted: true });
      const id = { kind, key };
      return addRemoval({ owner, title, sessionId, path: itemPath(id), itemId: itemId(id) });
    },
  };
};
