// The list of all that an account has backed up. Each change takes the account's next revision, so
// a phone asks only for what came after the last one that it saw.
import { sql } from "kysely";
import {
  changesTo,
  differingNames,
  ERASURE,
  printOf,
  printsOf,
  TALLY_MODULUS,
  withChanges,
} from "../../core/api/backupParts.js";
import { lockUser } from "../accounts/queries.js";
import { HttpError } from "../http/errors.js";

const ITEMS_PER_PAGE = 500;
const EDITS_KEPT = 20;
const MAX_NAMES_IN_EDIT = 100;
const MAX_ITEMS = 100_000;
// Some 25 KB for each of the 20,000 sessions that an account may have.
const MAX_PARTS_TOTAL = 500e6;

/** Runs `work(trx)` while the account's other changes wait. */
export const changeItems = (db, ownerId, work) =>
  db.transaction().execute(async (trx) => {
    await lockUser(trx, ownerId);
    return work(trx);
  });

const itemsOf = (db, ownerId) => db.selectFrom("backupItems").where("ownerId", "=", ownerId);

const rowOf = (db, { ownerId, kind, key }) =>
  itemsOf(db, ownerId).where("kind", "=", kind).where("key", "=", key);

/** `id` is `{ownerId, kind, key}`. Null unless the server holds the item. */
export const findItem = async (db, id) => {
  const row = await rowOf(db, id).selectAll().where("version", "is not", null).executeTakeFirst();
  return row ? { ...row, about: JSON.parse(row.about), parts: JSON.parse(row.parts) } : null;
};

export const changedError = () =>
  new HttpError(409, "changed", "The cloud's copy has changed since this phone last saw it.");

/** `base` is the version that a change was made to: null for none, or undefined for any. */
export const requireVersion = async (db, id, base) => {
  if (base === undefined) return;
  const row = await rowOf(db, id).select("version").executeTakeFirst();
  if ((row?.version ?? null) !== base) throw changedError();
};

const totalsOf = (db, ownerId) =>
  itemsOf(db, ownerId)
    .select(({ fn }) => [
      fn.max("revision").as("revision"),
      fn.countAll().as("count"),
      fn.sum("partsBytes").as("bytes"),
      sql`sum(revision % ${sql.lit(TALLY_MODULUS)})`.as("tally"),
    ])
    .executeTakeFirst();

// From the clock, so that a server which was put back to an earlier state repeats none.
const revisionAfter = ({ revision }) => Math.max(revision + 1, Date.now());

// An edit keeps the prints that its parts had before it, unless there are too many.
const editsAfter = ({ edits, version, revision }, oldPrints, prints) => {
  const names = differingNames(oldPrints, prints);
  const undo = names.length > MAX_NAMES_IN_EDIT ? null : changesTo(oldPrints, names);
  return [...JSON.parse(edits), { version, revision, undo }].slice(-EDITS_KEPT);
};

/** The states that an item is known to have had, oldest first, each with the `undo` that leads back to it. */
const pastOf = ({ edits, version, revision }) => [
  ...JSON.parse(edits),
  { version, revision, undo: { set: {}, unset: [] } },
];

const undosFrom = (past, index) => {
  const undos = past.slice(index).map(({ undo }) => undo);
  return index >= 0 && undos.every(Boolean) ? undos : null;
};

/** The changes to an item since it had the version `since`, or null if that was too long ago. */
export const editsSince = (item, since) => {
  const past = pastOf(item);
  const index = past.findLastIndex(({ version }) => version === since);
  const names = undosFrom(past, index)?.flatMap(({ set, unset }) => [
    ...Object.keys(set),
    ...unset,
  ]);
  return names ? changesTo(item.parts, names) : null;
};

/**
 * A server that was put back to an earlier day has forgotten the state on which a phone `agreed`
 * with it. This then gives the prints of the last state that both knew, or none if that is unknown.
 */
