import { useMutation } from "@tanstack/react-query";
import { useObserved } from "../../contexts/useObserved.js";
import { useSetting } from "../../contexts/useSetting.js";
import { account, addressOptions, serverUrl } from "../../services/cloud/cloudService.js";
import { serverAddressSchema } from "../../services/cloud/serverAddress.js";
import { cloudSync } from "../../services/cloud/transferService.js";

const addressSchema = serverAddressSchema(addressOptions);

/** `{id, handle}`, or null when signed out. */
export const useSignedInUser = () => useObserved(account)?.user ?? null;

/** The handle of an account that the server has signed out, or null. */
export const useEndedSignIn = () => useObserved(account.endedFor);

export const useServerAddress = () => ({
  address: useSetting(serverUrl)[0],
  schema: addressSchema,
  change: ({ address }) => cloudSync.changeServer(address),
});

export const useAccountActions = () => ({
  signIn: cloudSync.signIn,
  signUp: cloudSync.signUp,
  changePassword: cloudSync.changePassword,
  deleteAccount: cloudSync.deleteAccount,
  signOut: useMutation({ mutationFn: cloudSync.signOut }),
});
