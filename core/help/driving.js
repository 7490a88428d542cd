export const drivingPages = [
  {
    id: "session-setup",
    title: "Setting up a session",
    summary: "Track, vehicle, devices, voice and reference lap.",
    keywords: "go new session best all-time log only",
    screens: ["SessionSetup"],
    related: ["live-timer", "voice", "permissions"],
    sections: [
      {
        heading: "Track and vehicle",
        text: "The track is suggested by GPS. Tap it to choose another, or choose “Learn the track as I drive”. Name the vehicle if you drive more than one, because each keeps its own all-time best.",
      },
      {
        heading: "Reference lap",
        text: "The delta compares you with this lap.",
        points: [
          "“Session best”: your first clean lap, then each one that beats it. Use it when conditions have changed.",
          "“All-time best”: your best on this track in this vehicle, so the delta works from the first lap.",
          "“A lap that I choose”: any lap here, yours or a teammate's. It stays the reference even if you beat it.",
        ],
      },
      {
        heading: "Days that ban timing",
        text: "“Log only” records everything, and shows and speaks no times. Afterwards, tap “Show times” in the summary.",
      },
    ],
  },
  {
    id: "live-timer",
    title: "Reading the live timer",
    summary: "The delta, the predicted lap, corner splits and warnings.",
    keywords: "prediction predictive gain loss red green dash stop",
    screens: ["LiveTimer"],
    related: ["voice", "missing-laps", "gnss-receiver"],
    sections: [
      {
        heading: "The delta",
        text: [
          "The large figure is how far you are, in seconds, from the reference lap at this point of the track. Minus and green is faster. Plus and red is slower. “Predicted” is the reference lap's time plus the delta.",
          "A dash means that there is no reference lap yet, or that you are off its line, as in the pits.",
        ],
      },
      {
        heading: "At each corner exit",
        text: "The time gained or lost flashes up. “EVEN” means that the difference is too small to call.",
      },
      {
        heading: "Warnings",
        points: [
          "“Low GPS rate – delta less accurate”: fewer than 5 positions a second. That is normal for a phone alone.",
          "“No GPS”: no position for 3 seconds. Other channels are still logged, and the gap is marked.",
          "“A device is not connected – retrying”: the app tries every 5 seconds, and timing goes on.",
        ],
      },
      {
        heading: "Ending the session",
        text: "Press and hold “Stop”. A short tap does nothing. The session is saved as you drive, so if the app is closed, Home offers “Resume session”.",
      },
    ],
  },
  {
    id: "voice",
    title: "Spoken splits",
    summary: "What is said, and what to do if you hear nothing.",
    keywords: "voice speech sound audio silent mute volume helmet intercom headset",
    related: ["session-setup", "live-timer"],
    sections: [
      {
        heading: "What you hear",
        text: [
          "At a corner exit, a tone comes first: rising for a gain and falling for a loss. Then comes the amount, such as minus two tenths. Lap times are spoken at the line. Calls are at least 5 seconds apart, so some corners are only shown.",
          "In Session setup, choose whether a call covers “That corner” or the “Lap so far”.",
        ],
      },
      {
        heading: "If you hear nothing",
        steps: [
          "In Session setup, switch “Voice” on and “Log only” off.",
          "Connect your helmet or car audio, and tap “Sound check”.",
          "Turn up the media volume, not the ringer.",
        ],
      },
    ],
  },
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
          "It led to or from the pits.",
          "GPS was lost for too long.",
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
