import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { strToU8 } from "fflate";

/** Shows that one wrote a ticket, without giving its words away. The server stores it. */
export const ticketFingerprint = ({ subject, body, email }) =>
  bytesToHex(sha256(strToU8(JSON.stringify([subject, body, email])))).slice(0, 32);
