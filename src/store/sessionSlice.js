import { createSlice } from "@reduxjs/toolkit";

/** A copy of the session control's state; services/recording/sessionControl.js describes it. */
export const sessionSlice = createSlice({
  name: "session",
  initialState: { status: "idle", current: null, savedId: null, problem: null },
  reducers: { sessionChanged: (_, { payload }) => payload },
});

export const { sessionChanged } = sessionSlice.actions;
