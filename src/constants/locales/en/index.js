import analysis from "./analysis.json";
import cloud from "./cloud.json";
import common from "./common.json";
import devices from "./devices.json";
import home from "./home.json";
import recording from "./recording.json";
import streaming from "./streaming.json";
import summary from "./summary.json";
import support from "./support.json";
import tracks from "./tracks.json";
import video from "./video.json";

export const en = {
  analysis,
  cloud,
  common,
  devices,
  home,
  recording,
  streaming,
  summary,
  support,
  tracks,
  video,
};
