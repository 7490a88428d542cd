import { z } from "zod";
import { trackLocation, trackSchema } from "../../../core/model/track.js";
import { t } from "../../../core/text/i18n.js";
import { CATALOGUE_EDITION } from "../../../core/tracks/catalogue/edition.js";
import { CATALOGUE_PAGE_SIZE, trackToRow } from "../../../core/tracks/trackRows.js";
import { atomically } from "../logbook/writes.js";

const ROWS_BETWEEN_PAUSES = 100;
const LONG_AGO = new Date(0).toISOString();
const PAGE_QUERY = { limit: CATALOGUE_PAGE_SIZE, packed: true, exceptEdition: CATALOGUE_EDITION };

const pageSchema = z.array(z.looseObject({ updatedAt: z.string() }));

// Outlines stay packed and are checked in one pass: point by point they took most of a refresh.
const isPackedOutline = (steps) =>
  Array.isArray(steps) && steps.length % 2 === 0 && steps.every(Number.isInteger);
const entrySchema = trackSchema.extend({ outlineSteps: z.custom(isPackedOutline).optional() });

// Only catalogue rows have a server.
const newestCached = async (db, serverUrl) => {
  const { newest } = await db
    .selectFrom("tracks")
    .select((eb) => eb.fn.max("updatedAt").as("newest"))
    .where("serverUrl", "=", serverUrl)
    .executeTakeFirstOrThrow();
  return newest ?? LONG_AGO;
};

// One venue that this version of the app cannot read must not cost the driver the rest.
const readableTracks = (page) =>
  page
    .map((entry) => entrySchema.safeParse(entry).data)
    .filter((track) => track?.id && trackLocation(track));

/**
 * Fetches what the server has beyond the bundled catalogue and the last refresh, and returns the
 * count. Each page is kept as it arrives, so a refresh that is cut off resumes where it stopped.
 */
export const refreshCatalogue = async (db, { serverUrl, fetchTracks }) => {
  let updatedAfter = await newestCached(db, serverUrl);
  let changed = 0;
  for (;;) {
    const reply = await fetchTracks({ updatedAfter, ...PAGE_QUERY });
    const page = pageSchema.safeParse(reply).data;
    if (!page) throw new Error(t("tracks:faults.notAList"));
    const rows = readableTracks(page).map((track) => ({
      ...trackToRow({ ...track, source: "platform" }),
      origin: "catalogue",
      serverUrl,
    }));
    if (rows.length > 0) await db.replaceInto("tracks").values(rows).execute();
    changed += rows.length;
    if (page.length < CATALOGUE_PAGE_SIZE || page.at(-1).updatedAt <= updatedAfter) break;
    updatedAfter = page.at(-1).updatedAt;
  }
  // Another server's venues stay usable until this one has answered in full. Two ranges use the
  // index, which "!=" would not.
  await db
    .deleteFrom("tracks")
    .where((eb) => eb("serverUrl", "<", serverUrl).or("serverUrl", ">", serverUrl))
    .execute();
  return changed;
};

/** Sessions on a track that has since been merged into another follow it, and keep their laps. */
const followMergedTracks = async (db, tracks) => {
  const mergedInto = new Map(
    tracks.flatMap(({ id, mergedIds = [] }) => mergedIds.map((old) => [old, id])),
  );
  const rows = await db.selectFrom("tracks").select(["id", "origin"]).execute();
  const ownIds = new Set(rows.filter(({ origin }) => origin === "own").map(({ id }) => id));
  const twinIds = rows.map(({ id }) => id).filter((id) => mergedInto.has(id) && !ownIds.has(id));
  if (twinIds.length === 0) return;
  await db.deleteFrom("tracks").where("id", "in", twinIds).execute();
  const driven = db.selectFrom("sessions").select("trackId").distinct();
  for (const { trackId } of await driven.where("trackId", "in", twinIds).execute()) {
    const moved = { trackId: mergedInto.get(trackId) };
    await db.updateTable("sessions").set(moved).where("trackId", "=", trackId).execute();
  }
};

/**
 * Stores the catalogue that came with the app, once for each edition; only then is `loadTracks`
 * called. The rows keep their edition in `updatedAt`.
 */
export const installBundledTracks = async (db, loadTracks) => {
  const installed = await db
    .selectFrom("tracks")
    .select("updatedAt")
    .where("serverUrl", "is", null)
    .where("updatedAt", "=", CATALOGUE_EDITION)
    .limit(1)
    .executeTakeFirst();
  if (installed) return;
  const tracks = loadTracks();
  await atomically(db, async (transaction) => {
    await followMergedTracks(transaction, tracks);
    // Each delete has an index. Joined by "or", they would read every track's outline.
    const removal = (origin) => transaction.deleteFrom("tracks").where("origin", "=", origin);
    await removal("bundled").where("serverUrl", "is", null).execute();
    // The server sends again whatever it has that differs from this edition.
    const ids = tracks.map(({ id }) => id);
    await removal("catalogue").where("id", "in", ids).execute();
    await transaction
      .updateTable("tracks")
      .set({ updatedAt: LONG_AGO })
      .where("origin", "=", "catalogue")
      .execute();
    for (let from = 0; from < tracks.length; from += ROWS_BETWEEN_PAUSES) {
      const rows = tracks.slice(from, from + ROWS_BETWEEN_PAUSES).map((track) => ({
        ...trackToRow(track),
        origin: "bundled",
        updatedAt: CATALOGUE_EDITION,
      }));
      await transaction.insertInto("tracks").values(rows).execute();
    }
  });
};
