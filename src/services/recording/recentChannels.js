import { readChannels } from "../logbook/samples.js";
import { listSessions } from "../logbook/sessions.js";

const LAST_MS = 60_000;

/** The channels that came at the end of the last session, with any that a logger's owner named. */
export const listRecentChannels = async (db) => {
  const [session] = await listSessions(db, { kinds: ["live"], limit: 1 });
  if (!session) return [];
  const fromMs = session.endedAt - session.startedAt - LAST_MS;
  return Object.keys(await readChannels(db, session.id, { fromMs }));
};
