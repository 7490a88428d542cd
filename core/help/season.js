export const seasonPages = [
  {
    id: "season",
    title: "Your season",
    summary: "Bests and progress at a track, notes, and finding a session.",
    keywords: "history progress record personal best search filter notes conditions wet weather",
    screens: ["TrackSeason"],
    related: ["session-summary", "vehicles"],
    sections: [
      {
        heading: "A track's page",
        text: "Open a track, or one of its sessions, and tap “Your times here”.",
        points: [
          "Each vehicle has its best valid lap. Tap it to open that session. Demos, replays, guests' logs and reversed laps never count.",
          "“Progress” charts the best lap of each session. Once you have two dry sessions, it leaves out the wet and damp ones.",
        ],
      },
      {
        heading: "Notes, conditions and vehicle",
        text: "Open a session and tap the pencil. If you change its vehicle, its laps count for that vehicle from then on. Teammates never see your notes or conditions.",
      },
      {
        heading: "Find a session",
        text: "On Home, tap the magnifying glass beside “Recent sessions”. Type words from the track, vehicle, notes or conditions, or tap “All tracks” or “All vehicles” to choose one.",
      },
    ],
  },
  {
    id: "vehicles",
    title: "Renaming, merging and deleting vehicles",
    summary: "Keep each vehicle's best laps together.",
    keywords: "garage rename merge duplicate twice",
    related: ["season", "settings"],
    sections: [
      {
        heading: "Change a vehicle",
        text: "Open Settings and tap it under “Vehicles”.",
        points: [
          "A new name keeps its sessions, best laps, references and alarms.",
          "“Merge into another” joins two entries that are really one vehicle.",
          "“Delete vehicle” keeps its sessions, with no vehicle.",
        ],
      },
      {
        heading: "On two phones",
        text: "With backup on, your other phone follows each of these changes. If both phones made a vehicle of the same name, the two become one when you restore.",
      },
    ],
  },
];
