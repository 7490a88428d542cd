import { z } from "zod";

export const setupSchema = z.object({
  vehicleName: z.string().trim().max(60, { error: "recording:setup.vehicleTooLong" }),
  deviceIds: z.array(z.string()),
  voice: z.boolean(),
  splitMode: z.enum(["corner", "total"]),
  reference: z.enum(["sessionBest", "allTimeBest", "lap"]),
  logOnly: z.boolean(),
  camera: z.string(),
  liveStream: z.boolean(),
});

export const wantsPhoneCamera = (session) => ["back", "front"].includes(session?.options?.camera);
