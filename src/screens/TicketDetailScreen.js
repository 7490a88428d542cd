import { Screen } from "../components/common/index.js";

export const TicketDetailScreen = () => <Screen title="TicketDetail" />;
