import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatLapTime, NO_VALUE } from "../../../core/utils/format.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { Digits, fitDigits } from "./Digits.js";
import { LiveLabel } from "./LiveLabel.js";
import { LIVE_COLORS } from "./liveLook.js";

const GAP = 18;
/** How far a figure's coloured ground reaches beyond it. */
const HALO = 6;

// `room` is the text that a figure keeps space for, so that nothing moves when it first appears.
const FIGURES = {
  predicted: {
    select: (live) => formatLapTime(live.predictedMs, live.decimals),
    room: "0:00.00",
    share: 1.35,
  },
  last: {
    select: (live) => formatLapTime(live.lastLapMs, live.lapDecimals),
    room: "0:00.00",
    share: 1,
  },
  best: {
    select: (live) => formatLapTime(live.bestLapMs, live.lapDecimals),
    room: "0:00.00",
    share: 1,
    color: LIVE_COLORS.best,
  },
  laps: { select: (live) => String(live.lapCount), room: "00", share: 0.38 },
};

const Figure = ({ name, width, largest }) => {
  const { t } = useTranslation("recording");
  const { select, room, color } = FIGURES[name];
  const text = useLive(select);
  const context = useLive((live) => live.context);
  const pace = useLive((live) => (name === "predicted" ? live.bestPace : null));
  const size = fitDigits(text.length > room.length ? text : room, width, largest);
  const ink = pace ? LIVE_COLORS.page : undefined;
  return (
    <View style={[styles.figure, { width: width + 2 * HALO }, pace && styles.bestPace]}>
      <Digits
        testID={name}
        text={text}
        size={size}
        color={ink ?? (text === NO_VALUE ? LIVE_COLORS.label : color)}
      />
      <LiveLabel color={ink}>
        {t(pace ? `live.bestPace.${pace}` : `live.figures.${name}`, { context })}
      </LiveLabel>
    </View>
  );
};

/** A row of the named figures, which share `width` between them. */
export const LapFigures = ({ names, width, largest }) => {
  const shares = names.reduce((sum, name) => sum + FIGURES[name].share, 0);
  const unit = (width - GAP * (names.length - 1)) / shares;
  return (
    <View style={styles.row}>
      {names.map((name) => (
        <Figure key={name} name={name} width={unit * FIGURES[name].share} largest={largest} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: GAP },
  figure: { alignItems: "center", marginHorizontal: -HALO, paddingVertical: 1, borderRadius: 12 },
  bestPace: { backgroundColor: LIVE_COLORS.best },
});
