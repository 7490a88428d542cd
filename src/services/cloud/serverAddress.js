import { z } from "zod";
import { t } from "../../../core/text/i18n.js";

const ADDRESS = /^(https?):\/\/(\[[0-9a-f:]+\]|[a-z0-9.-]+)(:\d{1,5})?(\/[\w./~-]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/** Why the app will not talk to `address`, or null. */
export const addressProblem = (address, { allowPlainHttp }) => {
  if (!address) return t("cloud:errors.noServer");
  const [, scheme, host] = address.match(ADDRESS) ?? [];
  if (!scheme) return t("cloud:errors.address");
  if (scheme.toLowerCase() === "https" || allowPlainHttp || LOOPBACK.test(host)) return null;
  return t("cloud:errors.plainHttp");
};

const tidy = (typed) => (typed.includes("://") ? typed : `https://${typed}`).replace(/\/+$/, "");

export const serverAddressSchema = (options) =>
  z.object({
    address: z
      .string()
      .trim()
      .min(1, t("cloud:errors.addressMissing"))
      .max(200, t("cloud:errors.addressLong"))
      .transform(tidy)
      .superRefine((address, context) => {
        const message = addressProblem(address, options);
        if (message) context.addIssue({ code: "custom", message });
      }),
  });
