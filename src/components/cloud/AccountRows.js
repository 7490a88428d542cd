import { useTranslation } from "react-i18next";
import { changePasswordSchema, deleteAccountSchema } from "../../../core/api/accountRules.js";
import { useAccountActions, useServerAddress } from "../../hooks/cloud/useAccount.js";
import { useCloudDataDeletion } from "../../hooks/cloud/useCloudData.js";
import { Confirmed, ListRow } from "../common/index.js";
import { FormRow } from "./FormRow.js";

export const ServerRow = () => {
  const { t } = useTranslation("cloud");
  const { address, schema, change } = useServerAddress();
  return (
    <FormRow
      icon="server"
      title={t("server.title")}
      subtitle={address || t("server.none")}
      message={t("server.why")}
      fields={[{ name: "address", input: "url", label: t("server.address"), initial: address }]}
      schema={schema}
      send={change}
      submitLabel={t("common:save")}
    />
  );
};

export const PasswordRow = ({ onDone }) => {
  const { t } = useTranslation("cloud");
  return (
    <FormRow
      icon="key"
      title={t("password.title")}
      message={t("password.why")}
      fields={[
        { name: "password", input: "password", label: t("password.current") },
        {
          name: "newPassword",
          input: "newPassword",
          label: t("password.new"),
          hint: t("account.passwordHint"),
        },
      ]}
      schema={changePasswordSchema}
      send={useAccountActions().changePassword}
      submitLabel={t("common:save")}
      onDone={onDone}
    />
  );
};

export const DeleteCloudDataRow = () => {
  const { t } = useTranslation("cloud");
  return (
    <Confirmed
      mutation={useCloudDataDeletion()}
      title={t("erase.question")}
      message={t("erase.why")}
      confirmLabel={t("common:delete")}
    >
      {(ask) => (
        <ListRow icon="cloud-remove" tone="danger" title={t("erase.title")} onPress={ask} />
      )}
    </Confirmed>
  );
};

export const DeleteAccountRow = ({ onDone }) => {
  const { t } = useTranslation("cloud");
  return (
    <FormRow
      destructive
      icon="account-remove"
      title={t("deleteAccount.title")}
      message={t("deleteAccount.why")}
      fields={[{ name: "password", input: "password", label: t("account.password") }]}
      schema={deleteAccountSchema}
      send={useAccountActions().deleteAccount}
      submitLabel={t("deleteAccount.confirm")}
      onDone={onDone}
    />
  );
};
