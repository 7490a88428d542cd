import { openDatabase } from "../../server/database/openDatabase.js";
import { readSettings } from "../../server/settings.js";
import { importVenues } from "../../server/tracks/import/importVenues.js";
import { fetchPlatformVenues } from "../../server/tracks/import/platformVenues.js";
import { readVenueFile } from "../../server/tracks/import/venueFile.js";

export const importTracks = async (file) => {
  const settings = readSettings(process.env);
  if (!file && !settings.platformApiUrl) {
    throw new Error("Name a file to import, or set PLATFORM_API_URL to import from the platform");
  }
  const venueList = await (file
    ? readVenueFile(file)
    : fetchPlatformVenues(settings.platformApiUrl));

  const db = await openDatabase(settings);
  const { added, updated, unchanged, skipped } = await importVenues(db, venueList).finally(() =>
    db.destroy(),
  );
  for (const { number, reason } of skipped) console.error(`Skipped entry ${number}: ${reason}`);
  if (added + updated + unchanged === 0) throw new Error("The list holds no usable circuit");
  console.log(
    `${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped.length} skipped`,
  );
};
