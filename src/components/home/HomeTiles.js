import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { TileGrid } from "../common/index.js";

export const HomeTiles = () => {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const opens = (route) => ({ onPress: () => navigation.navigate(route) });
  const tiles = [
    { key: "replay", icon: "replay", tone: "warning", ...opens("Replay") },
    { key: "tracks", icon: "go-kart-track", tone: "info", ...opens("Tracks") },
    { key: "devices", icon: "connection", tone: "success", ...opens("Devices") },
    { key: "analysis", icon: "chart-line", tone: "danger", ...opens("Analysis") },
    { key: "teams", icon: "account-group", tone: "info", ...opens("Cloud") },
    { key: "help", icon: "lifebuoy", tone: "danger", ...opens("Help") },
  ];
  return <TileGrid tiles={tiles.map((tile) => ({ ...tile, label: t(`tiles.${tile.key}`) }))} />;
};
