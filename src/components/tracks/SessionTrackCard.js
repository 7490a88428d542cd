import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { useAcceptTrackOffer, useSessionTrack } from "../../hooks/tracks/useSessionTrack.js";
import { useTrack } from "../../hooks/tracks/useTracks.js";
import { AppText, Banner, Button, Card, FormField, ListRow } from "../common/index.js";
import { TrackThumbnail } from "../map/TrackThumbnail.js";
import { TrackChoiceModal } from "./TrackChoiceModal.js";
import { trackFacts } from "./trackFacts.js";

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
  const facts = (track && trackFacts(track, units)) || t("move.hint");
  return (
    <>
      {track?.isLineLearned && (
        <Banner tone="warning" title={t("unofficial.badge")} message={t("unofficial.why")}>
          {saved?.isLineLearned && (
            <Button
              label={t("unofficial.move")}
              variant="secondary"
              disabled={isBusy}
              onPress={() => navigation.navigate("TrackDetail", { trackId, opensEditor: true })}
            />
          )}
        </Banner>
      )}
      <ListRow
        left={<TrackThumbnail track={offer?.track ?? saved ?? track} size={40} />}
        title={t("move.action")}
        subtitle={isBusy ? t("move.busy") : facts}
        disabled={isBusy}
        onPress={() => setChoosing(true)}
      />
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

const styles = StyleSheet.create({ lines: { gap: 4 } });
