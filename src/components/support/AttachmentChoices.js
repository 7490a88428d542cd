import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Icon, IconButton, ListRow } from "../common/index.js";
import { FILE_ICONS, FileRow } from "./FileRow.js";
import { SessionLogModal } from "./SessionLogModal.js";

export const AttachmentChoices = ({ files, attachLog, attachPicture, detach }) => {
  const { t } = useTranslation("support");
  const [isChoosingLog, setChoosingLog] = useState(false);

  const choice = (kind, isBusy, onPress) => {
    const file = files.find((attached) => attached.kind === kind);
    if (file) {
      const label = t("files.remove", { name: t(`files.name.${kind}`) });
      const remove = <IconButton icon="close" label={label} onPress={() => detach.mutate(kind)} />;
      return <FileRow file={file} tone="success" right={remove} />;
    }
    return (
      <ListRow
        icon={FILE_ICONS[kind]}
        title={t(`files.attach.${kind}`)}
        subtitle={t(`files.warning.${kind}`)}
        right={isBusy ? <ActivityIndicator /> : <Icon name="plus" />}
        disabled={isBusy}
        onPress={onPress}
      />
    );
  };
  const chooseLog = (session) => {
    setChoosingLog(false);
    attachLog.mutate(session);
  };

  return (
    <>
      {choice("log", attachLog.isPending, () => setChoosingLog(true))}
      {choice("picture", attachPicture.isPending, () => attachPicture.mutate())}
      {isChoosingLog && (
        <SessionLogModal onChoose={chooseLog} onClose={() => setChoosingLog(false)} />
      )}
    </>
  );
};
