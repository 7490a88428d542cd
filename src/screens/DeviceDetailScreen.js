import { Screen } from "../components/common/index.js";

export const DeviceDetailScreen = () => <Screen title="DeviceDetail" />;
