import { Screen } from "../components/common/index.js";

export const HelpScreen = () => <Screen title="Help" />;
