import { createSlice } from "@reduxjs/toolkit";
import { BLANK_DISPLAY } from "../services/recording/display.js";

/** What the Live timer shows. It arrives whole, at most ten times a second; samples never do. */
export const liveSlice = createSlice({
  name: "live",
  initialState: BLANK_DISPLAY,
  reducers: { displayChanged: (_, { payload }) => payload },
});

export const { displayChanged } = liveSlice.actions;
