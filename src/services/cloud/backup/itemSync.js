// The one job that brings an item on the phone and in the cloud into step.
import {
  changesTo,
  differingNames,
  printsOf,
  withChanges,
} from "../../../../core/api/backupParts.js";
import { t } from "../../../../core/text/i18n.js";
import { ApiError } from "../apiError.js";
import { getCloudItem, noteOnItem } from "./cloudIndex.js";
import { agreedAt, agreementOf, mergeParts, printsWith } from "./mergeParts.js";
import { readPlan } from "./plans.js";
import { clashOf, hasFile, itemPath, isToBackUp, isToMerge } from "./standing.js";

const MAX_STEPS = 6;
const OVERTAKEN = ["changed", "not_found"];

const changedError = () => new ApiError("changed", t("cloud:errors.keepsChanging"));

/**
 * The `run` of a "sync" job, whose payload is `{kind, key, send, fetch, keep}`. What is newer in the
 * cloud is always taken in. The phone's changes go up with `send`, or when backup is on; an item
 * that the phone lacks comes with `fetch`; and `keep` is `{side, clash}`, a choice in a conflict.
 */
export const syncItem = async ({ db, items, index }, { owner, payload, isAutomatic }, tools) => {
  const id = { kind: payload.kind, key: payload.key };
  const kind = items.kindOf(id);
  const check = () => index.check(owner, tools.call);
  let maySend = payload.send || payload.keep?.side === "mine";
  // Reading an item also has the server look for its file.
  let isToVerify = payload.send;

  const choiceFor = (item) => (payload.keep?.clash === clashOf(item) ? payload.keep.side : null);

  const readCloud = async (item, knownParts) => {
    // A copy that is just as the server once had it is named by that version alone.
    const isVersion = !knownParts || (item.parts && item.print === item.agreedVersion);
    const known = isVersion
      ? { since: item.print }
      : { known: item.prints ?? printsOf(knownParts) };
    const past = item.agreedRevision && {
      agreed: { version: item.agreedVersion, revision: item.agreedRevision },
    };
    const reply = await tools.call("POST", "/backup/read", { body: { ...id, ...known, ...past } });
    if (reply.revision !== item.revision) throw changedError();
    return { cloudParts: reply.parts ?? withChanges(knownParts, reply.changes), fork: reply.fork };
  };

  const pull = async (item) => {
    // An archive holds most of its item's parts, which then need not come twice.
    const archive = !item.parts && kind.partsIn ? await kind.download(tools, item) : null;
    const { cloudParts, fork } = await readCloud(
      item,
      archive ? kind.partsIn(archive) : item.parts,
    );
    const mine = fork ? { ...item, agreed: agreedAt(fork, item.agreed) } : item;
    const merged = mergeParts(mine, cloudParts, { ...kind, keep: choiceFor(item) });
    if (merged.clashes) {
      return noteOnItem(db, owner, id, { clash: { id: clashOf(item), names: merged.clashes } });
    }

    const needsFile = !archive && (!item.parts || kind.needsDownload?.(merged.taken));
    const downloaded = needsFile ? await kind.download?.(tools, item, cloudParts) : archive;
    await db.transaction().execute(async (trx) => {
      const now = await items.look(owner, id, trx);
      if (now.print !== item.print || now.revision !== item.revision) throw changedError();
      const isChanged = !item.parts || merged.taken.length > 0;
      if (isChanged) await kind.write(trx, item, merged.parts, downloaded);
      const written = isChanged ? printsOf(await kind.read(trx, id.key)) : item.prints;
      const agreed = { ...merged.agree(written), revision: item.revision };
      await noteOnItem(trx, owner, id, { agreed, sent: null, clash: null });
    });
    // An upload by version 0.1.0 lacks the private parts, and a server that was put back what it lost.
    if (fork || (hasFile(item) && item.parts && !item.agreed)) maySend = true;
  };

  const push = async (item) => {
    const { parts, prints, version: base, title, sessionId } = item;
    const names = base ? differingNames(item.agreed.local, prints) : Object.keys(parts);
    const isWhole = !base || kind.needsUpload?.(names, item);
    const remote = isWhole ? prints : printsWith(item.agreed.remote, prints, names);
    // If the reply is lost, the next check knows this change by its version.
    await noteOnItem(db, owner, id, { sent: agreementOf(prints, remote), sessionId });
    if (isWhole && kind.upload) await kind.upload(tools, item);
    else {
      const body = { ...id, base, title, ...changesTo(parts, names) };
      await tools.call("POST", "/backup/write", { body });
    }
    await check();
  };

  const remove = async ({ version }) => {
    await tools.call("DELETE", `${itemPath(id)}&base=${version}`);
    await check();
  };

  const nextStep = async (item) => {
    const { standing } = item;
    if (isToMerge(item) || (standing === "conflict" && choiceFor(item))) return pull;
    if (standing === "same") return isToVerify && pull;
    if (payload.fetch && ["missing", "removed"].includes(standing)) return pull;
    if (payload.send && ["new", "leftOut"].includes(standing)) return push;
    if (maySend && standing === "edited") return push;
    return isToBackUp(item, await readPlan(db, owner)) && (item.parts ? push : remove);
  };

  const isInDoubt = !index.isFresh(owner) || (await getCloudItem(db, owner, id)).sent;
  if (!isAutomatic || isInDoubt) await check();
  for (let steps = 0; steps < MAX_STEPS; steps += 1) {
    const item = await items.look(owner, id);
    // Gone from both sides, it is new if it is ever made again.
    if (item.standing === "gone" && item.agreed) await noteOnItem(db, owner, id, { agreed: null });
    const step = await nextStep(item);
    if (!step) return;
    isToVerify = false;
    await step(item).catch((error) => {
      if (!OVERTAKEN.includes(error.code)) throw error;
      return check();
    });
  }
  throw changedError();
};
