import { useCallback, useSyncExternalStore } from "react";
import { showError } from "../services/noticeService.js";

/** `[value, setValue]` of a setting made with `defineSetting`. A failed save is shown. */
export const useSetting = (setting) => [
  useSyncExternalStore(setting.subscribe, setting.get),
  useCallback((value) => setting.set(value).catch(showError), [setting]),
];
