import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { UploadCard } from "../cloud/UploadCard.js";
import { Button, TileGrid } from "../common/index.js";
import { ShareLogButton } from "../logs/ShareLogButton.js";

export const SessionActions = ({ session, onAnalyse }) => {
  const { t } = useTranslation("summary");
  const navigation = useNavigation();
  const opens = (route) => () => navigation.navigate(route, { sessionId: session.id });
  return (
    <>
      <Button
        label={t("analyse")}
        icon="chart-line"
        disabled={session.lapCount === 0}
        onPress={onAnalyse}
      />
      <TileGrid
        tiles={[
          { label: t("video"), icon: "video", tone: "warning", onPress: opens("SessionVideo") },
          {
            label: t("exportVideo"),
            icon: "movie-open",
            tone: "success",
            onPress: opens("ExportVideo"),
          },
        ]}
      />
      <ShareLogButton sessionId={session.id} />
      <UploadCard sessionId={session.id} />
    </>
  );
};
