import { Screen } from "../components/common/index.js";

export const HelpPageScreen = () => <Screen title="HelpPage" />;
