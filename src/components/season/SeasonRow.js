import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useHasSessionsAt } from "../../hooks/season/useSeason.js";
import { ListRow } from "../common/index.js";

/** The way to the driver's times at a track. Draws nothing for a track not driven yet. */
export const SeasonRow = ({ trackId }) => {
  const { t } = useTranslation("season");
  const navigation = useNavigation();
  if (!useHasSessionsAt(trackId)) return null;
  return (
    <ListRow
      icon="trophy"
      tone="success"
      title={t("track.open")}
      subtitle={t("track.openWhy")}
      onPress={() => navigation.push("TrackSeason", { trackId })}
    />
  );
};
