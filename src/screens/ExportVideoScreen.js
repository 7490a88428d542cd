import { Screen } from "../components/common/index.js";

export const ExportVideoScreen = () => <Screen title="ExportVideo" />;
