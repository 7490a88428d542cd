import account from "./account.json" with { type: "json" };
import analysis from "./analysis.json" with { type: "json" };
import car from "./car.json" with { type: "json" };
import cloud from "./cloud.json" with { type: "json" };
import common from "./common.json" with { type: "json" };
import devices from "./devices.json" with { type: "json" };
import endurance from "./endurance.json" with { type: "json" };
import home from "./home.json" with { type: "json" };
import logs from "./logs.json" with { type: "json" };
import recording from "./recording.json" with { type: "json" };
import season from "./season.json" with { type: "json" };
import streaming from "./streaming.json" with { type: "json" };
import summary from "./summary.json" with { type: "json" };
import support from "./support.json" with { type: "json" };
import tracks from "./tracks.json" with { type: "json" };
import video from "./video.json" with { type: "json" };

export const en = {
  account,
  analysis,
  car,
  cloud,
  common,
  devices,
  endurance,
  home,
  logs,
  recording,
  season,
  streaming,
  summary,
  support,
  tracks,
  video,
};
