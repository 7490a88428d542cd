import { csvFormat } from "../table/csvTable.js";
import { vboFormat } from "./vbo.js";

const CHANNELS = [
  { key: /^(latacc|longacc)$/, skip: true }, // The next two, divided by 9.81 once more.
  { key: /^lataccptpa$/, name: "lateralG" },
  { key: /^longaccptpa$/, name: "longitudinalG" },
  { key: /^(trip|sector)/, skip: true },
  { key: /^engine$/, name: "rpm" },
  { key: /^braking(pressure)?$/, name: "brakeBar" },
  { key: /^pedal(force)?$/, name: "pedalPct", scale: 100 },
  { key: /^yawvelocity$/, name: "yawRateDps" },
  { key: /^tirepressure/, unit: "bar", isReading: (bar) => bar < 10 }, // It ramps to 3276.8 for none.
];

export const porscheVbo = vboFormat({
  id: "porsche",
  name: "Porsche Track Precision VBO",
  signature: /Porsche[ _]+Track Precision/i,
  channels: CHANNELS,
  // Its line's two points lie askew to the track. Laps turn halfway between them.
  hasPointGates: true,
});

export const porscheCsv = csvFormat({
  id: "porschecsv",
  name: "Porsche Track Precision CSV",
  keys: ["pedalforce", "laptime"],
  roles: { lapClock: "laptime" },
  channels: CHANNELS,
});
