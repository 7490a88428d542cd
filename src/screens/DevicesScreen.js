import { Screen } from "../components/common/index.js";

export const DevicesScreen = () => <Screen title="Devices" />;
