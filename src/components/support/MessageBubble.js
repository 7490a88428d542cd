import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDateTime } from "../../../core/utils/format.js";
import { RADIUS } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText, Button } from "../common/index.js";

export const MessageBubble = ({
  message: { author, body, createdAt, isPending, refusal, delivery },
  onResend,
}) => {
  const { t } = useTranslation("support");
  const { field, tones } = usePalette();
  const isOwn = author === "user";
  const when = isPending && !refusal ? t("ticket.pending") : formatDateTime(createdAt);
  const facts = [
    t(isOwn ? "ticket.you" : "ticket.support"),
    when,
    delivery && t(`standing.${delivery}`),
  ];
  return (
    <View style={[styles.message, isOwn ? styles.own : styles.theirs]}>
      <View style={[styles.bubble, { backgroundColor: isOwn ? tones.info.tint : field }]}>
        <AppText selectable>{body}</AppText>
      </View>
      <AppText variant="caption">{facts.filter(Boolean).join(" · ")}</AppText>
      {refusal ? (
        <>
          <AppText variant="secondary" tone="danger">
            {refusal}
          </AppText>
          <Button variant="plain" label={t("ticket.resend")} onPress={onResend} />
        </>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  message: { gap: 4 },
  own: { alignItems: "flex-end", marginLeft: 32 },
  theirs: { alignItems: "flex-start", marginRight: 32 },
  bubble: {
    maxWidth: "100%",
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.tile,
  },
});
