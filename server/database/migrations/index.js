import * as migration001 from "./001_accounts.js";
import * as migration002 from "./002_sharing.js";
import * as migration003 from "./003_tracks.js";
import * as migration004 from "./004_streaming.js";
import * as migration005 from "./005_tickets.js";
import * as migration006 from "./006_exports.js";
import * as migration007 from "./007_catalogue.js";
import * as migration008 from "./008_backup.js";
import * as migration009 from "./009_tickets.js";
import * as migration010 from "./010_passwordResets.js";
import * as migration011 from "./011_pitWall.js";

// A released migration never changes. A new schema gets a new number.
export const migrations = {
  "001_accounts": migration001,
  "002_sharing": migration002,
  "003_tracks": migration003,
  "004_streaming": migration004,
  "005_tickets": migration005,
  "006_exports": migration006,
  "007_catalogue": migration007,
  "008_backup": migration008,
  "009_tickets": migration009,
  "010_passwordResets": migration010,
  "011_pitWall": migration011,
};
