import { getTrack, saveTrack } from "../logbook/tracks.js";

/**
 * Gives the saved track the corner gates found on it, so that the next session has the same ones
 * and the driver can edit them. Lines that the driver has placed since are left alone.
 */
export const keepCornerGates = async (db, { id, sectorLines }) => {
  const saved = id ? await getTrack(db, id) : null;
  if (!saved?.startLine || saved.sectorLines.length > 0) return;
  await saveTrack(db, { ...saved, sectorLines });
};
