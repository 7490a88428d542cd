import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useLiveCars } from "../../hooks/streaming/usePitWall.js";
import { ListRow } from "../common/index.js";

/** The way to the pit wall. While nobody streams it is drawn only if it is `always` wanted. */
export const LiveNowRow = ({ always }) => {
  const { t } = useTranslation("streaming");
  const navigation = useNavigation();
  const cars = useLiveCars();
  const isLive = cars.length > 0;
  if (!isLive && !always) return null;
  const names = cars.map(({ handle, trackName }) =>
    [handle, trackName].filter(Boolean).join(" · "),
  );
  return (
    <ListRow
      icon="access-point"
      tone={isLive ? "success" : undefined}
      title={t(isLive ? "wall.liveNow" : "wall.title")}
      subtitle={isLive ? names.join("\n") : t("wall.about")}
      onPress={() => navigation.navigate("PitWall")}
    />
  );
};
