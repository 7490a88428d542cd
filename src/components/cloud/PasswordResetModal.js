import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  forgotPasswordSchema,
  RESET_CODE_MINUTES,
  resetPasswordSchema,
} from "../../../core/api/accountRules.js";
import { usePasswordReset } from "../../hooks/cloud/usePasswordReset.js";
import { AppText, Banner, Button, SheetModal } from "../common/index.js";
import { ServerForm } from "./ServerForm.js";

export const PasswordResetModal = ({ onDone, onClose }) => {
  const { t } = useTranslation("account");
  const { askForCode, reset } = usePasswordReset();
  // Null until a code is to be entered. It has no handle if the code came some other way.
  const [asked, setAsked] = useState(null);
  const handle = {
    name: "handle",
    input: "handle",
    label: t("handleOrEmail"),
    initial: asked?.handle,
  };

  return (
    <SheetModal visible title={t("reset.title")} onClose={onClose}>
      {!asked && (
        <>
          <AppText tone="muted">{t("reset.why")}</AppText>
          <ServerForm
            fields={[handle]}
            schema={forgotPasswordSchema}
            send={askForCode}
            submitLabel={t("reset.send")}
            onDone={setAsked}
          />
          <Button variant="plain" label={t("reset.haveCode")} onPress={() => setAsked({})} />
        </>
      )}
      {asked && (
        <>
          {asked.handle && <Banner message={t("reset.sent", { minutes: RESET_CODE_MINUTES })} />}
          <ServerForm
            fields={[
              handle,
              {
                name: "code",
                input: "otherHandle",
                label: t("reset.code"),
                autoComplete: "one-time-code",
              },
              {
                name: "newPassword",
                input: "newPassword",
                label: t("cloud:password.new"),
                hint: t("cloud:password.why"),
              },
            ]}
            schema={resetPasswordSchema}
            send={reset}
            submitLabel={t("reset.submit")}
            onDone={onDone}
          />
          <Button variant="plain" label={t("reset.again")} onPress={() => setAsked(null)} />
        </>
      )}
    </SheetModal>
  );
};
