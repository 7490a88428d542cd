import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatDateTime } from "../../../core/utils/format.js";
import { useUnfinishedSession } from "../../hooks/recording/useUnfinishedSession.js";
import { Banner, Button } from "../common/index.js";

/** Offers to resume or close a session that was cut off. Draws nothing when there is none. */
export const UnfinishedSessionCard = () => {
  const { t } = useTranslation("recording");
  const isFocused = useIsFocused();
  const { session, isRunning, canResume, isResuming, isClosing, ...act } = useUnfinishedSession();

  // Android can rebuild the screens while the session goes on in the background.
  if (isRunning && isFocused) {
    return (
      <Banner tone="success" title={t("unfinished.running")}>
        <Button label={t("unfinished.showTimer")} onPress={act.showTimer} />
      </Banner>
    );
  }
  if (!session) return null;
  const message = t("unfinished.message", {
    track: session.track?.name ?? t("live.newTrack"),
    started: formatDateTime(session.startedAt),
    count: session.lapCount,
  });
  return (
    <Banner tone="warning" title={t("unfinished.title")} message={message}>
      {canResume && (
        <Button
          icon="play"
          label={t("unfinished.resume")}
          busy={isResuming}
          disabled={isClosing}
          onPress={act.resume}
        />
      )}
      <Button
        variant="plain"
        label={t("unfinished.close")}
        busy={isClosing}
        disabled={isResuming}
        onPress={act.close}
      />
    </Banner>
  );
};
