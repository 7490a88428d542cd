import { useTranslation } from "react-i18next";
import { describeField, fieldsToOffer } from "../../../core/cockpit/fields.js";
import { MAX_EXTRA_FIELDS } from "../../../core/model/session.js";
import { useRecentChannels } from "../../hooks/recording/useCockpitData.js";
import { OptionRow } from "../common/index.js";
import { SheetRow } from "./SheetRow.js";

const labelOf = (name) => describeField(name).label;

/** A third choice takes the place of the oldest. */
const toggled = (names, name) =>
  names.includes(name)
    ? names.filter((other) => other !== name)
    : [...names, name].slice(-MAX_EXTRA_FIELDS);

const FieldRows = ({ value, onChange }) =>
  fieldsToOffer(useRecentChannels(), value).map((name) => (
    <OptionRow
      key={name}
      role="checkbox"
      title={labelOf(name)}
      selected={value.includes(name)}
      onPress={() => onChange(toggled(value, name))}
    />
  ));

export const FieldsOption = (choice) => {
  const { t } = useTranslation("recording");
  return (
    <SheetRow
      icon="gauge"
      title={t("fields.title")}
      subtitle={choice.value.map(labelOf).join(", ") || t("fields.none")}
      about={t("fields.about")}
    >
      <FieldRows {...choice} />
    </SheetRow>
  );
};
