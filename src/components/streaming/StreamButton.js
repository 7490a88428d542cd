import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LIVE_REFUSALS } from "../../../core/api/liveStream.js";
import { TOUCH_SIZE } from "../../constants/theme.js";
import {
  makeStreamLink,
  revokeStreamLink,
  useStreamStatus,
} from "../../hooks/streaming/useStreamStatus.js";
import { Banner, Button, Icon, SheetModal, Touchable } from "../common/index.js";
import { LiveLabel } from "../recording/LiveLabel.js";
import { LIVE_COLORS } from "../recording/liveLook.js";
import { LinkCard } from "./LinkCard.js";

const PODIUM_FAULTS = ["down", "keyRefused", "noKey"];

/** The text key of each chosen audience that the server says it cannot reach. */
const unreached = ({ audience, reach }) =>
  [
    audience.teamId && reach.team === false && "unreached.team",
    PODIUM_FAULTS.includes(reach.podium) && `unreached.${reach.podium}`,
  ].filter(Boolean);

const LinkControls = ({ link }) => {
  const { t } = useTranslation("streaming");
  if (!link) return <Button label={t("link.make")} variant="secondary" onPress={makeStreamLink} />;
  return (
    <LinkCard link={link}>
      <Button label={t("link.revoke")} variant="danger" onPress={revokeStreamLink} />
    </LinkCard>
  );
};

/** On the Live timer: whether the stream is live. It opens the reason, and the link. */
export const StreamButton = ({ status }) => {
  const { t } = useTranslation("streaming");
  const [isOpen, setOpen] = useState(false);
  const { state } = status;
  const isLive = state === "live";
  const color = isLive ? LIVE_COLORS.text : LIVE_COLORS.warning;
  const title = t(`stream.${state}.title`);
  return (
    <>
      <Touchable
        aria-label={t("timer.label", { title })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Icon name={isLive ? "access-point" : "access-point-off"} color={color} />
        <LiveLabel size={12} color={color} selectable={false} maxFontSizeMultiplier={1}>
          {t(isLive ? "timer.on" : "timer.off")}
        </LiveLabel>
      </Touchable>
      <SheetModal visible={isOpen} title={t("title")} onClose={() => setOpen(false)}>
        <Banner tone={isLive ? "success" : "warning"} message={t(`stream.${state}.detail`)} />
        {unreached(status).map((key) => (
          <Banner key={key} tone="warning" message={t(key)} />
        ))}
        {!(state in LIVE_REFUSALS) && <LinkControls link={status.link} />}
      </SheetModal>
    </>
  );
};

/** For the timer's status line: why the stream is not live, or whom it does not reach. */
export const StreamNote = (words) => {
  const { t } = useTranslation("streaming");
  const status = useStreamStatus();
  if (!status) return null;
  const key = status.state === "live" ? unreached(status)[0] : `stream.${status.state}.title`;
  return (
    key && (
      <LiveLabel {...words} color={LIVE_COLORS.warning} style={styles.note}>
        {t(key)}
      </LiveLabel>
    )
  );
};

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  note: { maxWidth: "45%", textAlign: "right" },
});
