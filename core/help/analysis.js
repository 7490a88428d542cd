export const analysisPages = [
  {
    id: "corner",
    title: "Why a corner was slow",
    summary: "One corner close up, against your best or a teammate's.",
    keywords: "apex entry exit minimum bend close-up",
    screens: ["Corner"],
    related: ["session-summary", "analysis", "teams"],
    sections: [
      {
        heading: "Open a corner",
        text: "In a session's “Debrief”, tap a corner in the list or on the map. You see a typical lap against your best run through it. Tap either lap to change it: “Compare with” offers teammates' logs and your other sessions. The arrows at the top step round the track.",
      },
      {
        heading: "The figures",
        points: [
          "“Braking point” is where the speed starts to fall, counted back from the corner's exit line. It needs no brake sensor.",
          "“Entry speed” is read just before the first of the two laps brakes. If it is low, look at the corner before.",
          "“Minimum speed” is the speed that you carry through, and “Exit speed” is read at the exit line.",
          "Brake and throttle are graphed if they were logged.",
        ],
      },
      {
        heading: "The sentence",
        text: "It states only what is larger than the error measured in those two laps. A good phone can tell about 25 m and 7 km/h, and an external receiver about 5 m and 2 km/h. Closer figures are marked “Within GPS error”.",
      },
    ],
  },
  {
    id: "analysis",
    title: "Comparing laps",
    summary: "Graphs, racing lines and video under one cursor.",
    keywords: "analysis analyse analyze compare overlay trace scrub layout zoom",
    screens: ["Analysis"],
    related: ["corner", "maths-channels", "video", "teams"],
    sections: [
      {
        heading: "Choose laps",
        text: "The list button at the top chooses up to 4 laps or runs, from your sessions or from team logs that you have added. Tap a lap's chip to make it the reference. A lap that went the other way round is left out.",
      },
      {
        heading: "Find the time",
        text: "Drag along a graph. The cursor, the dots on the map and the video move together. Where a lap's delta rises, it is losing time to the reference. Look at the speed just before that point to see why. Each band is one corner, up to its exit.",
      },
      {
        heading: "Zoom",
        text: "Pinch a graph or tap the magnifiers. The bent arrow zooms to the corner under the cursor, and the map follows. Drag the strip that appears to move along the lap. Turn the phone sideways for wider graphs.",
      },
      {
        heading: "Arrange the view",
        text: "The sliders button opens “Layout”. Choose the panes and channels, graph over distance or time, and tap “Save layout” to keep it.",
      },
    ],
  },
  {
    id: "maths-channels",
    title: "Maths channels",
    summary: "Work out a channel from the recorded ones.",
    keywords: "math formula expression computed calculated",
    screens: ["MathChannels"],
    related: ["analysis"],
    sections: [
      {
        heading: "Write an expression",
        text: "Use channel names, numbers, brackets, + − × ÷, abs(), min(), max() and derivative(), which is the change per second, smoothed over 0.7 s. After saving, choose the channel under “Layout”. Channels are metric inside an expression.",
        points: [
          "derivative(speedKph) / 35.3 is acceleration in g.",
          "derivative(heading) is the rate of turn in degrees a second.",
          "rpm / speedKph steps with each gear.",
        ],
      },
      {
        heading: "Errors and blanks",
        text: "An unknown channel name is refused when you save. Division by zero leaves a blank in the graph. If a log has a channel with the name of one of yours, yours gets a number after its name.",
      },
    ],
  },
];
