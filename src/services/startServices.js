import { startStreaming } from "./cloud/live/streamingService.js";
import { startCloud } from "./cloud/startCloud.js";
import { startDevices } from "./devices/deviceService.js";
import { upgradeLogbook } from "./logbook/createLogbook.js";
import { db } from "./logbook/database.js";
import { keepReadersFresh } from "./logbook/refreshReaders.js";
import { clearUnfinishedLogFiles } from "./logFileService.js";
import { followDisplay } from "./recording/recordingService.js";
import { upgradeLastSetup } from "./recording/setupMemory.js";
import { sessionState } from "./runningSession.js";
import { restoreSettings } from "./settingsService.js";
import { startSupport } from "./support/supportService.js";
import { startTracks } from "./tracks/trackService.js";
import { startVideo } from "./video/startVideo.js";

/** Opens the app's data, and starts the work that runs for as long as the app does. */
export const startServices = async ({ onSession, onDisplay, ...deviceListeners }) => {
  await Promise.all([restoreSettings(), upgradeLogbook(db)]);
  await upgradeLastSetup(db);
  keepReadersFresh();
  sessionState.subscribe(onSession);
  followDisplay(onDisplay);
  startDevices(deviceListeners);
  startCloud();
  startStreaming();
  startSupport();
  startTracks();
  startVideo();
  clearUnfinishedLogFiles().catch(() => {}); // The next start tries again.
};
