import { Platform } from "react-native";
import { t } from "../../../../core/text/i18n.js";
import { logDiagnostic } from "../../diagnosticLog.js";
import { showNotice } from "../../noticeService.js";
import { sessionEvents } from "../../runningSession.js";
import { account, addressOptions, api, serverUrl, traffic } from "../cloudService.js";
import { addressProblem } from "../serverAddress.js";
import { openLiveSocket } from "./liveSocket.js";
import { createLiveStream } from "./liveStream.js";

// Fixes drive the stream too, since Android stops timers in the background.
const TURN_MS = 500;

export const fetchStreamingSetup = () => api.request("GET", "/streaming");

export const saveStreamingKey = (body) => api.request("PUT", "/me/streaming-key", { body });

export const forgetStreamingKey = () => api.request("DELETE", "/me/streaming-key");

const connect = (handlers) => {
  const token = account.get()?.token;
  if (!token || addressProblem(serverUrl.get(), addressOptions)) return null;
  const canSetHeaders = Platform.OS !== "web";
  return openLiveSocket({
    WebSocket,
    canSetHeaders,
    serverUrl: serverUrl.get(),
    token,
    ...handlers,
  });
};

/** Streams each session that asks for it. */
export const startStreaming = () => {
  let stream = null;

  const onState = (state) => {
    logDiagnostic("streaming", state);
    sessionEvents.emit("mark", { name: "streaming", isWorking: state === "live" });
    if (state !== "live" && state !== "waiting")
      showNotice(t(`streaming:ended.${state}`), "danger");
  };

  const listeners = {
    started: ({ session }) => {
      stream?.abort();
      stream = null;
      if (!session.liveStream) return;
      onState("waiting");
      const own = createLiveStream({ session, connect, traffic, now: Date.now, onState });
      const timer = setInterval(() => (own.isOver() ? clearInterval(timer) : own.turn()), TURN_MS);
      stream = own;
    },
    fix: ({ fix, frame }) => stream?.addFix(fix, frame),
    lap: ({ lap }) => stream?.addLap(lap),
    stopped: () => stream?.stop(),
  };

  Object.entries(listeners).forEach((entry) => sessionEvents.on(...entry));
  account.subscribe((signedIn) => signedIn || stream?.abort());
};
