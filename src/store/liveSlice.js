import { createSlice } from "@reduxjs/toolkit";

export const liveSlice = createSlice({ name: "live", initialState: {}, reducers: {} });
