import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TOUCH_SIZE } from "../../constants/theme.js";
import { ScreenBoundary } from "../shell/ScreenBoundary.js";
import { SessionCamera } from "../video/SessionCamera.js";
import { DeltaBar } from "./DeltaBar.js";
import { GpsMark } from "./GpsMark.js";
import { HoldToStopButton } from "./HoldToStopButton.js";
import { LapFigures } from "./LapFigures.js";
import { LiveCentre } from "./LiveCentre.js";
import { HEADER_HEIGHT, LIVE_COLORS } from "./liveLook.js";
import { LiveStatusLine } from "./LiveStatusLine.js";
import { SplitFlash } from "./SplitFlash.js";

const MARGIN = 10;
const GAP = 10;

const Band = ({ session, style, lines }) => (
  <View style={[styles.band, style]}>
    <LiveStatusLine session={session} lines={lines} />
    {!session.logOnly && <DeltaBar />}
    <SplitFlash />
  </View>
);

const Sideways = ({ session, width, height, controls, onStop }) => (
  <>
    <View style={styles.row}>
      <GpsMark />
      <Band session={session} style={styles.fill} lines={1} />
      <HoldToStopButton onStop={onStop} />
    </View>
    <LiveCentre logOnly={session.logOnly} />
    <View style={[styles.row, styles.foot]}>
      <LapFigures
        names={session.logOnly ? ["laps"] : ["predicted", "last", "best", "laps"]}
        width={width - TOUCH_SIZE - GAP}
        largest={height * 0.16}
      />
      <View>{controls}</View>
    </View>
  </>
);

const Upright = ({ session, width, height, controls, onStop }) => (
  <View style={styles.column}>
    <View style={styles.row}>
      <GpsMark />
      <View style={[styles.row, styles.fill, styles.centred]}>{controls}</View>
      <HoldToStopButton onStop={onStop} />
    </View>
    <Band session={session} lines={3} />
    <LiveCentre logOnly={session.logOnly} />
    {(session.logOnly ? [["laps"]] : [["predicted"], ["last", "best"], ["laps"]]).map(
      (names, row) => (
        <LapFigures
          key={names[0]}
          names={names}
          width={width}
          largest={height * (row ? 0.055 : 0.1)}
        />
      ),
    )}
  </View>
);

/** The Live timer's layout. It never draws again by itself: each part follows its own figure. */
export const LiveDashboard = (props) => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const side = Math.max(insets.left, insets.right, MARGIN);
  const Layout = width > height ? Sideways : Upright;
  const padding = {
    paddingHorizontal: side,
    paddingTop: Math.max(insets.top, MARGIN),
    paddingBottom: Math.max(insets.bottom, MARGIN),
  };
  const cameraPlace =
    width > height
      ? { top: padding.paddingTop + HEADER_HEIGHT }
      : { bottom: padding.paddingBottom };
  return (
    <View style={[styles.page, padding]}>
      <ScreenBoundary wayOut={<HoldToStopButton onStop={props.onStop} />}>
        <Layout {...props} width={width - 2 * side} height={height} />
      </ScreenBoundary>
      {/* Outside both layouts, so that turning the phone does not cut the film. */}
      <View style={[styles.camera, { left: side }, cameraPlace]}>
        <SessionCamera />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden", backgroundColor: LIVE_COLORS.page },
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  foot: { alignItems: "flex-end" },
  column: { flex: 1, gap: 16, paddingBottom: 12 },
  fill: { flex: 1 },
  camera: { position: "absolute" },
  centred: { justifyContent: "center" },
  band: { minHeight: HEADER_HEIGHT, justifyContent: "center", gap: 4 },
});
