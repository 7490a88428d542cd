import { Screen } from "../components/common/index.js";

export const SessionSummaryScreen = () => <Screen title="SessionSummary" />;
