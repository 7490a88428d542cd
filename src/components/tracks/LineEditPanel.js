import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatLength } from "../../../core/utils/format.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { AppText, Button, IconButton, Row } from "../common/index.js";
import { lineLook } from "../map/lineLook.js";

const PLACING = {
  startLine: "placeStart",
  finishLine: "placeFinish",
  sectorLines: "placeSector",
  cornerLines: "placeSector",
};
const RESHAPES = [
  { key: "turnLeft", icon: "rotate-left", how: { turnDeg: -15 } },
  { key: "turnRight", icon: "rotate-right", how: { turnDeg: 15 } },
  { key: "narrow", icon: "arrow-collapse-horizontal", how: { widenM: -5 } },
  { key: "widen", icon: "arrow-expand-horizontal", how: { widenM: 5 } },
];

const Prompt = ({ draft: { track, selected, line, widthM, isOffTrack, hasNoPath } }) => {
  const width = formatLength(widthM, useUnits());
  const { t } = useTranslation("tracks");
  const name = selected && lineLook(track, { ...selected, line }).label;
  const step = line ? "move" : (PLACING[selected?.field] ?? "choose");
  const warning = isOffTrack ? "edit.offTrack" : hasNoPath && !line && "edit.noPath";
  return (
    <View aria-live="polite" style={styles.prompt}>
      <AppText variant="strong">{t(`edit.${step}.title`, { name, width })}</AppText>
      <AppText variant="secondary" tone={warning ? "warning" : "muted"}>
        {t(warning || `edit.${step}.hint`)}
      </AppText>
    </View>
  );
};

// Every step has the same rows, so the panel keeps its height and the map stays where it is.
export const LineEditPanel = ({ draft, isSaving, onName, onSave, onCancel }) => {
  const { t } = useTranslation("tracks");
  const { track, line, selected } = draft;
  const isCorner = Boolean(line) && Array.isArray(track[selected.field]);
  return (
    <>
      <Prompt draft={draft} />
      <Row wrap style={styles.tools}>
        {RESHAPES.map(({ key, icon, how }) => (
          <IconButton
            repeats
            key={key}
            icon={icon}
            label={t(`edit.${key}`)}
            disabled={!line}
            onPress={() => draft.reshapeSelected(how)}
          />
        ))}
        <IconButton
          icon="tag-text-outline"
          label={t("edit.name")}
          disabled={!isCorner}
          onPress={onName}
        />
        <IconButton
          icon="trash-can-outline"
          tone="danger"
          label={t("edit.remove")}
          disabled={!line}
          onPress={draft.removeSelected}
        />
      </Row>
      <Row wrap style={styles.tools}>
        {[
          ["addSector", draft.canAddSector],
          ["addFinish", track.startLine && !track.finishLine],
          ["reverse", track.startLine],
        ].map(([action, isPossible]) => (
          <Button
            repeats
            key={action}
            label={t(`edit.${action}`)}
            variant="plain"
            disabled={!isPossible}
            onPress={draft[action]}
            style={styles.slim}
          />
        ))}
      </Row>
      <Row wrap>
        <Button
          label={t("common:cancel")}
          variant="secondary"
          onPress={onCancel}
          style={styles.grow}
        />
        <Button label={t("common:save")} busy={isSaving} onPress={onSave} style={styles.grow} />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  prompt: { minHeight: 60, gap: 2 },
  tools: { justifyContent: "space-between", gap: 0, marginVertical: -4 },
  slim: { paddingHorizontal: 8 },
  grow: { flexGrow: 1 },
});
