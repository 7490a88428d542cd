import { DeviceError } from "../deviceError.js";
import { toText } from "../protocols/bytes.js";
import { openConversation } from "./conversation.js";
import { openMediaServer } from "./mediaServer.js";
import {
  PIPES,
  readHardwareInfo,
  REQUESTS,
  STATUS_FORMS,
  watchStatuses,
  WIFI,
} from "./messages.js";

const KEEP_ALIVE_MS = 3000;
const WAKE_TRIES = 10;
const WAKE_PAUSE_MS = 500;

const CARD_PROBLEMS = { 1: "cameraCardFull", 2: "cameraCardMissing", 3: "cameraCardFormat" };

const obstacleIn = ({ card, overheating }) =>
  CARD_PROBLEMS[card] ?? (overheating ? "cameraHot" : null);

// A camera that has just woken refuses everything for a moment.
const wake = async (link, ask) => {
  for (let tries = 1; ; tries += 1) {
    try {
      return readHardwareInfo(await ask(REQUESTS.hardwareInfo));
    } catch (error) {
      if (tries === WAKE_TRIES) throw error;
      await link.wait(WAKE_PAUSE_MS);
    }
  }
};

export const goProAdapter = async (link) => {
  const gatt = await link.openGatt();
  if (!gatt.characteristics.some(({ uuid }) => uuid === PIPES.command.write)) {
    throw new DeviceError("wrongDevice");
  }
  const readText = async (uuid) => toText(await gatt.read(uuid));
  // A phone pairs when it is first refused a protected value. Doing that now keeps the user's
  // pairing prompt out of the requests below, which are timed.
  await readText(WIFI.password).catch((error) => {
    throw new DeviceError("cameraPairing", error);
  });

  const publish = (now) =>
    link.emit({
      info: {
        batteryPct: now.batteryPct,
        recording: now.recording === 1,
        problem: obstacleIn(now),
      },
    });
  const { ask, until, statuses } = await openConversation(link, gatt, publish);
  link.report(await wake(link, ask));
  // It only clears the pairing screen, so a camera that ignores it is still usable.
  ask(REQUESTS.pairingFinished).catch(() => link.count("unanswered"));
  const [narrow, wide] = STATUS_FORMS.map(watchStatuses);
  // A camera may refuse, ignore or answer emptily the form that it does not know.
  await ask(narrow).catch(() => {});
  if (statuses.recording === undefined) await ask(wide);

  const keepAlive = () =>
    ask(REQUESTS.keepAlive).then(
      () => publish(statuses),
      () => link.count("unanswered"),
    );
  link.onClose(link.clock.every(KEEP_ALIVE_MS, keepAlive));

  const untilIdle = () => until(() => !statuses.busy && !statuses.recording, "cameraBusy");

  const setWifi = async (on) => {
    await ask(on ? REQUESTS.wifiOn : REQUESTS.wifiOff);
    await until(() => Boolean(statuses.wifiUp) === on, "cameraWifi");
  };

  const joinWifi = async (network) => {
    await setWifi(true);
    await link.transports.wifi.join(network);
  };

  return {
    /** Resolves when the camera reports that it is recording: true if this call started it. */
    startRecording: async () => {
      if (statuses.recording) return false;
      if (obstacleIn(statuses)) throw new DeviceError(obstacleIn(statuses));
      await untilIdle();
      // In photo mode the shutter would take a photo.
      await ask(REQUESTS.videoPresets);
      await untilIdle();
      await ask(REQUESTS.startRecording);
      await until(() => statuses.recording, "cameraRefused");
      return true;
    },

    stopRecording: async () => {
      if (!statuses.recording) return;
      await ask(REQUESTS.stopRecording);
      await until(() => !statuses.recording, "cameraRefused");
    },

    /** Joins the camera's Wi-Fi. Gives `{listRecordings, download, close}`. */
    openMedia: async () => {
      await untilIdle();
      const network = { ssid: await readText(WIFI.name), password: await readText(WIFI.password) };
      const leave = () => link.transports.wifi.leave(network.ssid);
      const withdraw = link.onClose(leave);
      // Newer cameras can refuse to be joined until their Wi-Fi has been off.
      await joinWifi(network).catch(async () => {
        await setWifi(false);
        await joinWifi(network);
      });
      const close = async () => {
        if (!withdraw()) return;
        await leave();
        await ask(REQUESTS.wifiOff);
      };
      return { ...openMediaServer(link), close };
    },
  };
};
