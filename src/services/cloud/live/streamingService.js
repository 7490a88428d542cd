import { LIVE_PATH, LIVE_REFUSALS } from "../../../../core/api/liveStream.js";
import { t } from "../../../../core/text/i18n.js";
import { createObservable } from "../../../utils/observable.js";
import { logDiagnostic } from "../../diagnosticLog.js";
import { db } from "../../logbook/database.js";
import { listVehicles } from "../../logbook/vehicles.js";
import { showNotice } from "../../noticeService.js";
import { sessionEvents } from "../../runningSession.js";
import { account, noteFailure } from "../cloudService.js";
import { liveNetwork } from "./liveNetwork.js";
import { createLiveStream } from "./liveStream.js";
import {
  chosenAudience,
  crewChannels,
  lastStream,
  linkAddress,
  nextLink,
} from "./streamingSetup.js";

// Fixes drive the stream too, since Android stops timers in the background.
const TURN_MS = 250;
/** Of a resumed session whose audience was never stored: all that it could be streamed to then. */
const PODIUM_ALONE = { podium: true };

/** `{state, reach, audience, link}` of the running session's stream, or null if it has none. */
export const streamStatus = createObservable(null);

let stream = null;

const onState = ({ state, reach = {} }) => {
  const { audience } = lastStream.get();
  const link = audience.linkKey && reach.link !== false ? linkAddress(audience.linkKey) : null;
  if (state !== streamStatus.get()?.state) {
    logDiagnostic("streaming", state);
    if (state in LIVE_REFUSALS) showNotice(t(`streaming:stream.${state}.detail`), "danger");
  }
  streamStatus.set({ state, reach, audience, link });
};

const keep = (setting, value) => setting.set(value).catch(noteFailure("streamNotSaved"));

/** Revokes the running stream's link, and gives it the new one if there is a key. */
export const replaceLink = (linkKey) => {
  const audience = { ...lastStream.get().audience, linkKey };
  keep(lastStream, { ...lastStream.get(), audience });
  stream.setAudience(audience);
};

const startStream = ({ session, run, resumed }) => {
  const userId = account.get()?.user.id;
  if (lastStream.get()?.sessionId !== session.id) {
    const audience = (!resumed && chosenAudience.get()) || PODIUM_ALONE;
    keep(lastStream, { sessionId: session.id, userId, audience });
    if (audience.linkKey) keep(nextLink, null);
  }
  if (!userId || userId !== lastStream.get().userId) return onState({ state: "signedOut" });

  const own = createLiveStream({
    session,
    run,
    audience: lastStream.get().audience,
    channels: crewChannels.get(),
    network: liveNetwork(LIVE_PATH),
    // After Stop it only empties its buffer.
    onState: (status) => streamStatus.get() && onState(status),
    onCrewMessage: (message) => sessionEvents.emit("crewMessage", message),
  });
  const timer = setInterval(() => (own.isOver() ? clearInterval(timer) : own.turn()), TURN_MS);
  stream = own;
  onState({ state: "connecting" });
  listVehicles(db)
    .then((all) => own.setVehicleName(all.find(({ id }) => id === session.vehicleId)?.name))
    .catch(noteFailure("vehicleNotRead"));
};

/** Streams each session that asks for it. */
export const startStreaming = () => {
  const listeners = {
    started: (start) => {
      stream?.abort();
      stream = null;
      streamStatus.set(null);
      if (start.session.liveStream) startStream(start);
    },
    fix: ({ fix, frame }) => stream?.addFix(fix, frame),
    channels: ({ row }) => stream?.addChannels(row),
    lap: () => stream?.reportNow(),
    stopped: ({ sessionId }) => {
      if (sessionId !== lastStream.get()?.sessionId) return;
      streamStatus.set(null);
      stream?.stop();
    },
  };
  Object.entries(listeners).forEach((entry) => sessionEvents.on(...entry));

  account.subscribe((signedIn) => {
    if (signedIn?.user.id === lastStream.get()?.userId) return;
    stream?.abort();
    if (streamStatus.get()) onState({ state: "signedOut" });
  });
};
