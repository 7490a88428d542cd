import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useLogImport } from "../../hooks/home/useLogImport.js";
import { useDemoDrive } from "../../hooks/recording/useDemoDrive.js";
import { TileGrid } from "../common/index.js";

export const HomeTiles = () => {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const demo = useDemoDrive();
  const { pickAndImport, phase } = useLogImport({
    onImported: (sessionId) => navigation.navigate("SessionSummary", { sessionId }),
  });
  const opens = (route) => ({ onPress: () => navigation.navigate(route) });
  const tiles = [
    { key: "demo", icon: "play", tone: "warning", busy: demo.isStarting, onPress: demo.start },
    { key: "tracks", icon: "go-kart-track", tone: "info", ...opens("Tracks") },
    { key: "devices", icon: "connection", tone: "success", ...opens("Devices") },
    { key: "analysis", icon: "chart-line", tone: "danger", ...opens("Analysis") },
    { key: "teams", icon: "account-group", tone: "info", ...opens("Cloud") },
    { key: "replay", icon: "replay", tone: "success", ...opens("Replay") },
    {
      key: "import",
      icon: "file-import",
      tone: "warning",
      label: ["running", "done"].includes(phase) && t(`logs:import.${phase}`),
      onPress: () => pickAndImport(),
    },
    { key: "help", icon: "lifebuoy", tone: "danger", ...opens("Help") },
  ];
  return (
    <TileGrid
      tiles={tiles.map((tile) => ({ ...tile, label: tile.label || t(`tiles.${tile.key}`) }))}
    />
  );
};
