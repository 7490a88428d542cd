// The phone's copy of the server's list of an account's items, and what the two last agreed on.
import { sql } from "kysely";
import { ERASURE, TALLY_MODULUS } from "../../../../core/api/backupParts.js";
import { t } from "../../../../core/text/i18n.js";
import { ApiError } from "../apiError.js";
import { ownerKey } from "../owners.js";
import { changePlan, ERASED } from "./plans.js";

const FRESH_MS = 30_000;
const ROWS_PER_INSERT = 100;
const LISTED = ["revision", "firstRevision", "version", "wasDeleted", "sessionId", "about"];
const UNLISTED = { revision: 0, firstRevision: null, version: null, wasDeleted: 0, about: null };

const isItem =
  (owner, { kind, key }) =>
  (eb) =>
    eb.and({ owner: ownerKey(owner), kind, key });
const itemsOf = (db, owner) => db.selectFrom("cloudItems").where("owner", "=", ownerKey(owner));
const summaries = (db, owner) =>
  itemsOf(db, owner)
    .select(["kind", "key", "clash", ...LISTED])
    .select(sql`agreed ->> 'print'`.as("agreedPrint"))
    .select(sql`agreed ->> 'version'`.as("agreedVersion"))
    .select(sql`agreed ->> 'revision'`.as("agreedRevision"));
const fromRow = (row) => ({ ...row, about: JSON.parse(row.about), clash: JSON.parse(row.clash) });

export const listCloudItems = async (db, owner, match = {}) =>
  (
    await summaries(db, owner)
      .where((eb) => eb.and(match))
      .execute()
  ).map(fromRow);

/** With the whole of `agreed`, and of what was `sent` and is not known to have arrived. */
export const getCloudItem = async (db, owner, id) => {
  const row = await summaries(db, owner)
    .select(["agreed", "sent"])
    .where(isItem(owner, id))
    .executeTakeFirst();
  if (!row) return { kind: id.kind, key: id.key, ...UNLISTED };
  return { ...fromRow(row), agreed: JSON.parse(row.agreed), sent: JSON.parse(row.sent) };
};

/** Saves any of `agreed`, `sent` and `clash`. */
export const noteOnItem = (db, owner, { kind, key }, notes) => {
  const row = { ...notes };
  for (const name of ["agreed", "sent", "clash"]) row[name] &&= JSON.stringify(row[name]);
  return db
    .insertInto("cloudItems")
    .values({ owner: ownerKey(owner), kind, key, ...row })
    .onConflict((conflict) => conflict.doUpdateSet(row))
    .execute();
};

const totalsOf = (db, owner) =>
  itemsOf(db, owner)
    .select(sql`coalesce(max(revision), 0)`.as("revision"))
    .select(sql`total(revision % ${sql.lit(TALLY_MODULUS)})`.as("tally"))
    .executeTakeFirst();

const ON_RELISTING = {
  // An item that was deleted and made anew shares no past with ours.
  agreed: sql`case when excluded.firstRevision = firstRevision then agreed end`,
  // A server that was put back may list a delete which a later upload had undone.
  wasDeleted: sql`excluded.wasDeleted and (wasDeleted or excluded.revision > revision)`,
};

const saveItems = async (trx, owner, items) => {
  const rows = items.map((item) => ({
    ...Object.fromEntries(["kind", "key", ...LISTED].map((name) => [name, item[name]])),
    owner: ownerKey(owner),
    about: JSON.stringify(item.about),
  }));
  const listed = Object.fromEntries(LISTED.map((name) => [name, sql.ref(`excluded.${name}`)]));
  while (rows.length > 0) {
    await trx
      .insertInto("cloudItems")
      .values(rows.splice(0, ROWS_PER_INSERT))
      .onConflict((conflict) => conflict.doUpdateSet({ ...listed, ...ON_RELISTING }))
      .execute();
  }
};

// Backup would put back at once all that the driver has just deleted from another phone.
const stopBackupIfErased = async (trx, owner, items) => {
  const erasure = items.find(({ kind }) => kind === ERASURE);
  if (!erasure || (await getCloudItem(trx, owner, erasure)).revision >= erasure.revision) return;
  const backedUp = itemsOf(trx, owner)
    .select("key")
    .where(sql`coalesce(agreed, sent) is not null`);
  if (await backedUp.limit(1).executeTakeFirst()) await changePlan(trx, owner, ERASED);
};

/** Those of the `known` items that a whole `list` no longer holds, though nobody deleted them. */
const lostFrom = (list, known) => {
  const listed = new Map(list.map((item) => [itemId(item), item]));
  const erasedAt = list.find(({ kind }) => kind === ERASURE)?.revision ?? 0;
  return known.filter((item) => {
    const { version, revision = erasedAt } = listed.get(itemId(item)) ?? {};
    return item.version && item.agreedVersion && !version && revision < item.revision;
  });
};

const explainOldServer = (error) => {
  throw error.code === "not_found"
    ? new ApiError("old_server", t("cloud:errors.oldServer"))
    : error;
};

export const itemId = ({ kind, key }) => `${kind}:${key}`;

/** `onChecked(changed, lost, owner)` is awaited after each check, with those two lists of items. */
export const createCloudIndex = ({ db, api, onChecked, now = Date.now }) => {
  let last = { owner: null, at: 0 };
  let turn = Promise.resolve();

  /** Resolves to whether the phone's list now adds up to the server's. */
  const catchUp = async (owner, call, since) => {
    const items = [];
    let lost = [];
    let page;
    do {
      const path = `/backup?since=${items.at(-1)?.revision ?? since}`;
      page = await call("GET", path, { owner }).catch(explainOldServer);
      items.push(...page.items);
    } while (page.more);

    await db.transaction().execute(async (trx) => {
      await stopBackupIfErased(trx, owner, items);
      if (since === 0) {
        const listed = new Set(items.map(itemId));
        const known = await listCloudItems(trx, owner);
        lost = lostFrom(items, known);
        const gone = known.filter((item) => !listed.has(itemId(item)));
        items.push(...gone.map((item) => ({ ...item, ...UNLISTED })));
      }
      await saveItems(trx, owner, items);
      await trx
        .updateTable("cloudItems")
        .set({ agreed: sql`json_set(sent, '$.revision', revision)`, sent: null })
        .where("owner", "=", ownerKey(owner))
        .where(sql`sent ->> 'version' = version`)
        .execute();
    });
    await onChecked(items, lost, owner);
    return (await totalsOf(db, owner)).tally === page.tally;
  };

  const check = async (owner, call) => {
    const { revision } = await totalsOf(db, owner);
    if (!(await catchUp(owner, call, revision))) await catchUp(owner, call, 0);
    last = { owner: ownerKey(owner), at: now() };
  };

  return {
    /** Asks the server what has changed. Checks take turns, so an old reply never follows a new one. */
    check: (owner, call = api.request) => {
      const next = () => check(owner, call);
      return (turn = turn.then(next, next));
    },
    isFresh: (owner) => last.owner === ownerKey(owner) && now() - last.at < FRESH_MS,
  };
};
