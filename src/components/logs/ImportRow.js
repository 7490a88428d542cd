import { useTranslation } from "react-i18next";
import { formatBytes } from "../../../core/utils/format.js";
import { AppText, ListRow } from "../common/index.js";

const LOOKS = {
  waiting: { icon: "file-chart-outline", tone: "neutral" },
  reading: { icon: "file-import", tone: "info" },
  imported: { icon: "check", tone: "success" },
  duplicate: { icon: "content-duplicate", tone: "info" },
  failed: { icon: "alert-circle", tone: "danger" },
  cancelled: { icon: "cancel", tone: "neutral" },
};

/** One picked file, and what became of it. */
export const ImportRow = ({ item: { file, status, result, error }, onOpen }) => {
  const { t } = useTranslation("logs");
  const size = file.size ? formatBytes(file.size) : "";
  return (
    <ListRow
      {...LOOKS[status]}
      title={file.name}
      subtitle={error?.message ?? t(`import.status.${status}`, { count: result?.lapCount, size })}
      onPress={result && (() => onOpen(result.id))}
    >
      {result?.notes?.map((note) => (
        <AppText key={note} variant="secondary" tone="warning">
          {note}
        </AppText>
      ))}
    </ListRow>
  );
};
