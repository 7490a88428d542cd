import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeField } from "../../../core/cockpit/fields.js";
import { isEndurance } from "../../../core/model/session.js";
import { NO_VALUE } from "../../../core/utils/format.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { useIsPitTimed } from "../../hooks/endurance/useIsPitTimed.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { StintTile } from "../endurance/StintTile.js";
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

/** A third figure makes each of them this much smaller. */
const CROWDED_SHARE = 0.62;

/**
 * A race's stint clock, and the figures that the driver added. `width` and `largest` are for each of
 * two. A stale value is never left standing.
 */
export const ExtraFields = ({ session, isRow, width, largest, onAskDriver }) => {
  const { fields = [] } = session;
  const hasStint = isEndurance(session);
  const names = fields.filter((name) => !hasStint || name !== "stintMs");
  if (useIsPitTimed(session) || (!hasStint && names.length === 0)) return null;
  const share = hasStint && names.length > 1 ? CROWDED_SHARE : 1;
  const size = isRow ? { width: width * share, largest } : { width, largest: largest * share };
  return (
    <View style={[styles.fields, isRow && styles.row]}>
      {hasStint && (
        <StintTile {...size} isCompact={names.length > 0 && !isRow} onPress={onAskDriver} />
      )}
      {names.map((name) => (
        <Field key={name} name={name} index={fields.indexOf(name)} {...size} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { justifyContent: "space-evenly" },
  row: { flexDirection: "row", alignItems: "center" },
  field: { alignItems: "center" },
});
