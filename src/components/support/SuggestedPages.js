import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useHelpSuggestions } from "../../hooks/support/useHelp.js";
import { Section } from "../common/index.js";
import { HelpPageRows } from "./HelpPageRows.js";

export const SuggestedPages = ({ control }) => {
  const { t } = useTranslation("support");
  const [subject, body] = useWatch({ control, name: ["subject", "body"] });
  const pages = useHelpSuggestions(subject, body);
  if (pages.length === 0) return null;
  return (
    <Section title={t("form.suggestions")}>
      <HelpPageRows pages={pages} />
    </Section>
  );
};
