import { Screen } from "../components/common/index.js";

export const SettingsScreen = () => <Screen title="Settings" />;
