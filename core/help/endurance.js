export const endurancePages = [
  {
    id: "endurance",
    title: "Drivers, stints and pit stops",
    summary: "Share the car, and keep to a race's stint limit and minimum stop.",
    keywords: "endurance co-driver swap countdown",
    related: ["session-setup", "live-timer", "session-summary"],
    sections: [
      {
        heading: "Share the car",
        steps: [
          "In Session setup, open “Drivers”. Add your own name, then the others, and choose who starts.",
          "At each stop, tap who drives next. The delta and the best lap become that driver's.",
          "If nobody tapped, tap the stint clock and then the driver. The change goes back to where the car last stood.",
        ],
        text: "Only your own laps count towards your all-time best. The drivers and the rules are kept for each vehicle.",
      },
      {
        heading: "The pit timer",
        text: [
          "It counts from where the car came down to the pit lane's speed. If that is unclear, it counts from where the car stopped.",
          "Set a minimum stop under “Stint and stop rules”. The timer is red and says “Wait” until it turns green with “Time served”. The drive to the pit exit is left as your margin. Race control's clock is the one that counts.",
        ],
      },
      {
        heading: "The stint clock",
        text: [
          "It starts as the car pulls away from its box. With a limit it counts down, turns orange some minutes ahead, and says “Box this lap” when the car could not finish another.",
          "If the rule is on each driver's time in the car, turn on “Count each driver's whole turn”.",
        ],
      },
      {
        heading: "Afterwards",
        text: "Choose a name at the top of the summary for that driver's laps and debrief. To correct who drove a stint, open “Debrief” and tap the name under it.",
      },
    ],
  },
];
