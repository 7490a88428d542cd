import { useTranslation } from "react-i18next";
import { useDataPolicy, useNetwork } from "../../hooks/cloud/useDataUse.js";
import { ChoiceRow } from "../common/index.js";

/** Lets the driver say whether the present network charges for data. */
export const NetworkQuestion = () => {
  const { t } = useTranslation("cloud");
  const { id, name, cost } = useNetwork();
  const { markNetwork } = useDataPolicy();
  if (!id) return null;
  return (
    <ChoiceRow
      label={t("network.question", { name: name ?? t("network.thisOne") })}
      options={["metered", "unmetered"].map((value) => ({ value, label: t(`network.${value}`) }))}
      value={cost}
      onChange={(answer) => markNetwork(id, answer)}
    />
  );
};
