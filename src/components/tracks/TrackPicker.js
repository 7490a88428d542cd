import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { useTrackChoice } from "../../hooks/tracks/useTrackChoice.js";
import { AppText, Badge, ListRow } from "../common/index.js";
import { TrackThumbnail } from "../map/TrackThumbnail.js";
import { TrackChoiceModal } from "./TrackChoiceModal.js";
import { trackFacts } from "./trackFacts.js";
import { UnofficialBadge } from "./UnofficialBadge.js";

/** The track of a new session. A `value` of null means that the app learns it from the driving. */
export const TrackPicker = ({ value, onChange, initialTrackId }) => {
  const { t } = useTranslation("tracks");
  const units = useUnits();
  const [isOpen, setOpen] = useState(false);
  const { near, isLocating, isSuggested, choose } = useTrackChoice({ initialTrackId, onChange });
  const noTrackHint = isLocating ? t("picker.locating") : t("picker.learnOrChoose");

  return (
    <>
      <ListRow
        testID="track-picker"
        left={<TrackThumbnail track={value} size={64} />}
        title={value?.name ?? t("picker.learn")}
        subtitle={value ? trackFacts(value, units) : noTrackHint}
        onPress={() => setOpen(true)}
      >
        {value && !value.startLine && <AppText variant="caption">{t("picker.noLine")}</AppText>}
        <UnofficialBadge track={value} />
        {value && isSuggested && (
          <Badge tone="info" icon="crosshairs-gps" label={t("picker.here")} />
        )}
      </ListRow>
      <TrackChoiceModal
        visible={isOpen}
        near={near}
        noTrack={{ title: t("picker.learn"), subtitle: t("picker.learnHint") }}
        onChoose={choose}
        onClose={() => setOpen(false)}
      />
    </>
  );
};
