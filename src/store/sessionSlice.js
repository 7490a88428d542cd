import { createSlice } from "@reduxjs/toolkit";
import { NO_SESSION } from "../services/runningSession.js";

/** The screens' view of `sessionState`. */
export const sessionSlice = createSlice({
  name: "session",
  initialState: NO_SESSION,
  reducers: { sessionChanged: (_, { payload }) => payload },
});

export const { sessionChanged } = sessionSlice.actions;
