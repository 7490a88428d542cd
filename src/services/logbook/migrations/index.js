import * as sessions from "./001_sessions.js";
import * as tracks from "./002_tracks.js";
import * as devices from "./003_devices.js";
import * as cloud from "./004_cloud.js";
import * as support from "./005_support.js";
import * as analysis from "./006_analysis.js";
import * as video from "./007_video.js";

// A released migration never changes. A new schema gets a new number.
export const migrations = {
  "001_sessions": sessions,
  "002_tracks": tracks,
  "003_devices": devices,
  "004_cloud": cloud,
  "005_support": support,
  "006_analysis": analysis,
  "007_video": video,
};
