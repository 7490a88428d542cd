import { RESET_CODE_MINUTES } from "../../core/api/accountRules.js";
import { findUsersByName } from "../../server/accounts/queries.js";
import { issueResetCode } from "../../server/accounts/resetCodes.js";
import { openDatabase } from "../../server/database/openDatabase.js";
import { readSettings } from "../../server/settings.js";

export const resetPassword = async (name) => {
  const db = await openDatabase(readSettings(process.env));
  try {
    const users = await findUsersByName(db, name);
    if (users.length === 0) throw new Error(`No account has the handle or email address ${name}`);
    for (const { id, handle, email } of users) {
      console.log(`${handle} <${email}>: ${await issueResetCode(db, id)}`);
    }
    console.log(`A code works once, for ${RESET_CODE_MINUTES} minutes, under "Forgot password?".`);
  } finally {
    await db.destroy();
  }
};
