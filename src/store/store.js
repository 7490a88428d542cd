import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { devicesSlice } from "./devicesSlice.js";
import { liveSlice } from "./liveSlice.js";
import { sessionSlice } from "./sessionSlice.js";

export const store = configureStore({
  reducer: combineSlices(sessionSlice, liveSlice, devicesSlice),
});
