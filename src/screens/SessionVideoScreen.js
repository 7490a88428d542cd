import { Screen } from "../components/common/index.js";

export const SessionVideoScreen = () => <Screen title="SessionVideo" />;
