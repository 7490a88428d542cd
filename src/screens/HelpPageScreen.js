import { useTranslation } from "react-i18next";
import { findHelpPage, topicOfPage } from "../../core/help/index.js";
import { Button, Screen, Section } from "../components/common/index.js";
import { HelpPageRows } from "../components/support/HelpPageRows.js";
import { HelpSection } from "../components/support/HelpSection.js";
import { useOpenTicketForm } from "../hooks/support/useTicketForms.js";

export const HelpPageScreen = ({ navigation, route }) => {
  const { t } = useTranslation("support");
  const openForm = useOpenTicketForm();
  const page = findHelpPage(route.params?.pageId ?? route.name) ?? findHelpPage(route.name);
  return (
    <Screen title={page.title} subtitle={page.summary}>
      {page.sections.map((section) => (
        <HelpSection key={section.heading} {...section} />
      ))}
      <Section title={t("help.seeAlso")}>
        <HelpPageRows pages={page.related.map(findHelpPage)} />
      </Section>
      <Section title={t("help.stillStuck")}>
        <Button
          label={t("help.ask")}
          icon="message-text"
          variant="secondary"
          onPress={() => openForm({ topic: topicOfPage(page) })}
        />
        <Button
          label={t("help.allPages")}
          variant="plain"
          onPress={() => navigation.push("Help")}
        />
      </Section>
    </Screen>
  );
};
