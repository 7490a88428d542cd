import { t } from "../text/i18n.js";

const SIGNATURES = [
  { extension: "jpg", pattern: /^\xff\xd8\xff/ },
  { extension: "png", pattern: /^\x89PNG/ },
  { extension: "webp", pattern: /^RIFF[^]{4}WEBP/ },
  { extension: "heic", pattern: /^[^]{4}ftyp(hei[cx]|mif1)/ },
];

export const SIGNATURE_BYTES = 12;

export const NOT_A_PICTURE = t("support:errors.notAPicture");

/** The extension that a picture's first bytes call for, or undefined when it is no picture. */
export const pictureExtension = (bytes) => {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return SIGNATURES.find(({ pattern }) => pattern.test(start))?.extension;
};
