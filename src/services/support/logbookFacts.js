import { FIX_STREAM } from "../../../core/logFormats/blocks.js";
import { listGaps } from "../logbook/gaps.js";
import { listLaps } from "../logbook/laps.js";
import { sampleExtent } from "../logbook/samples.js";
import { listSessions } from "../logbook/sessions.js";

const RECENT_SESSIONS = 3;
const HOUR_MS = 3_600_000;

const sessionFacts = async (db, session) => {
  const { count, firstMs, lastMs } = await sampleExtent(db, session.id, FIX_STREAM);
  const gaps = await listGaps(db, session.id);
  const invalidLaps = {};
  for (const { invalidReason } of await listLaps(db, session.id)) {
    if (invalidReason) invalidLaps[invalidReason] = (invalidLaps[invalidReason] ?? 0) + 1;
  }
  return {
    hoursAgo: (Date.now() - session.startedAt) / HOUR_MS,
    kind: session.kind,
    minutes: (lastMs - firstMs) / 60_000,
    gpsHz: lastMs > firstMs ? ((count - 1) * 1000) / (lastMs - firstMs) : 0,
    dropouts: gaps.length,
    hasStartLine: Boolean(session.track?.startLine),
    laps: session.lapCount,
    ...invalidLaps,
    upload: session.uploadState,
  };
};

/** The diagnostics that outlive a restart of the app, and the private names to keep out of them. */
export const readLogbookFacts = async (db) => {
  const devices = await db.selectFrom("devices").selectAll().execute();
  const sessions = await listSessions(db, { limit: RECENT_SESSIONS });
  return {
    sections: {
      Devices: devices.map(({ type, protocol, transport, lastStatus, rateHz }) => ({
        type,
        protocol,
        transport,
        lastStatus,
        rateHz,
      })),
      "Recent sessions": await Promise.all(sessions.map((session) => sessionFacts(db, session))),
    },
    privateTexts: devices.flatMap(({ address, optionsJson }) => [
      address,
      JSON.parse(optionsJson).ssid,
    ]),
  };
};
