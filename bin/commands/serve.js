import { buildServer } from "../../server/app.js";
import { readSettings } from "../../server/settings.js";

export const serve = async () => {
  const settings = readSettings(process.env);
  const app = await buildServer(settings);
  try {
    const address = await app.listen({ host: settings.host, port: settings.port });
    console.log(`Lap Timer is serving ${address}`);
  } catch (error) {
    await app.close();
    throw error;
  }
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
};
