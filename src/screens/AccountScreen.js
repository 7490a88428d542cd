import { useTranslation } from "react-i18next";
import { DeleteAccountRow, PasswordRow, ServerRow } from "../components/cloud/AccountRows.js";
import { SignedOutBanner } from "../components/cloud/SignedOutBanner.js";
import { SignInForm } from "../components/cloud/SignInForm.js";
import { Banner, Button, Screen } from "../components/common/index.js";
import { useAccountActions, useServerAddress, useSignedInUser } from "../hooks/cloud/useAccount.js";
import { useTransferIds } from "../hooks/cloud/useTransfers.js";
import { showNotice } from "../services/noticeService.js";

export const AccountScreen = ({ navigation }) => {
  const { t } = useTranslation("cloud");
  const user = useSignedInUser();
  const { address } = useServerAddress();
  const { signOut } = useAccountActions();
  const waitingCount = useTransferIds(({ owner }) => owner.userId !== null).length;
  const announce = (key) => () => showNotice(t(key), "success");

  if (!user) {
    return (
      <Screen title={t("account.title")}>
        <SignedOutBanner />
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
      {waitingCount > 0 && <Banner message={t("account.waiting", { count: waitingCount })} />}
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
