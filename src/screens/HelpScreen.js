import { useState } from "react";
import { useTranslation } from "react-i18next";
import { HELP_GROUPS } from "../../core/help/index.js";
import {
  Button,
  EmptyState,
  Icon,
  ListRow,
  Screen,
  Section,
  TextField,
} from "../components/common/index.js";
import { HelpPageRows } from "../components/support/HelpPageRows.js";
import { SupportTiles } from "../components/support/SupportTiles.js";
import { useHelpSearch, useOnlineGuide } from "../hooks/support/useHelp.js";
import { useOpenTicketForm } from "../hooks/support/useTicketForms.js";

export const HelpScreen = () => {
  const { t } = useTranslation("support");
  const [query, setQuery] = useState("");
  const matches = useHelpSearch(query);
  const openForm = useOpenTicketForm();
  const openGuide = useOnlineGuide();

  return (
    <Screen title={t("help.title")}>
      <TextField
        hideLabel
        label={t("help.search")}
        placeholder={t("help.search")}
        inputMode="search"
        value={query}
        onChangeText={setQuery}
      />
      {matches && <HelpPageRows pages={matches} />}
      {matches?.length === 0 && (
        <EmptyState icon="magnify" title={t("help.noMatch")} message={t("help.noMatchAdvice")}>
          <Button label={t("help.ask")} onPress={() => openForm()} />
        </EmptyState>
      )}
      {!matches && (
        <>
          <SupportTiles />
          {openGuide && (
            <ListRow
              role="link"
              icon="book-open-variant"
              tone="warning"
              title={t("help.guide")}
              subtitle={t("help.guideDetail")}
              right={<Icon name="open-in-new" tone="neutral" />}
              onPress={openGuide}
            />
          )}
          {HELP_GROUPS.map(({ title, pages }) => (
            <Section key={title} title={title}>
              <HelpPageRows pages={pages} />
            </Section>
          ))}
        </>
      )}
    </Screen>
  );
};
