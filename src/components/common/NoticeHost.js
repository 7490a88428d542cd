import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { useNoticeHandover } from "../../hooks/common/useNoticeHandover.js";
import { AppText } from "./AppText.js";
import { TONE_ICONS } from "./Banner.js";
import { Icon } from "./Icon.js";
import { Row } from "./Section.js";

const Pill = ({ text, tone }) => {
  const { field, border } = usePalette();
  return (
    <Row role="alert" style={[styles.pill, { backgroundColor: field, borderColor: border }]}>
      <Icon name={TONE_ICONS[tone]} tone={tone} size={20} />
      <AppText variant="secondary" tone="plain" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
};

const config = {
  pill: ({ text1, props, isVisible }) => isVisible && <Pill text={text1} tone={props.tone} />,
};

export const NoticeHost = () => {
  useNoticeHandover();
  return <Toast config={config} type="pill" topOffset={useSafeAreaInsets().top + 8} />;
};

const styles = StyleSheet.create({
  pill: {
    maxWidth: "74%",
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 24,
    borderWidth: 1,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.2)",
  },
  text: { flexShrink: 1 },
});
