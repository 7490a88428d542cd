import { Screen } from "../components/common/index.js";

export const TicketFormScreen = () => <Screen title="TicketForm" />;
