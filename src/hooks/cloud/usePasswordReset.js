import { api } from "../../services/cloud/cloudService.js";
import { useAccountActions } from "./useAccount.js";

export const usePasswordReset = () => {
  const { signIn } = useAccountActions();
  return {
    askForCode: (body) => api.request("POST", "/auth/forgot", { body }).then(() => body),
    reset: async (body) => {
      await api.request("POST", "/auth/reset", { body });
      await signIn({ handle: body.handle, password: body.newPassword });
    },
  };
};
