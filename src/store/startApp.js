import { bindActionCreators } from "@reduxjs/toolkit";
import { startServices } from "../services/startServices.js";
import { devicesListed, devicesMeasured } from "./devicesSlice.js";
import { displayChanged } from "./liveSlice.js";
import { sessionChanged } from "./sessionSlice.js";
import { store } from "./store.js";

const REPORTS = {
  onSession: sessionChanged,
  onDisplay: displayChanged,
  onDevicesListed: devicesListed,
  onDevicesMeasured: devicesMeasured,
};

let started = null;

/** Starts the services, reporting to the store. Later calls only wait for the first. */
export const startApp = () =>
  (started ??= startServices(bindActionCreators(REPORTS, store.dispatch)));
