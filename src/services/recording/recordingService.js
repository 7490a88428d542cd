import { differencePhrase } from "../../../core/cockpit/phrases.js";
import { startingLineup } from "../../../core/model/lineup.js";
import { i18n, t } from "../../../core/text/i18n.js";
import { openSessionFeed } from "../devices/deviceService.js";
import { requestLocationPermission } from "../devices/phone/phoneLocation.js";
import { db } from "../logbook/database.js";
import { showError, showNotice } from "../noticeService.js";
import { unitsSetting } from "../preferences.js";
import { sessionEvents, sessionState } from "../runningSession.js";
import { watchLayout } from "../tracks/layoutWatch.js";
import { createSessionControl } from "./sessionControl.js";
import { NO_RACE, playbackChoices, rememberSetup } from "./setupMemory.js";
import { hush, prepareVoice, say } from "./voice.js";

const DEMO_DRIVERS = 1_000_000;

const voice = {
  prepare: prepareVoice,
  say: ({ tone, text }) => say({ tone, text, language: i18n.language }),
  hush,
};

export const sessionControl = createSessionControl({
  db,
  state: sessionState,
  events: sessionEvents,
  openLiveFeed: openSessionFeed,
  watchLayout,
  voice,
  units: unitsSetting,
  wallClock: Date.now,
});

/** Asks if need be, and rejects with the explanation unless the position is precise. */
export const requirePreciseLocation = async () => {
  const { state } = await requestLocationPermission();
  if (state !== "granted") throw new Error(t(`recording:location.${state}.message`));
};

export const startLiveSession = async ({
  track,
  vehicleName,
  deviceIds,
  liveStream,
  race = NO_RACE,
  ...options
}) => {
  await requirePreciseLocation();
  const setup = { track, vehicleName, deviceIds, liveStream, options };
  const { drivers, owner, ...rules } = race;
  const lineup = startingLineup(race);
  await sessionControl.startLive({ ...setup, lineup, options: { ...options, ...rules } });
  rememberSetup(db, { ...setup, race }).catch(showError);
};

export const startDemoDrive = () => {
  const driverSeed = Math.floor(Math.random() * DEMO_DRIVERS);
  return sessionControl.startDemo({ ...playbackChoices(), driverSeed, speed: 1 });
};

export const startReplay = ({ log, track, speed }) =>
  sessionControl.startReplay({ log, track, options: { ...playbackChoices(), speed } });

export const resumeSession = async (session) => {
  if (session.kind === "live") await requirePreciseLocation();
  await sessionControl.resume(session);
};

export const followDisplay = (onDisplay) =>
  sessionControl.changes
    .on("display", onDisplay)
    .on("referenceRejected", () => showNotice(t("recording:live.referenceRejected")));

/** A sample call, through the same audio path as on track. */
export const playSoundCheck = async () => {
  await voice.prepare();
  await voice.say({ tone: "rising", text: differencePhrase({ differenceMs: -200 }) });
};
