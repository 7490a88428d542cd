import { FORMAT_NAMES } from "../logFormats/formats/index.js";

export const logPages = [
  {
    id: "log-files",
    title: "Importing and exporting logs",
    summary: "Bring in other loggers' files, or take yours out.",
    keywords: "csv vbo gpx mychron spreadsheet excel old laps history friend duplicate format",
    screens: ["Import"],
    related: ["analysis", "replay"],
    sections: [
      {
        heading: "Import",
        text: "On Home, tap “Import a log” and choose one file or many. Name the vehicle, then import. Each file is timed and saved as a session, and a drive that you already have is not added twice.",
      },
      {
        heading: "Files that it reads",
        text: `${FORMAT_NAMES}. A file may be up to 2 GB.`,
      },
      {
        heading: "A friend's log",
        text: "Turn on “Someone else's laps”. You can compare with them and drive against them, but they never become your all-time best. To change that later, delete the session and import the file again.",
      },
      {
        heading: "Damaged files",
        text: "A row that cannot be read is left out, and the list says how many were. Speed and heading are checked against the path, and you are told if they were converted or left out.",
      },
      {
        heading: "Times that differ from the logger's",
        text: "At a track that the app knows, laps are timed on that track's start line, so that they compare with your other laps there. The list says so when the file has a different line.",
      },
      {
        heading: "Export",
        text: "In a session's summary, tap “Export log”. CSV holds every sample, for a spreadsheet or to import again. VBO suits other lap analysis programs. Both keep the lines and your rulings on laps.",
      },
    ],
  },
];
