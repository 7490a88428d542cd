import { blankFrame } from "../../../core/model/frame.js";

/** What the Live timer shows: the engine's Frame, and what only the running session knows. */
export const BLANK_DISPLAY = {
  ...blankFrame(),
  flash: null,
  trackName: null,
  hasStartLine: false,
  saveProblem: null,
  deviceLost: false,
  isSearching: true,
};
