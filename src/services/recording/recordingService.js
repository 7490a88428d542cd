import { i18n, t } from "../../../core/text/i18n.js";
import { openSessionFeed } from "../devices/deviceService.js";
import { requestLocationPermission } from "../devices/phone/phoneLocation.js";
import { db } from "../logbook/database.js";
import { showError, showNotice } from "../noticeService.js";
import { sessionEvents, sessionState } from "../runningSession.js";
import { defineSetting } from "../settingsService.js";
import { differencePhrase } from "./phrases.js";
import { createSessionControl } from "./sessionControl.js";
import { prepareVoice, say } from "./voice.js";

const DEMO_DRIVERS = 1_000_000;

/** The choices of the last Session setup. A demo and a replay take their voice from here too. */
export const lastSetup = defineSetting("lastSetup", {
  vehicleName: "",
  deviceIds: [],
  voice: true,
  splitMode: "corner",
  reference: "sessionBest",
  logOnly: false,
  camera: "off",
  liveStream: false,
});

const voice = { prepare: prepareVoice, say: (call) => say({ ...call, language: i18n.language }) };

export const sessionControl = createSessionControl({
  db,
  state: sessionState,
  events: sessionEvents,
  openLiveFeed: openSessionFeed,
  voice,
  t,
  wallClock: Date.now,
});

/** Asks if need be, and rejects with the explanation unless the position is precise. */
export const requirePreciseLocation = async () => {
  const { state } = await requestLocationPermission();
  if (state !== "granted") throw new Error(t(`recording:location.${state}.message`));
};

export const startLiveSession = async ({ values, track, referenceLap }) => {
  await requirePreciseLocation();
  const { vehicleName, deviceIds, liveStream, ...options } = values;
  await sessionControl.startLive({
    track,
    vehicleName,
    deviceIds,
    liveStream,
    options: { ...options, referenceLapId: referenceLap?.id },
  });
  // A chosen lap belongs to one track, and going public is decided each time.
  const reference = values.reference === "lap" ? "sessionBest" : values.reference;
  lastSetup.set({ ...values, reference, liveStream: false }).catch(showError);
};

const lastVoice = () => {
  const { voice, splitMode } = lastSetup.get();
  return { voice, splitMode };
};

export const startDemoDrive = () => {
  const driverSeed = Math.floor(Math.random() * DEMO_DRIVERS);
  return sessionControl.startDemo({ ...lastVoice(), driverSeed, speed: 1 });
};

export const startReplay = ({ log, track, speed }) =>
  sessionControl.startReplay({ log, track, options: { ...lastVoice(), speed } });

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
  await voice.say({ tone: "rising", text: differencePhrase(t, { differenceMs: -200 }) });
};
