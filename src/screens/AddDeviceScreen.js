import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, ListRow, Screen } from "../components/common/index.js";
import { ConnectionChoices } from "../components/devices/ConnectionChoices.js";
import { DEVICE_TYPES, TYPE_ICONS } from "../components/devices/deviceLooks.js";

export const AddDeviceScreen = () => {
  const { t } = useTranslation("devices");
  const [chosenType, setChosenType] = useState(null);
  return (
    <Screen title={t("add")} subtitle={chosenType ? null : t("chooseType")}>
      {(chosenType ? [chosenType] : DEVICE_TYPES).map((type) => (
        <ListRow
          key={type}
          icon={TYPE_ICONS[type]}
          title={t(`types.${type}.title`)}
          subtitle={t(`types.${type}.hint`)}
          right={chosenType && <AppText tone="info">{t("changeType")}</AppText>}
          onPress={() => setChosenType(chosenType ? null : type)}
        />
      ))}
      {chosenType && <ConnectionChoices type={chosenType} />}
    </Screen>
  );
};
