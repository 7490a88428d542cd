import { useCallback } from "react";
import { showError } from "../services/noticeService.js";
import { useObserved } from "./useObserved.js";

/** `[value, setValue]` of a setting made with `defineSetting`. A failed save is shown. */
export const useSetting = (setting) => [
  useObserved(setting),
  useCallback((value) => setting.set(value).catch(showError), [setting]),
];
