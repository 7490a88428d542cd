import { useTranslation } from "react-i18next";
import { CAR_PROFILES } from "../../../core/devices/car/profiles.js";
import { withChannels } from "../../../core/model/carSetup.js";
import { useCarSetupChange, useSavedCarSetups } from "../../hooks/devices/useCarChannels.js";
import { AppText, Badge, ListRow, Row, SheetModal } from "../common/index.js";
import { SaveError } from "./DeviceFormModal.js";

const NAMES_SHOWN = 6;

export const CarProfileModal = ({ device, onClose }) => {
  const { t } = useTranslation("car");
  const saving = useCarSetupChange(device.id, { showsOwnError: true });
  const saved = useSavedCarSetups(device);
  const profiles = Object.entries(CAR_PROFILES).filter(([, [{ source }]]) =>
    device.reads.includes(source),
  );
  return (
    <SheetModal visible title={t("profiles.title")} onClose={onClose}>
      <AppText variant="secondary">{t("profiles.note")}</AppText>
      <SaveError error={saving.error} />
      {saved.map(({ id, name, channels, ...choices }) => (
        <ListRow
          key={id}
          icon="history"
          title={t("profiles.saved", { name })}
          subtitle={channels
            .slice(0, NAMES_SHOWN)
            .map((channel) => channel.name)
            .join(", ")}
          onPress={() =>
            saving.mutate((setup) => ({ ...withChannels(setup, channels), ...choices }), {
              onSuccess: onClose,
            })
          }
        />
      ))}
      {profiles.map(([id, channels]) => (
        <ListRow
          key={id}
          icon="car-sports"
          title={t(`profiles.${id}.name`)}
          subtitle={t(`profiles.${id}.hint`)}
          onPress={() =>
            saving.mutate((setup) => withChannels(setup, channels), { onSuccess: onClose })
          }
        >
          <Row>
            <Badge tone="warning" label={t("profiles.unconfirmed")} />
          </Row>
        </ListRow>
      ))}
    </SheetModal>
  );
};
