import * as accounts from "./001_accounts.js";
import * as sharing from "./002_sharing.js";
import * as tracks from "./003_tracks.js";
import * as streaming from "./004_streaming.js";
import * as tickets from "./005_tickets.js";
import * as exports from "./006_exports.js";

// A released migration never changes. A new schema gets a new number.
export const migrations = {
  "001_accounts": accounts,
  "002_sharing": sharing,
  "003_tracks": tracks,
  "004_streaming": streaming,
  "005_tickets": tickets,
  "006_exports": exports,
};
