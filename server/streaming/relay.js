import { LIVE_REFUSALS } from "../../core/api/liveStream.js";
import { createTranslator, liveMessageSchema } from "./messages.js";
import { PlatformError } from "./podiumLink.js";

const TRY_AGAIN_LATER = 1013;
const CHECK_EVERY_MS = 30_000;
// Ten minutes of buffered samples may come at once, on top of the live ones.
const MOST_MESSAGES_PER_CHECK = 10_000;

const parse = (data) => {
  try {
    return liveMessageSchema.safeParse(JSON.parse(data));
  } catch {
    return { error: { issues: [{ path: [], message: "not JSON" }] } };
  }
};

/**
 * Carries one WebSocket to the platform. It holds nothing: the app keeps each message until the
 * platform's heartbeat confirms it, and sends it again if either link drops.
 */
export const relay = async (socket, { readKey, isSignedIn, openLink, onError }) => {
  const translate = createTranslator();
  const reply = (message) => socket.send(JSON.stringify(message));
  let link = null;
  let messageCount = 0;
  let isAlive = true;

  const end = (code, reason) => {
    socket.resume();
    socket.close(code, reason);
  };
  const refuse = (name, reason = name) => end(LIVE_REFUSALS[name], reason);
  const fail = (error) => {
    if (error.code === "refused") return refuse("keyRefused");
    if (!(error instanceof PlatformError)) onError(error);
    return end(TRY_AGAIN_LATER, "platformDown");
  };

  // Another instance may have ended the sign-in or erased the key.
  const check = async () => {
    if (!isAlive) return socket.terminate();
    [isAlive, messageCount] = [false, 0];
    socket.ping();
    if (!(await isSignedIn())) refuse("signedOut");
    else if (!(await readKey())) refuse("noKey");
  };
  const timer = setInterval(() => check().catch(fail), CHECK_EVERY_MS);

  socket.on("pong", () => (isAlive = true));
  socket.on("close", () => {
    clearInterval(timer);
    link?.close();
  });
  socket.on("message", (data) => {
    if (socket.readyState !== socket.OPEN) return;
    isAlive = true;
    if (++messageCount > MOST_MESSAGES_PER_CHECK) return end(TRY_AGAIN_LATER, "tooManyMessages");
    const { data: message, error } = parse(data);
    if (error) {
      const [{ path, message: fault }] = error.issues;
      return refuse("malformed", `${path.join(".") || "message"}: ${fault}`.slice(0, 100));
    }
    const values = translate(message);
    if (values) link.send(values);
  });

  // Messages sent before the platform has answered wait in the socket.
  socket.pause();
  try {
    const key = await readKey();
    if (!key) return refuse("noKey");
    link = await openLink({
      key,
      onTaken: (count) => reply({ type: "ack", count }),
      onClose: () => end(TRY_AGAIN_LATER, "platformDown"),
    });
    socket.resume();
    if (socket.readyState === socket.OPEN) reply({ type: "ready" });
    else link.close();
  } catch (error) {
    fail(error);
  }
};
