import { t } from "../../../core/text/i18n.js";
import { createObservable } from "../../utils/observable.js";
import { ApiError } from "./apiError.js";

const KEY = "account";

/** `get()` is `{token, user: {id, handle}}` or null. A token is only used with its own server. */
export const createAccountStore = ({ secretStore, serverUrl }) => {
  const { get, set, subscribe } = createObservable(null);

  const forget = async () => {
    set(null);
    await secretStore.remove(KEY);
  };

  return {
    get,
    subscribe,
    forget,
    required: () => {
      if (get()) return get();
      throw new ApiError("signed_out", t("cloud:errors.signedOut"));
    },
    load: async () => {
      const saved = JSON.parse(await secretStore.read(KEY));
      if (saved?.server === serverUrl.get()) set(saved);
    },
    keep: async ({ token, user }) => {
      const saved = { token, user, server: serverUrl.get() };
      await secretStore.write(KEY, JSON.stringify(saved));
      set(saved);
    },
    /** A late refusal of an old token must not end a newer sign-in. */
    forgetToken: async (token) => {
      if (get()?.token === token) await forget();
    },
  };
};
