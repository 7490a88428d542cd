import { Screen } from "../components/common/index.js";

export const TicketsScreen = () => <Screen title="Tickets" />;
