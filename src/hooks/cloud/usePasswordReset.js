import { api } from "../../services/cloud/cloudService.js";
import { cloudSync } from "../../services/cloud/transferService.js";

export const usePasswordReset = () => ({
  askForCode: (body) => api.request("POST", "/auth/forgot", { body }).then(() => body),
  reset: cloudSync.resetPassword,
});
