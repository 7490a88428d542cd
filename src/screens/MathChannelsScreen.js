import { Screen } from "../components/common/index.js";

export const MathChannelsScreen = () => <Screen title="MathChannels" />;
