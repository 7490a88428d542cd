import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDelta, formatLapTime, formatSpeed } from "../../../core/utils/format.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { useClipAt } from "../../hooks/video/useClips.js";
import { useShiftTake, useSpeedAt } from "../../hooks/video/useSessionVideo.js";
import { AppText, Button, IconButton, Row, Section } from "../common/index.js";
import { ClipPlayer } from "./ClipPlayer.js";
import { LapListModal } from "./LapListModal.js";
import { Scrubber } from "./Scrubber.js";
import { StepButtons } from "./StepButtons.js";

/** What the log says at session time `tMs`, to hold against the picture. */
const LogReading = ({ sessionId, laps, tMs }) => {
  const { t } = useTranslation("video");
  const speed = formatSpeed(useSpeedAt(sessionId, tMs), useUnits());
  const lap = laps.findLast(({ startMs, timeMs }) => startMs <= tMs && tMs < startMs + timeMs);
  const place = lap
    ? `${t("lap", { number: lap.number })} · ${formatLapTime(tMs - lap.startMs, 1)}`
    : t("sync.noLap");
  return (
    <Row style={styles.reading}>
      <AppText variant="strong" style={styles.digits}>
        {place}
      </AppText>
      <AppText variant="strong" style={styles.digits}>
        {speed}
      </AppText>
    </Row>
  );
};

/** Plays one recording beside the log, and lets the user line the two up. */
export const TakeEditor = ({ sessionId, take, laps }) => {
  const { t } = useTranslation("video");
  const [atMs, setAtMs] = useState(0);
  const [wantsPlaying, setPlaying] = useState(false);
  const isPlaying = useIsFocused() && wantsPlaying;
  const [isChoosingLap, setChoosingLap] = useState(false);
  const shift = useShiftTake(take);

  const tMs = take.offsetMs + atMs;
  const clip = useClipAt(take.clips, tMs) ?? take.clips.at(-1);
  const clipStartMs = clip.offsetMs - take.offsetMs;
  const showAt = (ms) => setAtMs(Math.round(Math.min(take.durationMs - 1, Math.max(0, ms))));
  const holdAt = (ms) => {
    setPlaying(false);
    showAt(ms);
  };
  const endClip = () =>
    clip === take.clips.at(-1) ? holdAt(0) : showAt(clipStartMs + clip.durationMs);

  return (
    <>
      <ClipPlayer
        clip={clip}
        atMs={atMs - clipStartMs}
        isPlaying={isPlaying}
        onTime={(ms) => showAt(clipStartMs + ms)}
        onEnd={endClip}
      />
      <LogReading sessionId={sessionId} laps={laps} tMs={tMs} />
      <Row>
        <IconButton
          icon={isPlaying ? "pause" : "play"}
          label={t(isPlaying ? "player.pause" : "player.play")}
          onPress={() => setPlaying(!isPlaying)}
        />
        <Scrubber
          label={t("player.position")}
          valueText={formatLapTime(atMs, 1)}
          valueMs={atMs}
          lengthMs={take.durationMs}
          onChange={holdAt}
        />
        <AppText variant="secondary" style={[styles.digits, styles.position]}>
          {formatLapTime(atMs, 1)}
        </AppText>
      </Row>
      <StepButtons
        describe={(step) => t("player.step", { step })}
        onStep={(ms) => holdAt(atMs + ms)}
      />

      <Section title={t("sync.title")}>
        {laps.length > 0 && (
          <>
            <AppText variant="secondary">{t("sync.how")}</AppText>
            <Button
              label={t("sync.mark")}
              icon="flag-checkered"
              variant="secondary"
              onPress={() => {
                setPlaying(false);
                setChoosingLap(true);
              }}
            />
          </>
        )}
        <AppText variant="secondary">
          {t("sync.offset", { offset: formatDelta(take.offsetMs) })}
        </AppText>
        <StepButtons describe={(step) => t("sync.step", { step })} onStep={shift.mutate} />
      </Section>
      <LapListModal
        visible={isChoosingLap}
        title={t("sync.whichLap")}
        laps={laps}
        onChoose={(lap) => shift.mutate(lap.startMs - tMs)}
        onClose={() => setChoosingLap(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  reading: { justifyContent: "space-between" },
  digits: { fontVariant: ["tabular-nums"] },
  position: { minWidth: 52, textAlign: "right" },
});
