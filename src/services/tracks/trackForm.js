import { z } from "zod";
import {
  MAX_CORNER_NAME_LENGTH,
  MAX_TRACK_LENGTH_M,
  MAX_TRACK_NAME_LENGTH,
  pointSchema,
} from "../../../core/model/track.js";

const DEGREES = String.raw`([-+]?\d{1,3}(?:[.,]\d+)?)\s*°?\s*`;
const COORDINATES = new RegExp(String.raw`^\(?${DEGREES}([NS])?[\s,;]+${DEGREES}([EW])?\)?$`, "i");

/** Decimal degrees as map apps copy them: "52.07, -1.01", "52,07 -1,01" or "52.07° N, 1.01° W". */
export const parseCoordinates = (text) => {
  const match = COORDINATES.exec(text.trim().replaceAll("\u2212", "-"));
  // "52,07" is one number with a decimal comma, not two.
  if (!match || /^[-+]?\d+,\d+$/.test(text.trim())) return null;
  const signed = (digits, side) =>
    Number(digits.replace(",", ".")) * (/[SW]/i.test(side ?? "") ? -1 : 1);
  const point = { lat: signed(match[1], match[2]), lon: signed(match[3], match[4]) };
  return pointSchema.safeParse(point).data ?? null;
};

export const detailsFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "tracks:errors.name")
    .max(MAX_TRACK_NAME_LENGTH, "tracks:errors.tooLong"),
  country: z.string().trim().max(60, "tracks:errors.tooLong"),
  lengthM: z
    .string()
    .trim()
    .regex(/^\d*$/, "tracks:errors.length")
    .transform((digits) => Number(digits) || null)
    .refine(
      (metres) => metres === null || (metres >= 100 && metres <= MAX_TRACK_LENGTH_M),
      "tracks:errors.length",
    ),
});

export const locatedFormSchema = detailsFormSchema.extend({
  location: z
    .string()
    .max(80, "tracks:errors.coordinates")
    .transform(parseCoordinates)
    .refine(Boolean, "tracks:errors.coordinates"),
});

export const cornerFormSchema = z.object({
  name: z.string().trim().max(MAX_CORNER_NAME_LENGTH, "tracks:errors.tooLong"),
});
