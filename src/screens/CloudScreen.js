import { Screen } from "../components/common/index.js";

export const CloudScreen = () => <Screen title="Cloud" />;
