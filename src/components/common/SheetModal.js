import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPRINGS } from "../../constants/motion.js";
import { MAX_CONTENT_WIDTH, PAGE_PADDING, RADIUS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "./AppText.js";
import { IconButton } from "./Button.js";
import { Overlay } from "./Overlay.js";
import { Row } from "./Section.js";

const RISE = 240;

const Sheet = ({ title, onClose, scroll = true, footer, children }) => {
  const { t } = useTranslation();
  const { page, border } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(RISE);
  useEffect(() => {
    offset.set(withSpring(0, SPRINGS.sheet));
  }, [offset]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const look = { backgroundColor: page, borderColor: border, paddingBottom: bottom };

  return (
    <Overlay onClose={onClose} style={styles.atBottom}>
      <Animated.View style={[styles.sheet, !scroll && styles.tall, look, rising]}>
        <Row style={styles.heading}>
          <AppText variant="section" style={styles.fill}>
            {title}
          </AppText>
          <IconButton icon="close" label={t("close")} onPress={onClose} />
        </Row>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.fill]}>{children}</View>
        )}
        {footer && <View style={styles.body}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
};

/** A bottom sheet. `scroll={false}` makes it tall, for a list that scrolls by itself. */
export const SheetModal = ({ visible, ...props }) => (visible ? <Sheet {...props} /> : null);

const styles = StyleSheet.create({
  atBottom: { justifyContent: "flex-end" },
  sheet: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: "90%",
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  tall: { height: "90%" },
  heading: { paddingLeft: 20, paddingRight: 8, paddingTop: 12 },
  fill: { flex: 1 },
  body: { padding: PAGE_PADDING, paddingTop: 8, gap: 12 },
});
