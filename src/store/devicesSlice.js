import { createSlice } from "@reduxjs/toolkit";

export const devicesSlice = createSlice({
  name: "devices",
  initialState: { records: [], snapshots: {}, isLoaded: false, loadError: null },
  reducers: {
    devicesListed: (state, { payload }) => ({ ...state, ...payload, isLoaded: true }),
    devicesMeasured: (state, { payload }) => ({ ...state, snapshots: payload }),
  },
});

export const { devicesListed, devicesMeasured } = devicesSlice.actions;
