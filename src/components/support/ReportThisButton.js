import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../common/index.js";

/** Opens a new ticket about an error. `context` is a line of text that starts its message. */
export const ReportThisButton = ({ topic, context, ...props }) => {
  const { t } = useTranslation("support");
  const navigation = useNavigation();
  return (
    <Button
      label={t("reportThis")}
      icon="message-alert-outline"
      variant="plain"
      onPress={() => navigation.navigate("TicketForm", { topic, context })}
      {...props}
    />
  );
};
