import { getLocales } from "expo-localization";
import { defineSetting } from "./settingsService.js";

const drivesInMiles = ["US", "GB", "LR", "MM"].includes(getLocales()[0].regionCode);

export const unitsSetting = defineSetting("units", drivesInMiles ? "imperial" : "metric");
export const appearanceSetting = defineSetting("appearance", "system");
export const welcomeSeenSetting = defineSetting("welcomeSeen", false);
