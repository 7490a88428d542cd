import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { HelpButton } from "../components/common/index.js";
import { LiveDashboard } from "../components/recording/LiveDashboard.js";
import { LIVE_COLORS } from "../components/recording/liveLook.js";
import { SpeedButton } from "../components/recording/SpeedButton.js";
import { UnsavedSession } from "../components/recording/UnsavedSession.js";
import { StreamButton } from "../components/streaming/StreamButton.js";
import { PreferencesProvider } from "../contexts/PreferencesContext.js";
import { useDashboardMode } from "../hooks/recording/useDashboardMode.js";
import { useRunningSession } from "../hooks/recording/useRunningSession.js";
import { useStreamStatus } from "../hooks/streaming/useStreamStatus.js";

export const LiveTimerScreen = () => {
  const { session, isSaving, problem, stop, leaveUnsaved, nextSpeed, setMuted, dismissAlarm } =
    useRunningSession();
  const stream = useStreamStatus();
  const isFocused = useIsFocused();
  useDashboardMode();

  const controls = [
    session?.speed && <SpeedButton key="speed" speed={session.speed} onPress={nextSpeed} />,
    stream && <StreamButton key="stream" status={stream} />,
    <HelpButton key="help" color={LIVE_COLORS.label} />,
  ].filter(Boolean);

  return (
    <PreferencesProvider appearance="dark">
      <View style={styles.page}>
        {isFocused && <StatusBar hidden />}
        {problem && (
          <UnsavedSession
            problem={problem}
            isSaving={isSaving}
            onRetry={stop}
            onLeave={leaveUnsaved}
          />
        )}
        {session && !problem && (
          <LiveDashboard
            session={session}
            controls={controls}
            onStop={stop}
            onMute={setMuted}
            onDismissAlarm={dismissAlarm}
          />
        )}
      </View>
    </PreferencesProvider>
  );
};

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: LIVE_COLORS.page } });
