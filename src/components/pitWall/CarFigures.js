import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeField, formatReading } from "../../../core/cockpit/fields.js";
import {
  formatClock,
  formatDelta,
  formatLapTime,
  formatSpeed,
  NO_VALUE,
} from "../../../core/utils/format.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { AppText } from "../common/index.js";

const SIGN_TONES = { "−": "success", "+": "danger" };

const Figure = ({ label, value, variant = "figure", tone, testID }) => (
  <View style={variant !== "hero" && styles.figure}>
    <AppText variant="caption">{label}</AppText>
    <AppText variant={variant} tone={tone} testID={testID}>
      {value}
    </AppText>
  </View>
);

export const CarFigures = ({ car }) => {
  const { t } = useTranslation("streaming");
  const units = useUnits();
  const named = (name) => ({ label: t(`wall.figures.${name}`), testID: `crew-${name}` });
  const delta = formatDelta(car.deltaMs);
  const fleetingTone = car.standing === "live" ? undefined : "muted";
  const lastLap = car.laps.at(-1);
  return (
    <>
      <Figure {...named("delta")} variant="hero" tone={SIGN_TONES[delta[0]]} value={delta} />
      <View style={styles.grid}>
        <Figure {...named("predicted")} value={formatLapTime(car.predictedMs, 2)} />
        <Figure {...named("speed")} value={formatSpeed(car.speedKph, units)} />
        <Figure
          {...named("last")}
          tone={lastLap?.valid === false ? "muted" : undefined}
          value={formatLapTime(lastLap?.timeMs, 2)}
        />
        <Figure {...named("best")} value={formatLapTime(car.bestLap?.timeMs, 2)} />
        <Figure {...named("stint")} tone={fleetingTone} value={formatClock(car.stintMs)} />
        <Figure
          {...named(car.inPit || car.pitMs === null ? "pit" : "lastPit")}
          tone={fleetingTone}
          value={formatClock(car.pitMs)}
        />
        {car.readings.map(({ channel, value, isRaised }) => (
          <Figure
            key={channel}
            label={describeField(channel).label}
            tone={isRaised ? "danger" : fleetingTone}
            value={value === null ? NO_VALUE : formatReading(channel, value)}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 10 },
  figure: { minWidth: "50%", maxWidth: "100%", paddingRight: 8 },
});
