import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCrewMessaging } from "../../hooks/streaming/usePitWall.js";
import { AppText, Badge, Button, Row, TextField } from "../common/index.js";
import { wordAge } from "./wordAge.js";

const SHOWN = 3;
const READY_MADE = ["box", "stayOut", "push"];
const TONES = { sent: "neutral", delivered: "success", spoken: "success", missed: "danger" };

const Composer = ({ carId }) => {
  const { t } = useTranslation("streaming");
  const { send, isSending, problem } = useCrewMessaging(carId);
  const [text, setText] = useState("");
  const sendTyped = () => send(text, { onSuccess: () => setText("") });
  return (
    <>
      <Row wrap>
        {READY_MADE.map((name) => t(`messages.readyMade.${name}`)).map((label) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            disabled={isSending}
            style={styles.readyMade}
            onPress={() => send(label)}
          />
        ))}
      </Row>
      <Row style={styles.typing}>
        <TextField
          label={t("messages.label")}
          value={text}
          onChangeText={setText}
          onSubmitEditing={sendTyped}
          enterKeyHint="send"
          style={styles.fill}
        />
        <Button label={t("messages.send")} busy={isSending} onPress={sendTyped} />
      </Row>
      {problem ? (
        <AppText variant="secondary" tone="danger" role="alert">
          {problem}
        </AppText>
      ) : null}
    </>
  );
};

/** A way to send the driver a message, and how far the last few have got. */
export const CrewMessages = ({ car }) => {
  const { t } = useTranslation("streaming");
  return (
    <>
      {!car.hasEnded && <Composer carId={car.id} />}
      {car.messages
        .slice(-SHOWN)
        .reverse()
        .map(({ id, from, text, state, ageMs }) => (
          <Row key={id} testID="sent-message">
            <View style={styles.fill}>
              <AppText>{text}</AppText>
              <AppText variant="caption">{`${from} · ${wordAge(t, ageMs)}`}</AppText>
            </View>
            <Badge label={t(`messages.states.${state}`)} tone={TONES[state]} />
          </Row>
        ))}
    </>
  );
};

const styles = StyleSheet.create({
  readyMade: { flexGrow: 1, paddingHorizontal: 10 },
  typing: { alignItems: "flex-end" },
  fill: { flex: 1 },
});
