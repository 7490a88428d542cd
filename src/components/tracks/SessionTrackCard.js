import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { useAcceptTrackOffer, useSessionTrack } from "../../hooks/tracks/useSessionTrack.js";
import { useTrack } from "../../hooks/tracks/useTracks.js";
import { AppText, Button, Card, FormField, Row } from "../common/index.js";
import { TrackThumbnail } from "../map/TrackThumbnail.js";
import { TrackChoiceModal } from "./TrackChoiceModal.js";
import { trackFacts } from "./trackFacts.js";
import { UnofficialBadge } from "./UnofficialBadge.js";

const Offer = ({ session, offer }) => {
  const { t } = useTranslation("tracks");
  const { control, asksName, accept, isSaving } = useAcceptTrackOffer(session, offer);
  const words = (part) => t(`offer.${offer.kind}.${part}`, { name: offer.listed?.name });
  return (
    <Card>
      <View style={styles.lines}>
        <AppText variant="strong">{words("title")}</AppText>
        <AppText variant="secondary">{words("message")}</AppText>
      </View>
      {asksName && (
        <FormField control={control} name="name" label={t("form.name")} onSubmitEditing={accept} />
      )}
      <Button label={words("action")} variant="secondary" busy={isSaving} onPress={accept} />
    </Card>
  );
};

const TrackOfSession = ({ session }) => {
  const { t } = useTranslation("tracks");
  const navigation = useNavigation();
  const units = useUnits();
  const { track, trackId } = session;
  const { isBusy, offer, place, moveTo } = useSessionTrack(session);
  const saved = useTrack(trackId).data;
  const [isChoosing, setChoosing] = useState(false);
  const note = track?.isLineLearned ? t("unofficial.why") : track && trackFacts(track, units);
  return (
    <>
      <Card testID="session-track">
        <Row style={styles.heading}>
          <TrackThumbnail track={offer?.track ?? saved ?? track} />
          <View style={[styles.lines, styles.fill]}>
            <UnofficialBadge track={track} />
            <AppText variant="secondary">
              {isBusy ? t("move.busy") : note || t("move.hint")}
            </AppText>
          </View>
        </Row>
        <Row wrap>
          {saved?.isLineLearned && (
            <Button
              label={t("unofficial.move")}
              variant="secondary"
              disabled={isBusy}
              onPress={() => navigation.navigate("TrackDetail", { trackId, opensEditor: true })}
              style={styles.grow}
            />
          )}
          <Button
            label={t("move.action")}
            variant="secondary"
            busy={isBusy}
            onPress={() => setChoosing(true)}
            style={styles.grow}
          />
        </Row>
      </Card>
      {offer && <Offer key={offer.kind} session={session} offer={offer} />}
      <TrackChoiceModal
        visible={isChoosing}
        near={place}
        noTrack={{ title: t("move.new"), subtitle: t("move.newHint") }}
        onChoose={moveTo}
        onClose={() => setChoosing(false)}
      />
    </>
  );
};

/** The track that a session is filed under, and the ways to correct it. */
export const SessionTrackCard = ({ session }) =>
  ["demo", "shared"].includes(session.kind) ? null : <TrackOfSession session={session} />;

const styles = StyleSheet.create({
  heading: { gap: 12 },
  lines: { gap: 4 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
});
