// What one account has asked of this phone: `{isOn, withVideo, wasErased, restore}`. While a
// restore is under way, `restore` is `{withVideo, count, bytes}`, its size at the start.
import { sql } from "kysely";
import { ownerKey } from "../owners.js";

export const ERASED = { isOn: false, restore: null, wasErased: true };

export const readPlan = async (db, owner) => {
  const row = await db
    .selectFrom("backupPlans")
    .select("plan")
    .where("owner", "=", ownerKey(owner))
    .executeTakeFirst();
  return JSON.parse(row?.plan ?? "{}");
};

export const changePlan = (db, owner, changes) =>
  db
    .insertInto("backupPlans")
    .values({ owner: ownerKey(owner), plan: JSON.stringify(changes) })
    .onConflict((conflict) => conflict.doUpdateSet({ plan: sql`json_patch(plan, excluded.plan)` }))
    .execute();
