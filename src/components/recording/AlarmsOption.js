import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { alarmLimit, ALARMS } from "../../../core/cockpit/alarms.js";
import { formatReading } from "../../../core/cockpit/fields.js";
import { AppText, IconButton, Row, SwitchRow } from "../common/index.js";
import { SheetRow } from "./SheetRow.js";

const LimitStepper = ({ channel, limit, onChange }) => {
  const { t } = useTranslation("recording");
  const { side, step, least, most } = ALARMS[channel];
  const stepButton = (icon, next) => (
    <IconButton
      repeats
      icon={icon}
      label={t(`alarms.${icon}`, { name: t(`alarms.names.${channel}`) })}
      disabled={next < least || next > most}
      onPress={() => onChange(next)}
    />
  );
  return (
    <Row style={styles.stepper}>
      <AppText variant="time" style={styles.limit}>
        {t(`alarms.${side}`, { limit: formatReading(channel, limit) })}
      </AppText>
      {stepButton("minus", limit - step)}
      {stepButton("plus", limit + step)}
    </Row>
  );
};

/** `value` is a session's `alarmLimits`. */
export const AlarmsOption = ({ value, onChange }) => {
  const { t } = useTranslation("recording");
  const alarms = Object.keys(ALARMS).map((channel) => ({
    channel,
    name: t(`alarms.names.${channel}`),
    limit: alarmLimit(value, channel),
    onChange: (limit) => onChange({ ...value, [channel]: limit }),
  }));
  const summary = alarms
    .filter(({ limit }) => limit !== null)
    .map(({ channel, name, limit }) => `${name}\u00a0${formatReading(channel, limit)}`);
  return (
    <SheetRow
      icon="alert"
      tone="warning"
      title={t("alarms.title")}
      subtitle={summary.join(", ") || t("alarms.none")}
      about={t("alarms.about")}
    >
      {alarms.map((alarm) => (
        <Fragment key={alarm.channel}>
          <SwitchRow
            title={alarm.name}
            value={alarm.limit !== null}
            onChange={(isOn) => alarm.onChange(isOn ? ALARMS[alarm.channel].limit : null)}
          />
          {alarm.limit !== null && <LimitStepper {...alarm} />}
        </Fragment>
      ))}
    </SheetRow>
  );
};

const styles = StyleSheet.create({
  stepper: { marginTop: -8, paddingLeft: 17 },
  limit: { flex: 1 },
});
