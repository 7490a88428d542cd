import { trackPages } from "./tracks.js";

export const startPages = [
  {
    id: "getting-started",
    title: "Your first session",
    summary: "From the paddock to a live delta.",
    keywords: "start begin home demo new",
    screens: ["Home"],
    related: ["mounting", "replay", "live-timer", "hardware", "season"],
    sections: [
      {
        heading: "Time your laps",
        steps: [
          "Mount the phone low and forward, and plug it in.",
          "On Home, tap “New session”. Check the track and tap “Go”.",
          "Drive. Timing starts at the start line, and the delta appears once you have set a valid lap.",
          "Back in the paddock, hold “Stop” to end the session and see your laps.",
        ],
      },
      {
        heading: "No account and no signal needed",
        text: "Timing, devices, analysis and help all work offline. Open Tracks once with a connection, and the track list stays on the phone.",
      },
    ],
  },
  {
    id: "mounting",
    title: "Mounting the phone",
    summary: "Low, forward and rigid, with a view of the sky.",
    keywords: "mount holder windscreen dashboard position overheating heat hot battery",
    topic: "devices",
    related: ["hardware", "getting-started"],
    sections: [
      {
        heading: "Where it goes",
        text: "The phone must ride in the vehicle to log anything. Mount it sideways, low and forward in your view, so that a glance takes your eyes off the track as little as possible.",
        points: [
          "Keep it clear of airbags, the controls and your line of sight.",
          "Use a rigid mount and a tether. Many events do not accept a suction cup alone, so check the rules.",
          "Give the phone, or your GNSS receiver, a view of the sky. A metal roof or a heated or coated windscreen weakens the signal.",
          "On a kart or a bike, use a damped mount. Engine vibration can damage a phone's camera.",
        ],
      },
      {
        heading: "Heat and power",
        text: "The screen stays on and GPS runs all session, so plug the phone in. In the sun it can overheat, above all while filming. Shade it between sessions.",
      },
      {
        heading: "Drive first",
        text: "Set everything up while parked, and never touch the phone on track. With voice on, you need not look at it at all.",
      },
    ],
  },
  {
    id: "hardware",
    title: "What needs extra hardware",
    summary: "What the phone does alone, and what each device adds.",
    keywords: "buy equipment need compatible supported accuracy",
    topic: "devices",
    related: ["gnss-receiver", "obd-adapter", "action-camera"],
    sections: [
      {
        heading: "With the phone alone",
        text: "Lap times, the live delta, spoken splits, analysis and video from the phone's camera need nothing else. Most phones give one position a second, so expect the warning “Low GPS rate – delta less accurate”.",
      },
      {
        heading: "With a device",
        points: [
          "A steadier delta and finer racing lines: a GNSS receiver or a data logger with GPS, at 10 Hz or more. Buy this first.",
          "Engine speed, throttle and temperatures: an OBD adapter, a data logger or a car's Wi-Fi module.",
          "Video from outside the cabin: an action camera.",
        ],
      },
    ],
  },
  ...trackPages,
  {
    id: "permissions",
    title: "Permissions",
    summary: "What each is for, and what happens without it.",
    keywords: "allow denied access",
    related: ["adding-a-device", "session-setup"],
    sections: [
      {
        heading: "What the app asks for",
        points: [
          "Location, set to precise: a session cannot start without it.",
          "Bluetooth, called Nearby devices on Android: for Bluetooth devices.",
          "Local Network, on an iPhone: for Wi-Fi devices.",
          "Camera and microphone: without both, the session is timed with no video.",
          "Photos: to save an exported video.",
        ],
      },
      {
        heading: "If you said no",
        text: "Open the phone's settings, find Lap Timer and allow it there.",
      },
    ],
  },
  {
    id: "settings",
    title: "Settings",
    summary: "Units, appearance and vehicles.",
    keywords: "mph miles metric imperial dark light theme car",
    screens: ["Settings"],
    related: ["vehicles", "mobile-data", "account"],
    sections: [
      {
        heading: "Units and appearance",
        text: "Choose km/h or mph at any time. It changes only what is shown, never what was logged. The app can be light, dark or follow the phone. The live timer is always black.",
      },
      {
        heading: "Vehicles",
        text: "A vehicle appears here once you name it in Session setup. Tap it to rename, merge or delete it, or to keep notes, such as tyre pressures.",
      },
    ],
  },
];
