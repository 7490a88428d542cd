// What a release's stored data means, read the way that the app and its users read it.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { decodeFixes } from "../../core/logFormats/blockCodec.js";
import { FIX_STREAM, fixesOf } from "../../core/logFormats/blocks.js";
import { unpackLog } from "../../core/logFormats/logArchive.js";
import { listUsage } from "../../src/services/cloud/usageLedger.js";
import { createDeviceStore } from "../../src/services/devices/deviceStore.js";
import { listLayouts } from "../../src/services/logbook/analysisLayouts.js";
import { listClips } from "../../src/services/logbook/clips.js";
import { listGaps } from "../../src/services/logbook/gaps.js";
import { listLaps } from "../../src/services/logbook/laps.js";
import { listMathChannels } from "../../src/services/logbook/mathChannels.js";
import { readChannels, readFixes } from "../../src/services/logbook/samples.js";
import { listSessions } from "../../src/services/logbook/sessions.js";
import { getTrack } from "../../src/services/logbook/tracks.js";
import { listTickets } from "../../src/services/support/ticketStore.js";
import { caller, PASSWORD } from "../support/api.js";

export const FIXTURES = "tests/fixtures";
export const NO_SECRETS = { read: async () => null, remove: async () => {} };

export const blockContents = (folder) => decodeFixes(readFileSync(join(folder, "fixes.block")));

export const phoneContents = async (db) => {
  const [session] = await listSessions(db);
  return {
    session,
    track: await getTrack(db, session.trackId),
    laps: await listLaps(db, session.id),
    gaps: await listGaps(db, session.id),
    fixes: await readFixes(db, session.id),
    channels: await readChannels(db, session.id),
    clips: await listClips(db, session.id),
    devices: await createDeviceStore({ db, secrets: NO_SECRETS }).list(),
    mathChannels: await listMathChannels(db),
    layouts: await listLayouts(db),
    // Version 0.1.0 knew a ticket's owner by another name.
    tickets: (await listTickets(db)).map((each) => ({ ...each, fetchedForUser: each.ownerId })),
    usage: await listUsage(db),
  };
};

export const serverContents = async (url) => {
  const signIn = await caller(url)("POST", "/auth/signin", {
    handle: "driver",
    password: PASSWORD,
  });
  const get = async (path) => (await caller(url, signIn.body.token)("GET", path)).body;
  const [[log], [ticket]] = [await get("/shared"), await get("/tickets")];
  const { blocks, ...archive } = unpackLog(await get(`/shared/${log.id}/log`));
  return {
    account: await get("/me"),
    team: await get(`/teams/${log.teamId}`),
    log,
    archive: { ...archive, fixes: fixesOf(blocks.filter(({ stream }) => stream === FIX_STREAM)) },
    clip: (await get("/clips/film")).toString(),
    messages: (await get(`/tickets/${ticket.reference}`)).messages,
  };
};
