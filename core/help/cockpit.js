export const cockpitPages = [
  {
    id: "session-setup",
    title: "Setting up a session",
    summary: "Track, vehicle, devices, camera and reference lap.",
    keywords: "go new session",
    screens: ["SessionSetup"],
    related: ["live-timer", "voice", "practice", "alarms", "endurance", "permissions"],
    sections: [
      {
        heading: "Track and vehicle",
        text: "The track is suggested by GPS. Tap it to choose another, or choose “Learn the track as I drive”. Name the vehicle if you drive more than one, because each keeps its own all-time best and alarms.",
      },
      {
        heading: "Devices and camera",
        text: [
          "Under “Devices”, tick each receiver, logger, adapter or action camera that this session should use, and wait until it is connected. The phone's own GPS always stands by. An action camera starts and stops with the session.",
          "To film with the phone, set “Phone camera” to the one that faces the road.",
        ],
      },
      {
        heading: "Reference lap",
        text: "The delta compares you with this. The choice is remembered for each track and vehicle.",
        points: [
          "“Session best”: your first clean lap, then each one that beats it.",
          "“Best today” and “All-time best”: your best here in this vehicle, so the delta works from the first lap.",
          "“Previous lap”: your last clean lap. Use it while conditions change.",
          "“Optimal lap”: this session's best corners, stitched into one lap.",
          "“Target time”: a time that you type, spread round the lap as your best lap is.",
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
    keywords: "prediction predictive dashboard display",
    screens: ["LiveTimer"],
    related: ["voice", "alarms", "endurance", "missing-laps", "gnss-receiver"],
    sections: [
      {
        heading: "The delta",
        text: [
          "The large figure is how far you are, in seconds, from the reference that is named above it. Minus and green is faster. Plus and red is slower. “Predicted” is the reference's time plus the delta.",
          "A dash means that there is no reference lap yet, or that you are off its line, as in the pits. When GPS is too poor for hundredths, times are shown in tenths.",
        ],
      },
      {
        heading: "From the corner of your eye",
        points: [
          "The strips beside the delta are green while you gain time and red while you lose it, with more chevrons for more.",
          "The bar grows to the right when you are ahead. Its notches are at 0.25, 0.5, 1, 2 and 5 seconds.",
          "The predicted time turns purple when you are heading for your own best, whatever the reference.",
          "At each corner exit, the time gained or lost flashes up. “EVEN” means that it is too small to call.",
          "“Extra figures”, in Session setup, adds two more, such as speed or coolant temperature.",
        ],
      },
      {
        heading: "Warnings and marks",
        points: [
          "“Low GPS rate – delta less accurate”: fewer than 5 positions a second. That is normal for a phone alone.",
          "“No GPS”: no position for 3 seconds. Other channels are still logged, and the gap is marked.",
          "“Unofficial line”: the start line was learned from the driving, so times can differ from the circuit's.",
          "A camera or an aerial: filming or streaming. It is orange and crossed out while that has stopped. Tap the aerial for the reason, and for the stream's link.",
          "An orange plug: a device is not connected. The app tries every 5 seconds, and timing goes on.",
        ],
      },
      {
        heading: "Ending the session",
        text: [
          "Press and hold “Stop”. A short tap does nothing. If you forget, the session ends itself a few kilometres from the venue.",
          "The session is saved as you drive. If the app is closed, Home offers “Resume session” for two hours, and “Close and save” at any time.",
        ],
      },
    ],
  },
  {
    id: "voice",
    title: "Spoken splits",
    summary: "What is said, and what to do if you hear nothing.",
    keywords: "voice speech sound audio silent mute volume helmet intercom headset beep",
    related: ["session-setup", "live-timer", "practice"],
    sections: [
      {
        heading: "What you hear",
        text: [
          "At a corner exit a tone rises for a gain, falls for a loss, and is level for even. The amount follows, such as minus two tenths, only where it ends before you brake. The reference lap shows where that is.",
          "Lap times are spoken at the line, or on the next straight. Spoken calls are at least 5 seconds apart, so a corner just before the line gets only its tone. With poor GPS, only clear differences are spoken.",
        ],
      },
      {
        heading: "Hearing less",
        points: [
          "In Session setup, choose “Lap times only”, or raise “Least difference worth saying”.",
          "Choose whether a call covers “That corner” or the “Lap so far”.",
          "On the timer, tap “Mute”. Alarms are still spoken.",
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
    id: "practice",
    title: "Practising one corner",
    summary: "Hear about one corner only, and see whether it improved.",
    keywords: "practice coach training apex turn",
    related: ["voice", "session-setup", "session-summary"],
    sections: [
      {
        heading: "Choose the corner",
        text: "Tap “Practise” under a costly corner in a session's debrief, or “Practise one corner” in Session setup. A track has corners once you have driven a clean lap there.",
      },
      {
        heading: "On track",
        text: "The voice is silent everywhere else. On the straight after the corner it gives the time against the reference, your minimum speed, and how that compares: minus two tenths, 84, 3 faster.",
      },
      {
        heading: "Afterwards",
        text: "The summary compares your last laps through the corner with the end of your session before. If there was none, it compares them with your first laps.",
      },
    ],
  },
  {
    id: "alarms",
    title: "Engine alarms",
    summary: "Coolant, oil temperature, oil pressure and voltage.",
    keywords: "overheating water battery alternator warning threshold",
    related: ["live-timer", "obd-adapter"],
    sections: [
      {
        heading: "Limits",
        text: "An alarm watches a value that one of your devices sends. In Session setup, tap “Alarms” to suit the limits to your engine. Low oil pressure and low voltage count only above 2,000 rpm, or above 40 km/h if no device sends the engine's speed.",
      },
      {
        heading: "When one is raised",
        text: "It covers the delta, and is spoken at once and every 20 seconds, even with the voice off. Tap it to leave only a warning at the bottom of the timer.",
      },
      {
        heading: "When a value stops",
        text: "The timer says “No reading”, and a figure that showed the value is marked “stale”. A raised alarm stays raised until a safe value arrives.",
      },
    ],
  },
];
