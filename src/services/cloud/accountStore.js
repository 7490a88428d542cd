import { createObservable } from "../../utils/observable.js";
import { signedOutError } from "./apiError.js";

const KEY = "account";

/** `get()` is `{token, user: {id, handle}}` or null. A token is only used with its own server. */
export const createAccountStore = ({ secretStore, serverUrl }) => {
  const { get, set, subscribe } = createObservable(null);
  const endedFor = createObservable(null);
  const owner = () => get() && { server: get().server, userId: get().user.id };

  return {
    get,
    subscribe,
    owner,
    /** The handle of an account that the server has signed out, until someone signs in. */
    endedFor,
    required: () => {
      if (get()) return { ...get(), owner: owner() };
      throw signedOutError();
    },
    load: async () => {
      const saved = JSON.parse(await secretStore.read(KEY));
      if (saved?.server === serverUrl.get()) set(saved);
      if (saved?.endedFor) endedFor.set(saved.endedFor);
    },
    keep: async ({ token, user }) => {
      const saved = { token, user, server: serverUrl.get() };
      await secretStore.write(KEY, JSON.stringify(saved));
      endedFor.set(null);
      set(saved);
    },
    forget: async () => {
      endedFor.set(null);
      set(null);
      await secretStore.remove(KEY);
    },
    /** A late refusal of an old token must not end a newer sign-in. */
    forgetToken: async (token) => {
      if (get()?.token !== token) return;
      const { handle } = get().user;
      set(null);
      endedFor.set(handle);
      await secretStore.write(KEY, JSON.stringify({ endedFor: handle }));
    },
  };
};
