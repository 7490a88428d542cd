import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { AppText, Badge, Banner, Button, ProgressBar, Row } from "../common/index.js";
import { SeasonRow } from "../season/SeasonRow.js";
import { trackFacts } from "./trackFacts.js";
import { UnofficialBadge } from "./UnofficialBadge.js";

const linesNote = ({ startLine, finishLine, sectorLines, cornerLines }) => {
  if (!startLine) return "info.noLine";
  if (sectorLines.length === 0) return "info.noSectors";
  if (cornerLines?.length) return "info.linesAndCorners";
  return finishLine ? "info.courseLines" : "info.lines";
};

export const TrackInfoPanel = ({ track, actions, onEdit, onDrive, onAdopt }) => {
  const { t } = useTranslation("tracks");
  const facts = trackFacts(track, useUnits());
  const { progress, staleCount, retime, listed, adopt } = actions;
  return (
    <>
      {Boolean(facts || track.isOwn) && (
        <Row wrap>
          {facts ? <AppText variant="strong">{facts}</AppText> : null}
          {track.isOwn && <Badge tone="success" label={t(`own.${track.source}`)} />}
          <UnofficialBadge track={track} />
        </Row>
      )}
      <AppText variant="secondary">
        {t(linesNote(track), {
          count: track.sectorLines.length,
          corners: track.cornerLines?.length,
        })}
        {!track.startLine && !track.isOwn ? ` ${t("info.approximate")}` : ""}
        {track.isLineLearned ? ` ${t("unofficial.advice")}` : ""}
      </AppText>
      {listed && !progress && (
        <Banner message={t("offer.listed.message", { name: listed.name })}>
          <Button
            label={t("offer.listed.action")}
            variant="secondary"
            busy={adopt.isPending}
            onPress={onAdopt}
          />
        </Banner>
      )}
      {progress && (
        <Banner message={t("retime.running", { number: progress.done + 1, total: progress.total })}>
          <ProgressBar value={progress.done / progress.total} label={t("retime.action")} />
        </Banner>
      )}
      {!progress && staleCount > 0 && (
        <Banner tone="warning" message={t("retime.stale", { count: staleCount })}>
          <Button label={t("retime.action")} variant="secondary" onPress={retime} />
        </Banner>
      )}
      <SeasonRow trackId={track.id} />
      <Row wrap>
        <Button
          label={t("info.edit")}
          icon="pencil"
          variant="secondary"
          disabled={Boolean(progress)}
          onPress={onEdit}
          style={styles.grow}
        />
        <Button
          label={t("info.drive")}
          icon="flag-checkered"
          onPress={onDrive}
          style={styles.grow}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
