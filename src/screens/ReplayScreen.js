import { useTranslation } from "react-i18next";
import { formatClock } from "../../core/utils/format.js";
import { Banner, Button, ChoiceRow, Screen } from "../components/common/index.js";
import { FileRow } from "../components/recording/FileRow.js";
import { PLAYBACK_SPEEDS } from "../constants/playback.js";
import { useReplaySetup } from "../hooks/recording/useReplaySetup.js";

export const ReplayScreen = () => {
  const { t } = useTranslation("recording");
  const { log, trackFile, speed, setSpeed, isElsewhere, canStart, start, isStarting } =
    useReplaySetup();
  const fixes = log.content?.fixes;
  const logDetail = fixes
    ? t("replay.logDetail", {
        count: fixes.length,
        length: formatClock(fixes.at(-1).tMs - fixes[0].tMs),
      })
    : t("replay.logEmpty");
  const trackDetail =
    trackFile.content?.name ?? t(log.content?.track ? "replay.trackFromLog" : "replay.trackEmpty");

  return (
    <Screen
      title={t("replay.title")}
      subtitle={t("replay.subtitle")}
      footer={
        <Button
          icon="play"
          label={t("replay.start")}
          disabled={!canStart}
          busy={isStarting}
          onPress={start}
        />
      }
    >
      <FileRow file={log} icon="file-chart-outline" label={t("replay.log")} detail={logDetail} />
      <FileRow
        file={trackFile}
        icon="go-kart-track"
        label={t("replay.track")}
        detail={trackDetail}
      />
      {isElsewhere && <Banner tone="warning" message={t("replay.elsewhere")} />}
      {trackFile.name ? (
        <Button variant="plain" label={t("replay.removeTrack")} onPress={trackFile.remove} />
      ) : null}
      <ChoiceRow
        label={t("replay.speed")}
        options={PLAYBACK_SPEEDS.map((value) => ({ value, label: t("speed", { speed: value }) }))}
        value={speed}
        onChange={setSpeed}
      />
    </Screen>
  );
};
