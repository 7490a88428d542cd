import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge, Row } from "../common/index.js";

const LOW_RATE_HZ = 5;
const LOW_BATTERY_PCT = 20;
const STATUS_LOOKS = {
  connected: { tone: "success", icon: "check-circle" },
  connecting: { tone: "info", icon: "progress-clock" },
  nodata: { tone: "warning", icon: "alert" },
  disconnected: { tone: "neutral", icon: "link-off" },
};

const fixLabel = (t, { fixType = "any", satellites, accuracyM }) =>
  [
    t(`fix.${fixType}`),
    satellites && t("satellites", { count: satellites }),
    accuracyM && `±${accuracyM.toFixed(accuracyM < 10 ? 1 : 0)} m`,
  ]
    .filter(Boolean)
    .join(" · ");

/** Status, measured rate, fix quality and battery. */
export const DeviceBadges = ({ device: { type, status, problem, rateHz, info } }) => {
  const { t } = useTranslation("devices");
  const isFailing = status === "disconnected" && problem && problem !== "locationNotAsked";
  return (
    <Row wrap style={styles.badges}>
      <Badge
        label={t(`status.${status}`)}
        {...STATUS_LOOKS[status]}
        {...(isFailing && { tone: "danger" })}
      />
      {rateHz > 0 && type !== "actioncam" && (
        <Badge
          label={`${rateHz < LOW_RATE_HZ ? rateHz : Math.round(rateHz)} Hz`}
          tone={info.hasFix && rateHz < LOW_RATE_HZ ? "warning" : "info"}
        />
      )}
      {info.hasFix && (
        <Badge
          label={fixLabel(t, info)}
          icon="crosshairs-gps"
          tone={info.fixType === "2d" ? "warning" : "neutral"}
        />
      )}
      {problem === "noFix" && <Badge label={t("fix.none")} icon="crosshairs-off" tone="warning" />}
      {info.batteryPct >= 0 && (
        <Badge
          label={t("battery", { percent: info.batteryPct })}
          icon={info.charging ? "battery-charging" : "battery"}
          tone={info.batteryPct <= LOW_BATTERY_PCT ? "danger" : "neutral"}
        />
      )}
      {info.supplyV > 0 && <Badge label={`${info.supplyV.toFixed(1)} V`} icon="car-battery" />}
      {info.recording && <Badge label={t("recording")} icon="record-circle" tone="danger" />}
    </Row>
  );
};

const styles = StyleSheet.create({ badges: { gap: 6, marginTop: 6 } });
