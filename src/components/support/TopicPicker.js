import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TICKET_TOPICS } from "../../../core/api/tickets.js";
import { TOUCH_SIZE } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText, Row, Touchable } from "../common/index.js";

export const TopicPicker = ({ control }) => {
  const { t } = useTranslation("support");
  const theme = usePalette();
  const { value, onChange } = useController({ control, name: "topic" }).field;
  return (
    <Row wrap role="radiogroup" aria-label={t("form.topic")}>
      {TICKET_TOPICS.map((topic) => (
        <Touchable
          key={topic}
          role="radio"
          aria-checked={topic === value}
          onPress={() => onChange(topic)}
          style={[styles.chip, { backgroundColor: topic === value ? theme.button : theme.field }]}
        >
          <AppText style={topic === value && { color: theme.onButton }}>
            {t(`topics.${topic}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  chip: { justifyContent: "center", paddingHorizontal: 14, borderRadius: TOUCH_SIZE / 2 },
});
