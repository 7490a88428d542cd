import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAcceptTrackOffer, useTrackOffer } from "../../hooks/tracks/useTrackOffer.js";
import { AppText, Button, Card, FormField, Row } from "../common/index.js";
import { TrackThumbnail } from "../map/TrackThumbnail.js";

const kindOf = (known, wasLineMissed) => {
  if (wasLineMissed) return known ? "misplaced" : "missed";
  if (!known) return "new";
  return known.startLine ? "join" : "venue";
};

const Offer = ({ session, offer }) => {
  const { t } = useTranslation("tracks");
  const { control, isSaving, saveAsKnown, saveAsNew } = useAcceptTrackOffer(session, offer);
  const [isRefused, setRefused] = useState(false);
  const known = isRefused ? null : offer.known;
  const kind = kindOf(known, offer.wasLineMissed);

  return (
    <Card>
      <Row style={styles.heading}>
        <TrackThumbnail track={offer.driven} size={64} />
        <View style={styles.texts}>
          <AppText variant="strong">{t(`offer.${kind}.title`, { name: known?.name })}</AppText>
          <AppText variant="secondary">{t(`offer.${kind}.message`)}</AppText>
        </View>
      </Row>
      {!known && (
        <FormField
          control={control}
          name="name"
          label={t("form.name")}
          onSubmitEditing={saveAsNew}
        />
      )}
      <Button
        label={t(`offer.${kind}.action`)}
        variant="secondary"
        busy={isSaving}
        onPress={known ? saveAsKnown : saveAsNew}
      />
      {known && (
        <Button label={t("offer.other")} variant="plain" onPress={() => setRefused(true)} />
      )}
    </Card>
  );
};

/** Offers to keep the track of a session that was not timed on a saved line. */
export const SaveTrackCard = ({ session }) => {
  const offer = useTrackOffer(session);
  return offer ? <Offer session={session} offer={offer} /> : null;
};

const styles = StyleSheet.create({ heading: { gap: 12 }, texts: { flex: 1, gap: 2 } });
