import { StyleSheet, Switch, View } from "react-native";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "./AppText.js";
import { Card } from "./Card.js";
import { Icon, IconSquare } from "./Icon.js";

/** A row card. `left` replaces the icon; `right` replaces the chevron of a row that opens. */
export const ListRow = ({
  icon,
  tone,
  left,
  title,
  subtitle,
  right,
  children,
  style,
  ...props
}) => (
  <Card size="row" style={[styles.row, style]} {...props}>
    {left ?? (icon && <IconSquare name={icon} tone={tone} />)}
    <View style={styles.texts}>
      <AppText variant="strong">{title}</AppText>
      {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      {children}
    </View>
    {right ? <View>{right}</View> : null}
    {!right && props.onPress ? <Icon name="chevron-right" tone="neutral" /> : null}
  </Card>
);

/** The whole row is the switch, since the control alone is too small for a gloved thumb. */
export const SwitchRow = ({ value, onChange, ...props }) => {
  const { tones, onButton } = usePalette();
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View inert aria-hidden style={styles.inert}>
          <Switch
            value={value}
            trackColor={{ false: tones.neutral.fill, true: tones.success.fill }}
            thumbColor={onButton}
            activeThumbColor={onButton}
          />
        </View>
      }
      {...props}
    />
  );
};

const MARKS = {
  radio: ["radiobox-blank", "radiobox-marked"],
  checkbox: ["checkbox-blank-outline", "checkbox-marked"],
};

/** One entry of a list to pick from. `role` is "radio" or "checkbox". */
export const OptionRow = ({ selected, role = "radio", ...props }) => (
  <ListRow
    role={role}
    aria-checked={selected}
    right={<Icon name={MARKS[role][selected ? 1 : 0]} tone={selected ? "info" : "neutral"} />}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  inert: { pointerEvents: "none" },
});
