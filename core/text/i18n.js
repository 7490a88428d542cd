import { createInstance } from "i18next";
import { en } from "./en/index.js";

export const i18n = createInstance();

i18n.init({
  lng: "en",
  resources: { en },
  defaultNS: "common",
  fallbackNS: "common",
  initAsync: false,
  // Whatever shows the text escapes it, if it must.
  interpolation: { escapeValue: false },
});

export const t = i18n.t.bind(i18n);
