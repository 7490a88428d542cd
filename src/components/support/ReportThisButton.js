import { useTranslation } from "react-i18next";
import { useOpenTicketForm } from "../../hooks/support/useTicketForms.js";
import { Button } from "../common/index.js";

/** Opens a new ticket about an error. `context` is a line of text that starts its message. */
export const ReportThisButton = ({ topic, context, ...props }) => {
  const { t } = useTranslation("support");
  const openForm = useOpenTicketForm();
  return (
    <Button
      label={t("reportThis")}
      icon="message-alert-outline"
      variant="plain"
      onPress={() => openForm({ topic, context })}
      {...props}
    />
  );
};
