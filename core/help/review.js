import { analysisPages } from "./analysis.js";
import { seasonPages } from "./season.js";

export const reviewPages = [
  {
    id: "session-summary",
    title: "The session summary",
    summary: "Your laps, and the corners that cost the most.",
    keywords: "results sectors theoretical stint accuracy grid",
    screens: ["SessionSummary"],
    related: ["analysis", "missing-laps", "cloud"],
    sections: [
      {
        heading: "The figures",
        points: [
          "“Best lap” and “Average” come from valid laps only.",
          "“Optimal” adds up your best run through each corner.",
          "The ± figure is how far the times can be trusted, as measured from this session's GPS. Two laps closer than that may have been either way round.",
          "Laps against the track's direction are marked “Reversed”. They have their own best, and never become your all-time best.",
          "“Where the time goes” shows what a typical lap loses at each corner. Work on the first one.",
        ],
      },
      {
        heading: "The laps",
        text: "Each row is a lap: its time, what it lost to your best, and its splits. The arrows above the table show more splits, and the fastest of each is bold and green. A lap that is missing data says for how long. Tap a lap to see all its splits, to analyse it, or to change whether it counts as valid. In-laps, out-laps, formation laps and standing starts are listed, but are never your best. On a point-to-point course each run is listed in place of a lap.",
      },
      {
        heading: "What next",
        text: "“Analyse” compares laps. “Export video” draws your data over a clip. “Upload” archives the session in your account. The pencil changes its vehicle, conditions and notes, and the bin deletes it from this phone. In a session of over 25 laps, the notes, track and upload are under “Details”.",
      },
    ],
  },
  ...seasonPages,
  ...analysisPages,
  {
    id: "video",
    title: "Video",
    summary: "Film a session, and line a clip up with the log.",
    keywords: "camera record clip sync synchronise offset",
    topic: "video",
    screens: ["SessionVideo"],
    related: ["exporting-video", "action-camera", "permissions"],
    sections: [
      {
        heading: "Get video",
        text: "In Session setup, set “Phone camera” to Back or Front. For a clip from any other camera, open the session, tap “Video” and then “Add a video file”.",
      },
      {
        heading: "Line it up",
        steps: [
          "Find the frame where you cross the start line.",
          "Tap “A lap starts here” and say which lap it is.",
          "If the picture runs ahead of the figures, raise the offset a little.",
        ],
      },
    ],
  },
  {
    id: "exporting-video",
    title: "Exporting video",
    summary: "Save laps with speed, delta, lap time and map on top.",
    keywords: "overlay render gauges gallery",
    topic: "video",
    screens: ["ExportVideo"],
    related: ["video", "mobile-data"],
    sections: [
      {
        heading: "Export",
        steps: [
          "Choose a lap or a range of laps, up to 30 minutes, and what the overlay shows. If two cameras filmed them, choose one under “Camera”.",
          "Tap “Export”, and keep the app open until it ends.",
          "The video is saved to your gallery. “Cancel export” stops it and leaves no file.",
        ],
      },
      {
        heading: "What you get",
        points: [
          "A lap that spans several files is joined. What was not filmed is skipped, and so is the wait between two runs.",
          "HDR video from a phone is converted, so that it looks right on any screen.",
          "If a file is cut off or damaged, the export fails and says so. Remove the clip and add it again.",
        ],
      },
      {
        heading: "What it needs",
        points: [
          "An account and a connection. The server draws the overlay, so the clip is uploaded and the result is downloaded.",
          "Wi-Fi, unless you tap “Export now on this network” or change Data use. The screen shows the sizes first.",
          "At least 500 MB of free storage.",
        ],
      },
    ],
  },
];
