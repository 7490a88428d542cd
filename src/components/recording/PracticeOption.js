import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { cornerAt } from "../../../core/cockpit/practice.js";
import { cornerLinesOf } from "../../../core/model/track.js";
import { cornerName } from "../../../core/text/trackWording.js";
import { lineCentre } from "../../../core/utils/geo.js";
import { RADIUS } from "../../constants/theme.js";
import { EmptyState, OptionRow } from "../common/index.js";
import { TrackMap } from "../map/TrackMap.js";
import { SheetRow } from "./SheetRow.js";

/** Picks the one corner to practise. `value` is the place of its exit. */
export const PracticeOption = ({ value, onChange, track }) => {
  const { t } = useTranslation("recording");
  const lines = cornerLinesOf(track);
  const chosen = cornerAt(track, value);
  return (
    <SheetRow
      icon="target"
      tone="success"
      title={t("practice.title")}
      subtitle={chosen === null ? t("practice.off") : cornerName(track, chosen)}
      about={t("practice.about")}
    >
      {lines.length === 0 ? (
        <EmptyState
          icon="go-kart-track"
          title={t("practice.noCorners")}
          message={t("practice.noCornersDetail")}
        />
      ) : (
        <>
          <TrackMap numbered track={{ ...track, sectorLines: lines }} style={styles.map} />
          <OptionRow
            title={t("practice.off")}
            selected={chosen === null}
            onPress={() => onChange()}
          />
          {lines.map((line, index) => (
            <OptionRow
              key={index}
              title={cornerName(track, index)}
              selected={index === chosen}
              onPress={() => onChange(lineCentre(line))}
            />
          ))}
        </>
      )}
    </SheetRow>
  );
};

const styles = StyleSheet.create({ map: { height: 200, borderRadius: RADIUS.tile } });
