import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Banner, ListRow } from "../common/index.js";

/** A file to pick, as `useReplaySetup` describes it, with the reason if it could not be read. */
export const FileRow = ({ file, icon, label, detail }) => {
  const { t } = useTranslation("recording");
  return (
    <>
      <ListRow
        icon={file.content ? "check" : icon}
        tone={file.content ? "success" : "info"}
        title={file.content ? file.name : label}
        subtitle={detail}
        right={file.isReading ? <ActivityIndicator aria-label={t("loading")} /> : undefined}
        onPress={file.pick}
      />
      {file.content?.notes?.length > 0 && (
        <Banner tone="warning" message={file.content.notes.join("\n")} />
      )}
      {file.error && (
        <Banner
          tone="danger"
          title={t("replay.unreadable", { name: file.name })}
          message={file.error.message}
        />
      )}
    </>
  );
};
