import circuits from "./catalogue/circuits.json" with { type: "json" };
import openStreetMap from "./catalogue/outlines.json" with { type: "json" };

/** The catalogue that ships with the app and the server, as packed tracks. */
export const bundledTracks = () =>
  circuits.tracks.map((track) => ({ ...track, ...openStreetMap.outlines[track.id] }));
