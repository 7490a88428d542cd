import { resolve } from "node:path";
import { restoreServer } from "../../server/database/serverBackup.js";
import { readSettings } from "../../server/settings.js";

export const restore = async (folder) => {
  const aside = await restoreServer(readSettings(process.env), resolve(folder));
  console.log(`Restored from ${folder}`);
  if (aside) console.log(`What was there is now in ${aside}. Delete it once all is well.`);
};
