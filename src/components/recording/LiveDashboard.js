import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_DRIVERS } from "../../../core/model/lineup.js";
import { isEndurance } from "../../../core/model/session.js";
import { TOUCH_SIZE } from "../../constants/theme.js";
import { useDriverChoice } from "../../hooks/endurance/useDriverChoice.js";
import { DriverButtons, DriverQuestion } from "../endurance/DriverButtons.js";
import { ScreenBoundary } from "../shell/ScreenBoundary.js";
import { CrewMessagePanel } from "../streaming/CrewMessagePanel.js";
import { SessionCamera } from "../video/SessionCamera.js";
import { AlarmPanel } from "./AlarmPanel.js";
import { DeltaBar } from "./DeltaBar.js";
import { ExtraFields } from "./ExtraFields.js";
import { HoldToStopButton } from "./HoldToStopButton.js";
import { LapFigures } from "./LapFigures.js";
import { LiveCentre } from "./LiveCentre.js";
import { HEADER_HEIGHT, LIVE_COLORS } from "./liveLook.js";
import { LiveStatusLine } from "./LiveStatusLine.js";
import { MuteButton } from "./MuteButton.js";
import { ReferenceLine } from "./ReferenceLine.js";
import { SplitFlash } from "./SplitFlash.js";

const MARGIN = 10;
const GAP = 10;
const FIELDS_SHARE = 0.2;
const DRIVERS_ACROSS_UPRIGHT = 3;

const Band = ({ session, isAsking, style }) => (
  <View style={[styles.band, style]}>
    {isAsking && <DriverQuestion />}
    {!isAsking && !session.logOnly && (
      <>
        <ReferenceLine hasStintClock={!isEndurance(session)} />
        <DeltaBar />
        <SplitFlash />
      </>
    )}
  </View>
);

const Sideways = ({ session, width, height, controls, driverButtons, ...actions }) => (
  <>
    <View style={styles.row}>
      <MuteButton session={session} onChange={actions.onMute} />
      <Band session={session} isAsking={Boolean(driverButtons)} style={styles.fill} />
      <HoldToStopButton onStop={actions.onStop} />
    </View>
    <View style={[styles.fill, styles.middle]}>
      <LiveCentre session={session} />
      {!driverButtons && (
        <ExtraFields
          session={session}
          width={width * FIELDS_SHARE}
          largest={height * 0.17}
          onAskDriver={actions.onAskDriver}
        />
      )}
      <CrewMessagePanel />
      <AlarmPanel size={height * (driverButtons ? 0.24 : 0.3)} onDismiss={actions.onDismissAlarm} />
    </View>
    {driverButtons || (
      <View style={[styles.row, styles.foot]}>
        <LapFigures
          names={session.logOnly ? ["laps"] : ["predicted", "last", "best", "laps"]}
          width={width - controls.length * (TOUCH_SIZE + GAP)}
          largest={height * 0.15}
        />
        {controls}
      </View>
    )}
    <LiveStatusLine session={session} lines={1} />
  </>
);

const Upright = ({ session, width, height, controls, driverButtons, ...actions }) => (
  <View style={styles.column}>
    <View style={styles.row}>
      <MuteButton session={session} onChange={actions.onMute} />
      <View style={[styles.row, styles.fill, styles.centred]}>{controls}</View>
      <HoldToStopButton onStop={actions.onStop} />
    </View>
    <Band session={session} isAsking={Boolean(driverButtons)} />
    <View style={styles.column}>
      <LiveCentre session={session} />
      <ExtraFields
        isRow
        session={session}
        width={(width - GAP) / 2}
        largest={height * 0.07}
        onAskDriver={actions.onAskDriver}
      />
      <CrewMessagePanel />
      <AlarmPanel size={width * 0.3} onDismiss={actions.onDismissAlarm} />
    </View>
    {driverButtons ||
      (session.logOnly ? [["laps"]] : [["predicted"], ["last", "best", "laps"]]).map(
        (names, row) => (
          <LapFigures
            key={names[0]}
            names={names}
            width={width}
            largest={height * (row ? 0.055 : 0.1)}
          />
        ),
      )}
    <LiveStatusLine session={session} lines={3} />
  </View>
);

/** In a shared car, the driver buttons take the place of the lap times while they are open. */
const Figures = ({ Layout, ...props }) => {
  const { session, width } = props;
  const { isOpen, ask, choose } = useDriverChoice(session);
  const buttons = (
    <DriverButtons
      drivers={session.drivers}
      width={width}
      mostAcross={Layout === Sideways ? MAX_DRIVERS : DRIVERS_ACROSS_UPRIGHT}
      onChoose={choose}
    />
  );
  return <Layout {...props} driverButtons={isOpen && buttons} onAskDriver={ask} />;
};

/** The Live timer's layout. It never draws again by itself: each part follows its own figure. */
export const LiveDashboard = (props) => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const side = Math.max(insets.left, insets.right, MARGIN);
  const Layout = width > height ? Sideways : Upright;
  const padding = {
    paddingHorizontal: side,
    paddingTop: Math.max(insets.top, MARGIN),
    paddingBottom: Math.max(insets.bottom, MARGIN / 2),
  };
  const cameraTop = padding.paddingTop + (width > height ? 1 : 2) * (HEADER_HEIGHT + GAP);
  return (
    <View style={[styles.page, padding]}>
      <ScreenBoundary wayOut={<HoldToStopButton onStop={props.onStop} />}>
        <Figures {...props} Layout={Layout} width={width - 2 * side} height={height} />
      </ScreenBoundary>
      {/* Outside both layouts, so that turning the phone does not cut the film. */}
      <View style={[styles.camera, { left: side, top: cameraTop }]}>
        <SessionCamera />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden", backgroundColor: LIVE_COLORS.page },
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  foot: { alignItems: "flex-end" },
  middle: { flexDirection: "row", gap: GAP },
  column: { flex: 1, gap: 12 },
  fill: { flex: 1 },
  camera: { position: "absolute" },
  centred: { justifyContent: "center" },
  band: { minHeight: HEADER_HEIGHT, justifyContent: "center", gap: 4 },
});
