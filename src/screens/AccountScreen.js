import { useTranslation } from "react-i18next";
import { DeleteAccountRow, PasswordRow, ServerRow } from "../components/cloud/AccountRows.js";
import { SignInForm } from "../components/cloud/SignInForm.js";
import { Banner, Button, Screen } from "../components/common/index.js";
import { useAccountActions, useServerAddress, useSignedInUser } from "../hooks/cloud/useAccount.js";
import { showNotice } from "../services/noticeService.js";

export const AccountScreen = ({ navigation }) => {
  const { t } = useTranslation("cloud");
  const user = useSignedInUser();
  const { address } = useServerAddress();
  const { signOut } = useAccountActions();
  const announce = (key) => () => showNotice(t(key), "success");

  if (!user) {
    return (
      <Screen title={t("account.title")}>
        {address ? (
          <SignInForm onDone={() => navigation.isFocused() && navigation.goBack()} />
        ) : (
          <Banner message={t("server.needed")} />
        )}
        <ServerRow />
      </Screen>
    );
  }

  return (
    <Screen title={t("account.title")} subtitle={t("account.signedInAs", user)}>
      <PasswordRow onDone={announce("password.done")} />
      <ServerRow />
      <DeleteAccountRow onDone={announce("deleteAccount.done")} />
      <Button
        label={t("account.signOut")}
        icon="logout"
        variant="secondary"
        busy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </Screen>
  );
};
