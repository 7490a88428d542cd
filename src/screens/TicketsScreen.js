import { useTranslation } from "react-i18next";
import { TransferList } from "../components/cloud/TransferList.js";
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
} from "../components/common/index.js";
import { TicketRow } from "../components/support/TicketRow.js";
import { useOpenTicketForm } from "../hooks/support/useTicketForms.js";
import { useHeldTicketCount, useTickets } from "../hooks/support/useTickets.js";

export const TicketsScreen = () => {
  const { t } = useTranslation("support");
  const query = useTickets();
  const heldCount = useHeldTicketCount();
  const openForm = useOpenTicketForm();
  const ask = () => openForm({ fresh: true });
  const empty = (
    <QueryView query={query}>
      {() => (
        <EmptyState icon="ticket" title={t("tickets.empty")} message={t("tickets.emptyAdvice")}>
          <Button label={t("help.ask")} onPress={ask} />
        </EmptyState>
      )}
    </QueryView>
  );
  return (
    <Screen
      title={t("tickets.title")}
      actions={<IconButton icon="plus" label={t("tickets.new")} onPress={ask} />}
      list={{
        data: query.data,
        renderItem: ({ item }) => <TicketRow ticket={item} />,
        ListEmptyComponent: empty,
      }}
    >
      {heldCount > 0 && <Banner tone="warning" message={t("tickets.held", { count: heldCount })} />}
      <TransferList matches={({ kind }) => kind === "ticket"} />
    </Screen>
  );
};
