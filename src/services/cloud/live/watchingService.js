import { WATCH_PATH } from "../../../../core/api/liveStream.js";
import { api } from "../cloudService.js";
import { createCrewFeed } from "./crewFeed.js";
import { liveNetwork } from "./liveNetwork.js";

export const watchTeams = () => createCrewFeed(liveNetwork(WATCH_PATH));

export const fetchLiveCars = () => api.request("GET", "/live/cars");

export const sendCrewMessage = (carId, body) =>
  api.request("POST", `/live/cars/${carId}/messages`, { body, kind: "live" });

export const revokeCarLink = (carId) => api.request("DELETE", `/live/cars/${carId}/link`);
