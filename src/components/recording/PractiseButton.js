import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RECORD_KINDS } from "../../../core/model/session.js";
import { cornerLinesOf } from "../../../core/model/track.js";
import { cornerName } from "../../../core/text/trackWording.js";
import { lineCentre } from "../../../core/utils/geo.js";
import { Button } from "../common/index.js";

/** Sets up a session to practise a `corner` of this one, where that can be done. */
export const PractiseButton = ({ session: { kind, trackId, track }, corner }) => {
  const { t } = useTranslation("recording");
  const navigation = useNavigation();
  const line = cornerLinesOf(track)[corner];
  if (!line || !trackId || !RECORD_KINDS.includes(kind)) return null;
  return (
    <Button
      variant="secondary"
      icon="target"
      label={t("practice.start")}
      aria-label={t("practice.startNamed", { name: cornerName(track, corner) })}
      style={styles.button}
      onPress={() => navigation.navigate("SessionSetup", { trackId, practiceAt: lineCentre(line) })}
    />
  );
};

const styles = StyleSheet.create({ button: { alignSelf: "flex-start", marginTop: 6 } });
