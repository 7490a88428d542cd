import { Screen } from "../components/common/index.js";

export const DataUseScreen = () => <Screen title="DataUse" />;
