import { MAX_TRACK_NAME_LENGTH } from "../model/track.js";
import { t } from "../text/i18n.js";
import { searchWords } from "./searchText.js";

const ROOM_FOR_LAYOUT = 24;

const plain = (name) => searchWords(name).join(" ");

/** Whether a name is only what the app calls a track until the driver names it. */
export const isStandIn = (name) =>
  ["new", "imported", "unnamed"].some((key) => name.startsWith(t(`tracks:names.${key}`)));

/** "Silverstone", of "Silverstone (National)". */
export const venueName = ({ name }) => name.replace(/ \([^()]*\)$/, "");

/** A track's name, with what tells it apart if one of its `neighbours` has the same. */
export const distinctName = ({ name, lengthM, finishLine }, neighbours) => {
  const taken = new Set(neighbours.map((other) => plain(other.name)));
  const layouts = [
    finishLine && t("tracks:names.pointToPoint"),
    lengthM && t("tracks:names.length", { km: (lengthM / 1000).toFixed(1) }),
  ].filter(Boolean);
  const venue = name.slice(0, MAX_TRACK_NAME_LENGTH - ROOM_FOR_LAYOUT);
  let distinct = name;
  for (let number = 2; taken.has(plain(distinct));) {
    distinct = `${venue} (${layouts.shift() ?? number++})`;
  }
  return distinct;
};
