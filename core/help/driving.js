import { cockpitPages } from "./cockpit.js";
import { endurancePages } from "./endurance.js";

export const drivingPages = [
  ...cockpitPages,
  ...endurancePages,
  {
    id: "missing-laps",
    title: "Missing or invalid laps",
    summary: "Why a lap was not counted, and how to get it back.",
    keywords: "no laps none missed wrong time counted double lost",
    related: ["track-lines", "session-summary", "asking-support"],
    sections: [
      {
        heading: "No laps at all",
        text: "Usually the start line is in the wrong place, or the session used another layout. The GPS log is kept either way.",
        steps: [
          "Open the track in Tracks and tap “Edit”.",
          "Move the start line so that it lies across the whole track, and save.",
          "Your sessions there are timed again on the new line.",
        ],
      },
      {
        heading: "A lap is marked invalid",
        text: "Tap the lap in the summary to see why. If you know better, switch on “Count as a valid lap”.",
        points: [
          "It was under half the track's length, or over three times your best.",
          "Part of the track was skipped, or the start line was missed.",
          "It led to or from the pits or the grid, or the car stopped on the track.",
          "GPS was lost for too long, or was too poor to trust the time as a best.",
        ],
      },
      {
        heading: "If it still looks wrong",
        text: "Ask support, and attach the session's GPS log.",
      },
    ],
  },
  {
    id: "replay",
    title: "Trying it without driving",
    summary: "The demo drive, and replaying a log.",
    keywords: "simulate simulation playback csv vbo nmea",
    screens: ["Replay"],
    related: ["live-timer", "log-files"],
    sections: [
      {
        heading: "Demo drive",
        text: "“Demo drive”, on Home, runs the live timer on a generated circuit.",
      },
      {
        heading: "Replay a log",
        steps: [
          "On Home, tap “Replay a log” and choose a CSV, VBO or NMEA file.",
          "Add a track file if you have one. Otherwise the log's own start line is used, or the track is learned.",
          "Choose a speed and tap “Start replay”.",
        ],
      },
      {
        heading: "Your records are safe",
        text: "Demos and replays are saved under their own label, and never count as an all-time best.",
      },
    ],
  },
];
