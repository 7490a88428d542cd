import { useState } from "react";
import { useTranslation } from "react-i18next";
import { signInSchema, signUpSchema } from "../../../core/api/accountRules.js";
import { useAccountActions } from "../../hooks/cloud/useAccount.js";
import { Button, ChoiceRow } from "../common/index.js";
import { PasswordResetModal } from "./PasswordResetModal.js";
import { ServerForm } from "./ServerForm.js";

export const SignInForm = ({ onDone }) => {
  const { t } = useTranslation("cloud");
  const { signIn, signUp } = useAccountActions();
  const [isNew, setNew] = useState(false);
  const [isResetting, setResetting] = useState(false);
  const hint = (key) => (isNew ? t(key) : undefined);

  const fields = [
    {
      name: "handle",
      input: "handle",
      label: t(isNew ? "account.handle" : "account:handleOrEmail"),
      hint: hint("account.handleHint"),
    },
    isNew && { name: "email", input: "email", label: t("account.email") },
    {
      name: "password",
      input: isNew ? "newPassword" : "password",
      label: t("account.password"),
      hint: hint("account.passwordHint"),
    },
  ];

  return (
    <>
      <ChoiceRow
        options={[
          { value: false, label: t("account.existing") },
          { value: true, label: t("account.new") },
        ]}
        value={isNew}
        onChange={setNew}
      />
      <ServerForm
        fields={fields.filter(Boolean)}
        schema={isNew ? signUpSchema : signInSchema}
        send={isNew ? signUp : signIn}
        submitLabel={t(isNew ? "account.signUp" : "account.signIn")}
        onDone={onDone}
      />
      {!isNew && (
        <Button
          variant="plain"
          label={t("account:reset.open")}
          onPress={() => setResetting(true)}
        />
      )}
      {isResetting && <PasswordResetModal onDone={onDone} onClose={() => setResetting(false)} />}
    </>
  );
};
