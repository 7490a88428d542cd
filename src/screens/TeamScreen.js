import { Screen } from "../components/common/index.js";

export const TeamScreen = () => <Screen title="Team" />;
