import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "../constants/locales/en/index.js";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en },
  defaultNS: "common",
  fallbackNS: "common",
  initAsync: false,
  // React Native shows text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
