import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isWorkedOut, loggedNameOf } from "../../../core/model/carSetup.js";
import { useUnits } from "../../contexts/PreferencesContext.js";
import { useCarSetupChange } from "../../hooks/devices/useCarChannels.js";
import { AppText, Badge, Button, Confirmed, ListRow, Row, Section } from "../common/index.js";
import { CarChannelModal } from "./CarChannelModal.js";
import { CarProfileModal } from "./CarProfileModal.js";
import { formatChannel } from "./deviceLooks.js";
import { TorqueImport } from "./TorqueImport.js";

const addressKey = (channel) => {
  if (channel.source === "can") return "can";
  if (isWorkedOut(channel)) return "workedOut";
  return channel.header ? "requestTo" : "request";
};

const ChannelRow = ({ channel, values, isResting, onPress }) => {
  const { t } = useTranslation("car");
  const units = useUnits();
  const { request, header, canId } = channel;
  const name = loggedNameOf(channel);
  return (
    <ListRow
      title={channel.name}
      subtitle={t(`own.${addressKey(channel)}`, { request, header, canId })}
      right={
        <AppText variant={isResting ? "secondary" : "strong"}>
          {isResting ? t("own.resting") : formatChannel(name, values[name], units)}
        </AppText>
      }
      onPress={onPress}
    >
      {channel.isUnconfirmed && (
        <Row>
          <Badge tone="warning" label={t("profiles.unconfirmed")} />
        </Row>
      )}
    </ListRow>
  );
};

/** The driver's own channels, and the ways to add some. Those from `restingSource` are not read. */
export const OwnCarChannels = ({ device, channels, restingSource }) => {
  const { t } = useTranslation("car");
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const clearing = useCarSetupChange(device.id);
  const removeAll = channels.length > 1 && (
    <Confirmed
      mutation={clearing}
      input={(setup) => ({ ...setup, channels: [] })}
      title={t("own.removeAllTitle")}
      message={t("own.removeMessage")}
      confirmLabel={t("own.confirmRemove")}
    >
      {(ask) => <Button label={t("own.removeAll")} variant="plain" onPress={ask} />}
    </Confirmed>
  );

  return (
    <Section title={t("own.title")} action={removeAll}>
      {channels.length === 0 && <AppText variant="secondary">{t("own.empty")}</AppText>}
      {channels.map((channel) => (
        <ChannelRow
          key={`${channel.name} ${channel.unit}`}
          channel={channel}
          values={device.values}
          isResting={channel.source === restingSource}
          onPress={() => setSheet({ kind: "channel", original: channel })}
        />
      ))}
      <Button
        label={t("profiles.action")}
        icon="car-sports"
        variant="secondary"
        onPress={() => setSheet({ kind: "profile" })}
      />
      <Button
        label={t("own.add")}
        icon="plus"
        variant="secondary"
        onPress={() => setSheet({ kind: "channel" })}
      />
      {device.reads.includes("request") && <TorqueImport deviceId={device.id} />}
      {sheet?.kind === "profile" && <CarProfileModal device={device} onClose={close} />}
      {sheet?.kind === "channel" && (
        <CarChannelModal device={device} original={sheet.original} onClose={close} />
      )}
    </Section>
  );
};
