import { resolve } from "node:path";
import { backUpServer } from "../../server/database/serverBackup.js";
import { readSettings } from "../../server/settings.js";

export const backup = async (folder) => {
  await backUpServer(readSettings(process.env), resolve(folder));
  console.log(`Backed up to ${folder}`);
};
