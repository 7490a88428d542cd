import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { UploadCard } from "../cloud/UploadCard.js";
import { Button, Row, TileGrid } from "../common/index.js";
import { ShareLogButton } from "../logs/ShareLogButton.js";

export const SessionActions = ({ session, onAnalyse }) => {
  const { t } = useTranslation("summary");
  const navigation = useNavigation();
  const opens = (route) => () => navigation.navigate(route, { sessionId: session.id });
  return (
    <>
      <Row wrap>
        <Button
          label={t("analyse")}
          icon="chart-line"
          disabled={session.lapCount === 0}
          onPress={onAnalyse}
          style={styles.half}
        />
        <ShareLogButton sessionId={session.id} style={styles.half} />
      </Row>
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
      <UploadCard sessionId={session.id} />
    </>
  );
};

const styles = StyleSheet.create({ half: { flexBasis: "40%", flexGrow: 1 } });
