import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TIMED_RULES } from "../../../core/cockpit/raceRules.js";
import { ListRow, Section } from "../common/index.js";
import { LineupModal } from "./LineupModal.js";
import { RaceRulesModal } from "./RaceRulesModal.js";

/** Session setup's drivers, and a race's rules for stints and stops. */
export const RaceOptions = ({ value: race, onChange }) => {
  const { t } = useTranslation("endurance");
  const [open, setOpen] = useState(null);
  if (!race) return null;
  const rules = Object.keys(TIMED_RULES)
    .filter((name) => race[name])
    .map((name) => t(`rules.${name}.summary`, { amount: race[name] / TIMED_RULES[name].unitMs }));
  const sheet = {
    race,
    onChange: (changes) => onChange({ ...race, ...changes }),
    onClose: () => setOpen(null),
  };
  return (
    <Section title={t("title")}>
      <ListRow
        icon="racing-helmet"
        title={t("drivers.title")}
        subtitle={race.drivers.join(", ") || t("drivers.onlyMe")}
        onPress={() => setOpen("drivers")}
      />
      <ListRow
        icon="timer-sand"
        title={t("rules.title")}
        subtitle={rules.join(" · ") || t("rules.none")}
        onPress={() => setOpen("rules")}
      />
      {open === "drivers" && <LineupModal {...sheet} />}
      {open === "rules" && <RaceRulesModal {...sheet} />}
    </Section>
  );
};
