import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, IconButton, Row } from "../common/index.js";

const RESHAPES = [
  { key: "turnLeft", icon: "rotate-left", how: { turnDeg: -15 } },
  { key: "turnRight", icon: "rotate-right", how: { turnDeg: 15 } },
  { key: "narrow", icon: "arrow-collapse-horizontal", how: { widenM: -5 } },
  { key: "widen", icon: "arrow-expand-horizontal", how: { widenM: 5 } },
];

const Prompt = ({ draft: { selected, widthM, isOffTrack } }) => {
  const { t } = useTranslation("tracks");
  const name = selected === 0 ? t("startLine") : t("sectorLine", { number: selected });
  const placing = selected === 0 ? "placeStart" : "placeSector";
  const step = selected === null ? "choose" : widthM ? "move" : placing;
  return (
    <View aria-live="polite" style={styles.prompt}>
      <AppText variant="strong">{t(`edit.${step}.title`, { name, widthM })}</AppText>
      <AppText variant="secondary" tone={isOffTrack ? "warning" : "muted"}>
        {t(isOffTrack ? "edit.offTrack" : `edit.${step}.hint`)}
      </AppText>
    </View>
  );
};

// Every step has the same rows, so the panel keeps its height and the map stays where it is.
export const LineEditPanel = ({ draft, isSaving, onSave, onCancel }) => {
  const { t } = useTranslation("tracks");
  const hasLine = draft.widthM !== null;
  return (
    <>
      <Prompt draft={draft} />
      <Row wrap style={styles.tools}>
        {RESHAPES.map(({ key, icon, how }) => (
          <IconButton
            key={key}
            icon={icon}
            label={t(`edit.${key}`)}
            disabled={!hasLine}
            onPress={() => draft.reshapeSelected(how)}
          />
        ))}
        <IconButton
          icon="trash-can-outline"
          tone="danger"
          label={t("edit.remove")}
          disabled={!hasLine}
          onPress={draft.removeSelected}
        />
      </Row>
      <Row wrap>
        <Button label={t("common:cancel")} variant="plain" onPress={onCancel} style={styles.slim} />
        <Button
          label={t("edit.addSector")}
          variant="secondary"
          disabled={!draft.canAddSector}
          onPress={draft.addSector}
          style={styles.grow}
        />
        <Button label={t("common:save")} busy={isSaving} onPress={onSave} style={styles.grow} />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  prompt: { minHeight: 60, gap: 2 },
  tools: { justifyContent: "space-between" },
  slim: { paddingHorizontal: 8 },
  grow: { flexGrow: 1 },
});
