// Starts and stops a session's action cameras with the session.
import { noteCameraStart } from "../logbook/clips.js";
import { controlsOf } from "./cameraVisit.js";
import { followSessionClock } from "./sessionClock.js";

/** Returns the function that ends the filming. A camera that connects late, or again, is started then. */
const filmWith = ({ device, release }, { onRolling, onWorking, onProblem }) => {
  let isWanted = true;
  let wasReached = false;
  let work = Promise.resolve();

  const start = () => {
    work = work
      .then(async () => {
        const controls = isWanted && device.controls();
        if (!controls) return;
        wasReached = true;
        if (await controls.startRecording()) await onRolling();
        onWorking(true);
      })
      .catch((error) => {
        onWorking(false);
        onProblem("start", error);
      });
  };
  const stopListening = device.onStatus((status) =>
    status === "connected" ? start() : onWorking(false),
  );
  start();

  return async () => {
    isWanted = false;
    stopListening();
    await work;
    try {
      if (wasReached) await (await controlsOf(device)).stopRecording();
    } catch (error) {
      onProblem("stop", error);
    } finally {
      release();
    }
  };
};

/** Follows every session from now on. `onProblem(step, error, camera)`. Returns a function that ends it. */
export const filmWithActionCameras = ({ db, deviceHub, sessionEvents, onProblem }) => {
  let endings = [];
  // The next session's start must not overtake the last one's stop.
  let turn = Promise.resolve();

  const begin = async (session) => {
    // A session that resumes at start-up can come before the devices are known.
    await deviceHub.load().catch(() => {});
    const cameras = deviceHub
      .records()
      .filter(({ id, type }) => type === "actioncam" && session.deviceIds.includes(id));
    if (!cameras.length) return;
    const clock = followSessionClock(sessionEvents, session);
    const films = cameras.map((camera) =>
      filmWith(deviceHub.hold(camera.id), {
        onRolling: () =>
          noteCameraStart(db, {
            sessionId: session.id,
            deviceId: camera.id,
            offsetMs: clock.now(),
          }),
        onWorking: (isWorking) =>
          sessionEvents.emit("mark", { name: "filming", source: camera.id, isWorking }),
        onProblem: (step, error) => onProblem(step, error, camera),
      }),
    );
    endings = [clock.close, ...films];
  };

  const onStarted = ({ session }) => (turn = turn.then(() => begin(session)));
  const onStopped = () =>
    (turn = turn.then(() => Promise.all(endings.splice(0).map((end) => end()))));

  sessionEvents.on("started", onStarted).on("stopped", onStopped);
  return () => {
    sessionEvents.off("started", onStarted).off("stopped", onStopped);
    return onStopped();
  };
};
