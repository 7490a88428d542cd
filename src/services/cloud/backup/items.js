import { CLIP, printOf, printsOf, SESSION } from "../../../../core/api/backupParts.js";
import { atomically } from "../../logbook/writes.js";
import { TABLES } from "./backedUp.js";
import { clipItems } from "./clipItems.js";
import { getCloudItem, itemId, listCloudItems } from "./cloudIndex.js";
import { sessionItems } from "./sessionItems.js";
import { SETTING, settingItems } from "./settingItems.js";
import { standingOf } from "./standing.js";
import { tableItems } from "./tableItems.js";

/** The print of a session that has none yet, and that differs from any other. */
const UNREAD = "unread";

/** Everything that can be backed up, as items that stand in some way to the cloud's. */
export const createItems = ({ db, storage: { files }, settings }) => {
  const kinds = new Map([
    ...Object.entries(TABLES).map(([table, rules]) => [table, tableItems(table, rules)]),
    [SETTING, settingItems(settings)],
    [SESSION, sessionItems({ db, files })],
    [CLIP, clipItems({ db, files })],
  ]);

  /** One item with its `parts` and their `prints`. A clip has its `session`'s item too. */
  const look = (owner, id, within = db) =>
    atomically(within, async (trx) => {
      const cloud = await getCloudItem(trx, owner, id);
      const parts = await kinds.get(id.kind).read(trx, id.key);
      const prints = parts && printsOf(parts);
      const local = parts && (await kinds.get(id.kind).describe(trx, id.key));
      const item = { ...cloud.about, ...cloud, ...local, parts, prints };
      item.print = prints && printOf(prints);
      if (parts) await kinds.get(id.kind).keepPrint?.(trx, id.key, item.print);
      if (id.kind === CLIP && item.sessionId) {
        item.session = await getCloudItem(trx, owner, { kind: SESSION, key: item.sessionId });
      }
      return { ...item, standing: standingOf(item) };
    });

  // A session that cannot be read counts as edited, and its transfer then says why.
  const takePrint = (owner, id) =>
    look(owner, id).then(
      ({ print }) => print ?? UNREAD,
      () => UNREAD,
    );

  return {
    look,
    kindOf: ({ kind }) => kinds.get(kind),
    tables: [...new Set([...kinds.values()].flatMap(({ tables }) => tables))],

    /** Every item on the phone or in the cloud, with its standing. It reads no unchanged session. */
    survey: async (owner) => {
      const inCloud = (await listCloudItems(db, owner)).filter(({ kind }) => kinds.has(kind));
      const unmatched = new Map(inCloud.map((item) => [itemId(item), item]));
      const items = new Map();
      for (const [kind, { list }] of kinds) {
        for (const local of await list(db)) {
          const id = itemId({ kind, key: local.key });
          if (items.has(id)) continue;
          const item = { kind, ...unmatched.get(id), ...local };
          item.print ??= item.version ? await takePrint(owner, item) : UNREAD;
          items.set(id, item);
          unmatched.delete(id);
        }
      }
      for (const [id, item] of unmatched) items.set(id, item);
      for (const item of items.values()) {
        item.standing = standingOf(item);
        if (item.kind === CLIP)
          item.session = items.get(itemId({ kind: SESSION, key: item.sessionId }));
      }
      return [...items.values()].filter(({ standing }) => standing !== "gone");
    },
  };
};
