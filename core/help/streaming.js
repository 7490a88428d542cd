export const streamingPages = [
  {
    id: "streaming",
    title: "Streaming to your pit crew",
    summary: "Let a team, or anyone with a link, watch your session live.",
    keywords: "live stream telemetry broadcast QR code link Podium",
    related: ["pit-wall", "mobile-data"],
    sections: [
      {
        heading: "Turn it on",
        steps: [
          "Sign in, then switch on “Live streaming” in Session setup. It is off for each new session.",
          "Choose one of your teams, “Anyone with the link”, or both. “Podium” is there too if your server is set up for it.",
          "Let the crew scan the QR code, or send them the link. That works with no signal.",
          "Pick up to six “Channels for the crew”, then press Go.",
        ],
      },
      {
        heading: "Is it live?",
        text: "The aerial on the timer says “Live” only while the server confirms what it is sent. Otherwise it says “Off air” in orange, with the reason below. After lost signal or a restart the stream comes back by itself, with every lap. Timing never waits for it.",
      },
      {
        heading: "Messages from the crew",
        text: "A teammate's message covers the delta, and is spoken on the next straight unless the voice is off or muted. It clears by itself, or with a tap. An alarm goes before it.",
      },
      {
        heading: "End a link",
        text: "Each session has its own link, which ends 15 minutes after the session. To end it sooner, tap the aerial and then “Revoke link”; with no signal, that takes effect when the stream is back. The same button is under your car on the “Pit wall”, on any phone that you are signed in on.",
      },
      {
        heading: "Mobile data",
        text: "On mobile data the stream sends about one position a second, and never more than 1.5 MB an hour. It follows your rules under “Data use”, and Session setup says if they would stop it.",
      },
    ],
  },
  {
    id: "pit-wall",
    title: "Watching from the pit wall",
    summary: "Follow your team's cars live, and send a driver a message.",
    keywords: "pit crew watch spectate live now message box radio",
    screens: ["PitWall"],
    related: ["streaming", "mobile-data"],
    sections: [
      {
        heading: "Start watching",
        points: [
          "In the app: “Live now” appears on Home while a teammate streams to your team. “Pit wall”, on the Cloud tab, waits for the first car. Several cars stand side by side where the screen is wide enough.",
          "With no account: open the driver's link, or scan its QR code, in any browser.",
        ],
      },
      {
        heading: "What you see",
        text: "The car on the map, its delta, predicted, last and best lap, the driver, stint and pit time, the chosen channels and their alarms, and every lap so far. A lap's verdict changes here when the timer revises it.",
      },
      {
        heading: "How old is it?",
        text: "Each car says when it was last updated. After 8 seconds it shows “No signal”: the delta goes blank, the clocks stop, and a hollow dot marks the last known place.",
      },
      {
        heading: "Send a message",
        text: "A signed-in teammate can tap “Box this lap”, or type up to 60 characters. “Delivered” means that the timer has shown it. A message that has not reached the car within a minute is dropped, and then says “Not delivered”. People who watch by link see no messages.",
      },
      {
        heading: "Mobile data",
        text: "In the app, watching follows the rule for “Live streaming” and is counted there. It takes about 1.5 MB an hour for each car, and stops when you leave the screen. A link's page takes 3 MB the first time it opens, and about 5 MB an hour.",
      },
    ],
  },
];
