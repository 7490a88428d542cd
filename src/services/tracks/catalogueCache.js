import { z } from "zod";
import { trackLocation, trackSchema } from "../../../core/model/track.js";
import { t } from "../../../core/text/i18n.js";
import { CATALOGUE_PAGE_SIZE, trackToRow } from "../../../core/tracks/trackRows.js";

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
  return newest ?? new Date(0).toISOString();
};

// One venue that this version of the app cannot read must not cost the driver the rest.
const readableTracks = (page) =>
  page
    .map((entry) => entrySchema.safeParse(entry).data)
    .filter((track) => track?.id && trackLocation(track));

/**
 * Fetches the venues that changed since the last refresh, and returns how many there were. Each
 * page is kept as it arrives, so a refresh that is cut off resumes where it stopped.
 */
export const refreshCatalogue = async (db, { serverUrl, fetchTracks }) => {
  let updatedAfter = await newestCached(db, serverUrl);
  let changed = 0;
  for (;;) {
    const reply = await fetchTracks({ updatedAfter, limit: CATALOGUE_PAGE_SIZE, packed: true });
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
