// A log archive's header as the parts of a backed-up session, and back.
import { partsWhere } from "./backupParts.js";

/** Parts under this name stay out of the archive, and so never reach a teammate. */
export const PRIVATE = "private/";
export const isPrivatePart = (name) => name.startsWith(PRIVATE);
export const privatePartsOf = (parts) => partsWhere(parts, isPrivatePart);

export const prefixed = (prefix, fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [prefix + name, value]));

export const fieldsUnder = (prefix, parts) =>
  Object.fromEntries(
    Object.entries(parts).flatMap(([name, value]) =>
      name.startsWith(prefix) ? [[name.slice(prefix.length), value]] : [],
    ),
  );

/** The part that stands for the blocks, from each one's `[rows, bytes]`. */
export const samplesPart = (sizes) => [
  sizes.length,
  ...[0, 1].map((column) => sizes.reduce((sum, size) => sum + size[column], 0)),
];

export const logToParts = ({ session, laps, gaps, samples }) => ({
  ...prefixed("session/", session),
  ...Object.fromEntries(laps.map((lap) => [`laps/${lap.number}`, lap])),
  gaps,
  samples,
});

export const logFromParts = (parts) => ({
  session: fieldsUnder("session/", parts),
  laps: Object.values(fieldsUnder("laps/", parts)),
  gaps: parts.gaps ?? [],
});
