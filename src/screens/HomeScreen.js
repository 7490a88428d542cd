import { Screen } from "../components/common/index.js";
import { WelcomeModal } from "../components/home/WelcomeModal.js";

export const HomeScreen = () => (
  <Screen title="Home">
    <WelcomeModal />
  </Screen>
);
