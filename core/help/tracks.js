export const trackPages = [
  {
    id: "tracks",
    title: "Finding a track",
    summary: "Search the list, or let the app learn the circuit.",
    keywords: "circuit venue catalogue missing listed nearby configuration",
    topic: "tracks",
    screens: ["Tracks"],
    related: ["track-lines", "session-setup"],
    sections: [
      {
        heading: "In the list",
        text: "Search by name, nickname, initials, town or country, or tap “Nearby” to sort by distance. The list comes with the app, so it needs no signal. A track with no start line gets one on your first lap.",
      },
      {
        heading: "Not in the list",
        text: "Just drive. Choose “Learn the track as I drive” in Session setup. The track is kept, and suggested next time. To place the lines yourself first, tap + in Tracks.",
      },
      {
        heading: "The wrong layout",
        text: "The app compares your laps with each layout of the venue, and files the session under the one that fits. To choose for yourself, tap “Change track” in the summary. The session is timed again, even if it had no laps.",
      },
    ],
  },
  {
    id: "track-lines",
    title: "Start and sector lines",
    summary: "Place, move and name the lines that time you.",
    keywords: "gate custom split clockwise anticlockwise",
    topic: "tracks",
    screens: ["TrackDetail"],
    related: ["tracks", "missing-laps"],
    sections: [
      {
        heading: "Edit the lines",
        steps: [
          "Open the track and tap “Edit”.",
          "Tap a line, then move, turn or widen it until it lies across the whole track.",
          "Tap “Add sector” and then a corner's exit. Your gain or loss is called there.",
          "Tap the tag to give the selected corner a name.",
          "Save. Your sessions at this track are timed again on the new lines.",
        ],
      },
      {
        heading: "An unofficial line",
        text: "“Unofficial line” means that the start line is a best guess, so your times can differ from the circuit's own. Tap “Move the line” in the summary, tap its real place on your path, and save. If the list has the real line, the summary offers it.",
      },
      {
        heading: "Direction, and point to point",
        points: [
          "The arrow at the start line shows the direction. “Reverse” turns it round and renumbers the corners.",
          "“Add finish” makes a hill climb, sprint or autocross course. Each run is timed from start to finish.",
          "After such a drive with no track, the summary offers to make the course for you.",
        ],
      },
      {
        heading: "Tracks from the list",
        text: "Editing one makes your own version, which is kept when the list is refreshed. Deleting a track never deletes its sessions.",
      },
    ],
  },
];
