import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Card, EmptyState } from "../common/index.js";
import { SignedOutBanner } from "./SignedOutBanner.js";

export const SignInPrompt = () => {
  const { t } = useTranslation("cloud");
  const navigation = useNavigation();
  return (
    <>
      <SignedOutBanner />
      <Card size="hero">
        <EmptyState icon="cloud-upload" title={t("pitch.title")} message={t("pitch.message")} />
        <Button label={t("pitch.action")} onPress={() => navigation.navigate("Account")} />
      </Card>
    </>
  );
};
