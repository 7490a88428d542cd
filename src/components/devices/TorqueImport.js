import { useTranslation } from "react-i18next";
import { useTorqueImport } from "../../hooks/devices/useCarChannels.js";
import { Banner, Button } from "../common/index.js";
import { SaveError } from "./DeviceFormModal.js";

const MOST_LISTED = 50;

const Outcome = ({ channels, skipped }) => {
  const { t } = useTranslation("car");
  const lines = skipped.slice(0, MOST_LISTED).map((row) => t("import.skipped", row));
  if (skipped.length > MOST_LISTED)
    lines.push(t("import.more", { count: skipped.length - MOST_LISTED }));
  return (
    <Banner
      tone={skipped.length > 0 ? "warning" : "success"}
      title={t("import.added", { count: channels.length })}
      message={lines.join("\n\n")}
    />
  );
};

export const TorqueImport = ({ deviceId }) => {
  const { t } = useTranslation("car");
  const importing = useTorqueImport(deviceId);
  return (
    <>
      <Button
        label={t("import.action")}
        icon="file-import-outline"
        variant="secondary"
        busy={importing.isPending}
        onPress={() => importing.mutate()}
      />
      <SaveError error={importing.error} />
      {importing.data && <Outcome {...importing.data} />}
    </>
  );
};
