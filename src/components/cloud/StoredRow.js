import { useTranslation } from "react-i18next";
import { useCloudDeletion } from "../../hooks/cloud/useCloudData.js";
import { useTransferIds } from "../../hooks/cloud/useTransfers.js";
import { Badge, Confirmed, IconButton, ListRow } from "../common/index.js";

/** One thing that the server holds: an `item` of the backup, or whatever is at `path`. */
export const StoredRow = ({ title, subtitle, item, path }) => {
  const { t } = useTranslation("cloud");
  const { deletion, jobId } = useCloudDeletion({ ...item, path, title });
  const isQueued = useTransferIds(({ id }) => id === jobId).length > 0 && !deletion.isPending;
  const button = (
    <Confirmed
      mutation={deletion}
      title={t("storage.question")}
      message={t(item?.kind === "session" ? "share.deleteWhy" : "storage.why", { title })}
      confirmLabel={t("common:delete")}
    >
      {(ask) => (
        <IconButton
          icon="trash-can-outline"
          tone="danger"
          label={t("storage.delete", { title })}
          onPress={ask}
        />
      )}
    </Confirmed>
  );
  return (
    <ListRow
      testID="stored-row"
      title={title}
      subtitle={subtitle}
      right={isQueued ? <Badge tone="warning" label={t("storage.deleting")} /> : button}
    />
  );
};
