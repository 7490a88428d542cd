import { createSlice } from "@reduxjs/toolkit";

/** What the Live timer shows. It arrives whole, at most ten times a second; samples never do. */
export const liveSlice = createSlice({
  name: "live",
  initialState: {
    deltaMs: null,
    predictedMs: null,
    lapElapsedMs: null,
    lapCount: 0,
    lastLapMs: null,
    bestLapMs: null,
    trend: null,
    stintMs: null,
    inPit: false,
    hasFix: false,
    hasReference: false,
    rateHz: null,
    quality: "none",
    flash: null,
    trackName: null,
    hasStartLine: false,
    saveProblem: null,
    deviceLost: false,
    isSearching: true,
  },
  reducers: { displayChanged: (_, { payload }) => payload },
});

export const { displayChanged } = liveSlice.actions;
