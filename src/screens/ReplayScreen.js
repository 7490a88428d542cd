import { Screen } from "../components/common/index.js";

export const ReplayScreen = () => <Screen title="Replay" />;
