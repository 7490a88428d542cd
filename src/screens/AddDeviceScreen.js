import { Screen } from "../components/common/index.js";

export const AddDeviceScreen = () => <Screen title="AddDevice" />;
