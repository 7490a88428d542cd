import { useTranslation } from "react-i18next";
import { useConflictChoice } from "../../hooks/cloud/useBackup.js";
import { Banner, Button } from "../common/index.js";
import { itemLabel } from "./itemLabel.js";

const NAMES_SHOWN = 4;

const partName = (t, name) => {
  const [, lap] = name.match(/^laps\/(.+)/) ?? [];
  const field = name.split("/").at(-1);
  return lap ? t("conflict.lap", { lap }) : t([`conflict.parts.${field}`, "conflict.parts.other"]);
};

/** Asks whose change stands, where two phones have changed the same thing. */
export const ConflictChoice = ({ item }) => {
  const { t } = useTranslation("cloud");
  const choice = useConflictChoice(item);
  const names = [...new Set(item.clash.names.map((name) => partName(t, name)))];
  const what = names.slice(0, NAMES_SHOWN).join(", ") + (names.length > NAMES_SHOWN ? "…" : "");
  return (
    <Banner tone="warning" title={itemLabel(t, item)} message={t("conflict.why", { what })}>
      {["mine", "theirs"].map((side) => (
        <Button
          key={side}
          label={t(`conflict.${side}`)}
          disabled={choice.isPending}
          onPress={() => choice.mutate(side)}
        />
      ))}
    </Banner>
  );
};
