import { t } from "../../../core/text/i18n.js";
import { changePlan, ERASED } from "./backup/plans.js";
import { isSameOwner, ownerKey } from "./owners.js";
import { sendRemoval } from "./transfers/removal.js";

/** What a driver does to their account and all its data, with the phone kept in step. */
export const createCloudActions = ({
  db,
  api,
  account,
  serverUrl,
  transfers,
  index,
  showStates,
}) => {
  const erasers = [];

  const enter = (path) => async (body) => {
    const { token, user } = await api.request("POST", path, { body });
    // The full account has the address that a ticket is answered at, which is wanted offline too.
    const headers = { authorization: `Bearer ${token}` };
    await account.keep({
      token,
      user: await api.request("GET", "/me", { headers }).catch(() => user),
    });
  };

  const signIn = enter("/auth/signin");

  // A try whose reply was lost has used up the code, and has set the password.
  const resetPassword = async (body) => {
    const refusal = await api.request("POST", "/auth/reset", { body }).catch((error) => error);
    if (refusal && refusal.code !== "wrong_code") throw refusal;
    await signIn({ handle: body.handle, password: body.newPassword }).catch((error) => {
      throw refusal ?? error;
    });
  };

  const signOut = async () => {
    try {
      await api.request("POST", "/auth/signout", { approved: true, timeoutMs: 5000 });
    } catch {
      // Out of reach, the token still leaves the phone, and nothing else holds it.
    }
    await account.forget();
  };

  const afterErasure = async ({ owner, deletingAccount }, isConcerned) => {
    const isEnded = (job) => isSameOwner(job.owner, owner) && isConcerned(job);
    await transfers.cancelWhere(isEnded, { isBeingDeleted: true });
    for (const erase of erasers) await erase({ owner, deletingAccount });
  };

  // Until the server has done it, earlier transfers only wait, and go on if it is called off.
  transfers.define("erasure", {
    kind: "api",
    run: async (erasure, tools) => {
      const { owner, askedAt } = erasure;
      await sendRemoval(erasure, tools);
      await changePlan(db, owner, ERASED);
      const isEarlier = (job) => job.isAutomatic || !(job.askedAt >= askedAt);
      const isConcerned = (job) => job.direction !== "remove" && isEarlier(job);
      await afterErasure({ owner, deletingAccount: false }, isConcerned);
      await index.check(owner, tools.call);
    },
    onState: () => showStates(),
    onEnd: () => showStates(),
  });

  const forgetOwner = (owner) =>
    db.transaction().execute(async (trx) => {
      const isTheirs = (eb) => eb("owner", "=", ownerKey(owner));
      const teamLogs = trx.selectFrom("teamLogs").select("sessionId").where(isTheirs);
      await trx.deleteFrom("sessions").where("id", "in", teamLogs).execute();
      await trx.deleteFrom("cloudItems").where(isTheirs).execute();
      await trx.deleteFrom("backupPlans").where(isTheirs).execute();
    });

  return {
    signUp: enter("/auth/signup"),
    signIn,
    resetPassword,
    signOut,
    changePassword: (body) => api.request("PUT", "/me/password", { body }),

    changeServer: async (address) => {
      if (address === serverUrl.get()) return;
      if (account.get()) await signOut();
      await serverUrl.set(address);
    },

    /** `erase({owner, deletingAccount})` is awaited once the server has deleted an account's data. */
    onErased: (erase) => void erasers.push(erase),

    /** Resolves to the id of its job in the queue. */
    deleteCloudData: () =>
      transfers.addRemoval({
        type: "erasure",
        path: "/me/data",
        holdsAll: true,
        title: t("cloud:erase.all"),
      }),

    deleteAccount: async (body) => {
      const { owner } = account.required();
      await api.request("DELETE", "/me", { body });
      await account.forget();
      await afterErasure({ owner, deletingAccount: true }, () => true);
      await forgetOwner(owner);
    },
  };
};
