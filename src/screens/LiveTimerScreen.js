import { Screen } from "../components/common/index.js";

export const LiveTimerScreen = () => <Screen title="LiveTimer" />;
