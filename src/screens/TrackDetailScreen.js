import { Screen } from "../components/common/index.js";

export const TrackDetailScreen = () => <Screen title="TrackDetail" />;
