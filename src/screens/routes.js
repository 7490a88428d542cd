import { AccountScreen } from "./AccountScreen.js";
import { AddDeviceScreen } from "./AddDeviceScreen.js";
import { AnalysisScreen } from "./AnalysisScreen.js";
import { BackupScreen } from "./BackupScreen.js";
import { CarChannelsScreen } from "./CarChannelsScreen.js";
import { CloudScreen } from "./CloudScreen.js";
import { CloudStorageScreen } from "./CloudStorageScreen.js";
import { CornerScreen } from "./CornerScreen.js";
import { DataUseScreen } from "./DataUseScreen.js";
import { DeviceDetailScreen } from "./DeviceDetailScreen.js";
import { DevicesScreen } from "./DevicesScreen.js";
import { ExportVideoScreen } from "./ExportVideoScreen.js";
import { HelpPageScreen } from "./HelpPageScreen.js";
import { HelpScreen } from "./HelpScreen.js";
import { HomeScreen } from "./HomeScreen.js";
import { ImportScreen } from "./ImportScreen.js";
import { LiveTimerScreen } from "./LiveTimerScreen.js";
import { MathChannelsScreen } from "./MathChannelsScreen.js";
import { PitWallScreen } from "./PitWallScreen.js";
import { ReplayScreen } from "./ReplayScreen.js";
import { SessionSetupScreen } from "./SessionSetupScreen.js";
import { SessionSummaryScreen } from "./SessionSummaryScreen.js";
import { SessionVideoScreen } from "./SessionVideoScreen.js";
import { SettingsScreen } from "./SettingsScreen.js";
import { TeamScreen } from "./TeamScreen.js";
import { TicketDetailScreen } from "./TicketDetailScreen.js";
import { TicketFormScreen } from "./TicketFormScreen.js";
import { TicketsScreen } from "./TicketsScreen.js";
import { TrackDetailScreen } from "./TrackDetailScreen.js";
import { TrackSeasonScreen } from "./TrackSeasonScreen.js";
import { TracksScreen } from "./TracksScreen.js";

export const TAB_ROUTES = {
  Home: { component: HomeScreen, options: { icon: "home" } },
  Tracks: { component: TracksScreen, options: { icon: "go-kart-track" } },
  Devices: { component: DevicesScreen, options: { icon: "connection" } },
  Analysis: { component: AnalysisScreen, options: { icon: "chart-line" } },
  Cloud: { component: CloudScreen, options: { icon: "cloud" } },
};

export const STACK_ROUTES = {
  Settings: { component: SettingsScreen },
  SessionSummary: { component: SessionSummaryScreen },
  Corner: { component: CornerScreen },
  TrackDetail: { component: TrackDetailScreen },
  TrackSeason: { component: TrackSeasonScreen },
  SessionSetup: { component: SessionSetupScreen },
  Import: { component: ImportScreen },
  Replay: { component: ReplayScreen },
  // A stray swipe must not leave the timer.
  LiveTimer: { component: LiveTimerScreen, options: { gestureEnabled: false, animation: "fade" } },
  AddDevice: { component: AddDeviceScreen },
  DeviceDetail: { component: DeviceDetailScreen },
  CarChannels: { component: CarChannelsScreen },
  Account: { component: AccountScreen },
  Backup: { component: BackupScreen },
  CloudStorage: { component: CloudStorageScreen },
  Team: { component: TeamScreen },
  PitWall: { component: PitWallScreen },
  DataUse: { component: DataUseScreen },
  Help: { component: HelpScreen },
  HelpPage: { component: HelpPageScreen },
  TicketForm: { component: TicketFormScreen },
  Tickets: { component: TicketsScreen },
  TicketDetail: { component: TicketDetailScreen },
  MathChannels: { component: MathChannelsScreen },
  SessionVideo: { component: SessionVideoScreen },
  ExportVideo: { component: ExportVideoScreen },
};
