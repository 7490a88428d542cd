import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "./Button.js";

export const BackButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="arrow-left" label={t("back")} onPress={() => navigation.goBack()} />;
};

/** The "?" that opens the help page of the screen it is on. */
export const HelpButton = (props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useRoute();
  return (
    <IconButton
      icon="help-circle-outline"
      label={t("help")}
      onPress={() => navigation.push("HelpPage", { pageId: name })}
      {...props}
    />
  );
};
