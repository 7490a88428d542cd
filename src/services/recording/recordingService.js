import { i18n, t } from "../../../core/text/i18n.js";
import { openSessionFeed } from "../devices/deviceService.js";
import { requestLocationPermission } from "../devices/phone/phoneLocation.js";
import { db } from "../logbook/database.js";
import { sessionEvents } from "../runningSession.js";
import { defineSetting } from "../settingsService.js";
import { differencePhrase } from "./phrases.js";
import { createSessionControl } from "./sessionControl.js";
import { prepareVoice, say } from "./voice.js";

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

/** A sample call, through the same audio path as on track. */
export const playSoundCheck = async () => {
  await voice.prepare();
  await voice.say({ tone: "rising", text: differencePhrase(t, { differenceMs: -200 }) });
};