export const printsAtFork = (item, agreed) => {
  const past = pastOf(item);
  const index = past.findLastIndex(({ revision }) => revision <= agreed.revision);
  if (index < 0 || past.slice(index).some(({ version }) => version === agreed.version)) return;
  return undosFrom(past, index)?.reduceRight(withChanges, printsOf(item.parts)) ?? {};
};

/** `partsFrom` is given the item's last parts. Call it within `changeItems`. */
export const putItem = async (trx, id, { partsFrom, about, sessionId = null }) => {
  const old = await rowOf(trx, id).selectAll().executeTakeFirst();
  const oldParts = JSON.parse(old?.parts ?? "{}");
  const parts = partsFrom(oldParts);
  const prints = printsOf(parts);
  const content = {
    version: printOf(prints),
    about: JSON.stringify(about),
    parts: JSON.stringify(parts),
  };
  if (old?.version === content.version && old.about === content.about) return;

  const totals = await totalsOf(trx, id.ownerId);
  const addedBytes = content.parts.length - (old?.partsBytes ?? 0);
  if (addedBytes > 0 && (totals.count >= MAX_ITEMS || Number(totals.bytes) > MAX_PARTS_TOTAL)) {
    throw new HttpError(413, "over_quota", "Your cloud space is full. Delete an upload first.");
  }
  const revision = revisionAfter(totals);
  const row = {
    ...content,
    sessionId,
    revision,
    firstRevision: old?.version ? old.firstRevision : revision,
    edits: JSON.stringify(old?.version ? editsAfter(old, printsOf(oldParts), prints) : []),
    wasDeleted: 0,
    partsBytes: content.parts.length,
  };
  await trx
    .insertInto("backupItems")
    .values({ ...id, ...row })
    .onConflict((conflict) => conflict.columns(["ownerId", "kind", "key"]).doUpdateSet(row))
    .execute();
};

const endItems = async (trx, match, hasEnded, changes) => {
  const ending = await itemsOf(trx, match.ownerId)
    .select(["ownerId", "kind", "key"])
    .where((eb) => eb.and([eb.and(match), eb.not(hasEnded)]))
    .execute();
  let revision = revisionAfter(await totalsOf(trx, match.ownerId));
  for (const id of ending) {
    await trx
      .updateTable("backupItems")
      .set({ ...changes, version: null, about: null, revision: revision++ })
      .where((eb) => eb.and(id))
      .execute();
  }
};

/** Keeps only the keys of the items that `match`, so that no phone backs them up again unasked. */
export const deleteItems = (trx, match) =>
  endItems(trx, match, sql`"wasDeleted" = 1`, { wasDeleted: 1, parts: null, partsBytes: 0 });

/** For an item whose file has gone from the disk. A phone that has it will send it again. */
export const markLost = (trx, id) => endItems(trx, id, sql`version is null`, {});

export const eraseItems = async (trx, ownerId) => {
  const revision = revisionAfter(await totalsOf(trx, ownerId));
  await trx.deleteFrom("backupItems").where("ownerId", "=", ownerId).execute();
  const mark = { kind: ERASURE, key: "all", revision, firstRevision: revision, wasDeleted: 1 };
  await trx
    .insertInto("backupItems")
    .values({ ownerId, ...mark, partsBytes: 0 })
    .execute();
};

/** By the `tally` of all revisions, a phone can tell that its own copy of the list is whole. */
export const listChanges = async (db, ownerId, since) => {
  const rows = await itemsOf(db, ownerId)
    .select(["kind", "key", "revision", "firstRevision", "version", "wasDeleted"])
    .select(["sessionId", "about"])
    .where("revision", ">", since)
    .orderBy("revision")
    .limit(ITEMS_PER_PAGE)
    .execute();
  const { revision, tally } = await totalsOf(db, ownerId);
  return {
    items: rows.map((row) => ({ ...row, about: JSON.parse(row.about) })),
    more: revision > (rows.at(-1)?.revision ?? since),
    tally: Number(tally),
  };
};
