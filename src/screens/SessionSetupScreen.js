import { Screen } from "../components/common/index.js";

export const SessionSetupScreen = () => <Screen title="SessionSetup" />;
