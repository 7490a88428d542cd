import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsPitTimed } from "../../hooks/endurance/useIsPitTimed.js";
import { useLive } from "../../hooks/recording/useLive.js";
import { PitTimer } from "../endurance/PitTimer.js";
import { DeltaReadout } from "./DeltaReadout.js";
import { LiveLabel } from "./LiveLabel.js";
import { LETTER_WIDTH, LIVE_COLORS } from "./liveLook.js";

const Headline = ({ name, color, width, height }) => {
  const { t } = useTranslation("recording");
  const title = t(`live.${name}.title`);
  const size = Math.min(height * 0.45, width / (LETTER_WIDTH * title.length));
  return (
    <>
      <LiveLabel role="alert" size={size} color={color} maxFontSizeMultiplier={1}>
        {title}
      </LiveLabel>
      <LiveLabel size={18} numberOfLines={2} style={styles.caption}>
        {t(`live.${name}.detail`)}
      </LiveLabel>
    </>
  );
};

const Content = ({ session, ...box }) => {
  const hasFix = useLive((live) => live.hasFix);
  const isSearching = useLive((live) => live.isSearching);
  if (useIsPitTimed(session)) return <PitTimer {...box} />;
  if (isSearching) return <Headline name="searching" color={LIVE_COLORS.label} {...box} />;
  if (!hasFix) return <Headline name="noGps" color={LIVE_COLORS.warning} {...box} />;
  if (session.logOnly) return <Headline name="logOnly" color={LIVE_COLORS.text} {...box} />;
  return <DeltaReadout {...box} />;
};

/** The middle of the Live timer, which takes all the room that is left. */
export const LiveCentre = ({ session }) => {
  const [box, setBox] = useState(null);
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
      {box && <Content session={session} width={box.width} height={box.height} />}
    </View>
  );
};

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  caption: { textAlign: "center" },
});
