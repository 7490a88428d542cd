const MIT = { licence: "MIT", licenceUrl: "https://opensource.org/license/mit" };

/** The open data that the catalogue is built from, by the names in a track's `credits`. */
export const DATA_SETS = {
  lapViz: {
    credit: "LapViz.com",
    url: "https://github.com/lapviz/LapViz.Circuits",
    licence: "CC BY 4.0",
    licenceUrl: "https://creativecommons.org/licenses/by/4.0/",
  },
  openStreetMap: {
    credit: "© OpenStreetMap contributors",
    url: "https://www.openstreetmap.org/copyright",
    licence: "ODbL 1.0",
    licenceUrl: "https://opendatacommons.org/licenses/odbl/1-0/",
  },
  racetrackdb: {
    credit: "© Orcha Software LLC",
    url: "https://github.com/lapshubdev/racetrackdb",
    ...MIT,
  },
  f1Circuits: {
    credit: "© Tomislav Bacinger",
    url: "https://github.com/bacinger/f1-circuits",
    ...MIT,
  },
};
