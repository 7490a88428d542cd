import { Screen } from "../components/common/index.js";

export const TracksScreen = () => <Screen title="Tracks" />;
