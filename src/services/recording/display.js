import { blankView } from "../../../core/cockpit/cockpit.js";

/** What the Live timer shows: the cockpit's View, and what only the running session knows. */
export const BLANK_DISPLAY = {
  ...blankView(),
  /** Who drives, in a shared car. */
  driver: null,
  /** The car stands or is in the pit lane; and for how long, unless it has yet to set out. */
  isHalted: false,
  pitMs: null,
  trackName: null,
  hasStartLine: false,
  isLineLearned: false,
  /** The i18next context for words about laps. */
  context: undefined,
  /** One of REFERENCES, and who drove that lap if it was someone else. */
  referenceKind: "sessionBest",
  referenceDriver: null,
  /** Whether each of `filming` and `devices` works. One not in use is absent. */
  marks: {},
  saveProblem: null,
  isSearching: true,
};
