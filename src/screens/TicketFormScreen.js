import { useTranslation } from "react-i18next";
import { QueryView, Screen } from "../components/common/index.js";
import { TicketEditor } from "../components/support/TicketEditor.js";
import { useOpenedDraft } from "../hooks/support/useTicketForms.js";

export const TicketFormScreen = ({ route }) => {
  const { t } = useTranslation("support");
  const query = useOpenedDraft(route.params);
  if (query.data) return <TicketEditor key={query.data.id} draft={query.data} />;
  return (
    <Screen title={t("form.title")}>
      <QueryView query={query} />
    </Screen>
  );
};
