import { Screen } from "../components/common/index.js";

export const AccountScreen = () => <Screen title="Account" />;
