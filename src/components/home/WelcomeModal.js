import { useTranslation } from "react-i18next";
import { useWelcome } from "../../hooks/settings/usePreferences.js";
import { Button, ListRow, SheetModal } from "../common/index.js";

const ADVICE = [
  { key: "mount", icon: "cellphone-dock", tone: "info" },
  { key: "sky", icon: "satellite-variant", tone: "success" },
  { key: "listen", icon: "volume-high", tone: "warning" },
];

export const WelcomeModal = () => {
  const { t } = useTranslation("home");
  const { isDue, dismiss } = useWelcome();
  return (
    <SheetModal
      visible={isDue}
      title={t("welcome.title")}
      onClose={dismiss}
      footer={<Button label={t("welcome.start")} onPress={dismiss} />}
    >
      {ADVICE.map(({ key, ...look }) => (
        <ListRow
          key={key}
          title={t(`welcome.${key}`)}
          subtitle={t(`welcome.${key}Why`)}
          {...look}
        />
      ))}
    </SheetModal>
  );
};
