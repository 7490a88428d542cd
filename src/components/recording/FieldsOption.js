import { useTranslation } from "react-i18next";
import { describeField, fieldsToOffer } from "../../../core/cockpit/fields.js";
import { MAX_EXTRA_FIELDS } from "../../../core/model/session.js";
import { useRecentChannels } from "../../hooks/recording/useCockpitData.js";
import { OptionRow } from "../common/index.js";
import { SheetRow } from "./SheetRow.js";

const labelOf = (name) => describeField(name).label;

/** One choice too many takes the place of the oldest. */
const toggled = (names, name, most) =>
  names.includes(name) ? names.filter((other) => other !== name) : [...names, name].slice(-most);

const FieldRows = ({ value, onChange, most = MAX_EXTRA_FIELDS, leftOut = [] }) =>
  fieldsToOffer(useRecentChannels(), value)
    .filter((name) => !leftOut.includes(name))
    .map((name) => (
      <OptionRow
        key={name}
        role="checkbox"
        title={labelOf(name)}
        selected={value.includes(name)}
        onPress={() => onChange(toggled(value, name, most))}
      />
    ));

export const FieldsOption = ({ title, about, ...choice }) => {
  const { t } = useTranslation("recording");
  return (
    <SheetRow
      icon="gauge"
      title={title ?? t("fields.title")}
      subtitle={choice.value.map(labelOf).join(", ") || t("fields.none")}
      about={about ?? t("fields.about")}
    >
      <FieldRows {...choice} />
    </SheetRow>
  );
};
