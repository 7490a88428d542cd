import { Screen } from "../components/common/index.js";

export const AnalysisScreen = () => <Screen title="Analysis" />;
