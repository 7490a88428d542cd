import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeField } from "../../../core/cockpit/fields.js";
import { NO_VALUE } from "../../../core/utils/format.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { Digits, fitDigits } from "./Digits.js";
import { LiveLabel } from "./LiveLabel.js";
import { LIVE_COLORS } from "./liveLook.js";

const Field = ({ name, index, width, largest }) => {
  const { t } = useTranslation("recording");
  const units = useUnits();
  const { shortLabel, unit, format } = useMemo(() => describeField(name, units), [name, units]);
  const [text, isStale, isRaised] = useLive(({ fields, concerns }) => [
    format(fields[index]?.value),
    Boolean(fields[index]?.isStale),
    concerns.some(({ channel }) => channel === name),
  ]);
  const quiet = text === NO_VALUE ? LIVE_COLORS.label : LIVE_COLORS.text;
  const warning = isStale ? LIVE_COLORS.warning : isRaised ? LIVE_COLORS.alarm : undefined;
  return (
    <View style={[styles.field, { width }]}>
      <Digits
        testID={`field-${name}`}
        text={isStale ? NO_VALUE : text}
        size={fitDigits(text.padStart(3, "0"), width, largest)}
        color={warning ?? quiet}
      />
      <LiveLabel color={warning} maxFontSizeMultiplier={1.1}>
        {`${shortLabel} ${isStale ? t("fields.stale") : unit}`.trim()}
      </LiveLabel>
    </View>
  );
};

/** The figures that the driver added, each `width` wide. A stale value is never left standing. */
export const ExtraFields = ({ session: { fields = [] }, isRow, ...size }) =>
  fields.length > 0 && (
    <View style={[styles.fields, isRow && styles.row]}>
      {fields.map((name, index) => (
        <Field key={name} name={name} index={index} {...size} />
      ))}
    </View>
  );

const styles = StyleSheet.create({
  fields: { justifyContent: "space-evenly" },
  row: { flexDirection: "row" },
  field: { alignItems: "center" },
});
