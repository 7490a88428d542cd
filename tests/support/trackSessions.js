import { FIX_STREAM, toBlocks } from "../../core/logFormats/blocks.js";
import { timeLaps } from "../../core/timing/lapTimer.js";
import { packTrack } from "../../core/tracks/trackRows.js";
import { replaceLaps } from "../../src/services/logbook/laps.js";
import { insertBlocks } from "../../src/services/logbook/samples.js";
import { createSession, getSession } from "../../src/services/logbook/sessions.js";
import { refreshCatalogue } from "../../src/services/tracks/catalogueCache.js";

/** Saves `fixes` as a session timed on `chosen`, as the recorder leaves it. */
export const storeDrive = async (db, fixes, chosen, kind = "live") => {
  const { track, laps } = timeLaps(fixes, chosen);
  const { id } = await createSession(db, { track, kind, startedAt: Date.now(), state: "saved" });
  await insertBlocks(db, id, toBlocks(FIX_STREAM, fixes));
  await replaceLaps(db, id, laps);
  return getSession(db, id);
};

let publishedMs = Date.UTC(2025, 0);

/** Gives the phone `tracks` as an update from the server. */
export const publishTracks = (db, ...tracks) =>
  refreshCatalogue(db, {
    serverUrl: "server",
    fetchTracks: async () =>
      tracks.map((track) =>
        packTrack({ ...track, updatedAt: new Date(publishedMs++).toISOString() }),
      ),
  });
