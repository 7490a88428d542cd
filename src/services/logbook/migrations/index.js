import * as migration001 from "./001_sessions.js";
import * as migration002 from "./002_tracks.js";
import * as migration003 from "./003_devices.js";
import * as migration004 from "./004_cloud.js";
import * as migration005 from "./005_support.js";
import * as migration006 from "./006_analysis.js";
import * as migration007 from "./007_video.js";
import * as migration008 from "./008_laps.js";
import * as migration009 from "./009_catalogue.js";
import * as migration010 from "./010_backup.js";
import * as migration011 from "./011_tickets.js";
import * as migration012 from "./012_season.js";
import * as migration013 from "./013_lineups.js";

// A released migration never changes. A new schema gets a new number.
export const migrations = {
  "001_sessions": migration001,
  "002_tracks": migration002,
  "003_devices": migration003,
  "004_cloud": migration004,
  "005_support": migration005,
  "006_analysis": migration006,
  "007_video": migration007,
  "008_laps": migration008,
  "009_catalogue": migration009,
  "010_backup": migration010,
  "011_tickets": migration011,
  "012_season": migration012,
  "013_lineups": migration013,
};
