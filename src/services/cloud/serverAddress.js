import { z } from "zod";

const ADDRESS = /^(https?):\/\/(\[[0-9a-f:]+\]|[a-z0-9.-]+)(:\d{1,5})?(\/[\w./~-]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/** Why the app will not talk to `address`, or null. */
export const addressProblem = (address, { allowPlainHttp }) => {
  if (!address) return "No server is set. Enter its address under Cloud, Account.";
  const [, scheme, host] = address.match(ADDRESS) ?? [];
  if (!scheme) return "Enter an address such as https://laps.example.com.";
  if (scheme.toLowerCase() === "https" || allowPlainHttp || LOOPBACK.test(host)) return null;
  return "Plain http would show your password to the network. Use an https address.";
};

const tidy = (typed) => (typed.includes("://") ? typed : `https://${typed}`).replace(/\/+$/, "");

export const serverAddressSchema = (options) =>
  z.object({
    address: z
      .string()
      .trim()
      .min(1, "Enter the server's address.")
      .max(200, "Use at most 200 characters.")
      .transform(tidy)
      .superRefine((address, context) => {
        const message = addressProblem(address, options);
        if (message) context.addIssue({ code: "custom", message });
      }),
  });
