import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { toQR } from "toqr";
import { useLinkSharing } from "../../hooks/streaming/useLinkSharing";
import { AppText, Button, Card } from "../common/index.js";

const CODE_SIZE = 185;
// The standard's quiet zone, in modules.
const MARGIN = 4;

/** Black on white in both themes, since not every camera reads the reverse. */
const QrCode = memo(function QrCode({ text, label }) {
  const modules = toQR(text);
  const side = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, at) =>
    isDark ? `M${MARGIN + (at % side)} ${MARGIN + Math.floor(at / side)}h1v1h-1z` : "",
  );
  const span = side + 2 * MARGIN;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={CODE_SIZE} height={CODE_SIZE} viewBox={`0 0 ${span} ${span}`}>
        <Rect width={span} height={span} rx={2} fill="#FFFFFF" />
        <Path d={squares.join("")} fill="#000000" />
      </Svg>
    </View>
  );
});

/** A stream's link, to scan or to pass on. Children are further buttons. */
export const LinkCard = ({ link, children }) => {
  const { t } = useTranslation("streaming");
  const { action, share } = useLinkSharing();
  return (
    <Card size="row" style={styles.card}>
      <QrCode text={link} label={t("link.code")} />
      <View style={styles.beside}>
        <AppText variant="secondary" selectable centered testID="stream-link">
          {link}
        </AppText>
        <Button label={t(`link.${action}`)} variant="secondary" onPress={() => share(link)} />
        {children}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center" },
  beside: { flexBasis: 220, flexGrow: 1, flexShrink: 1, gap: 8 },
});
