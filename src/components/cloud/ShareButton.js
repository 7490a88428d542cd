import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLogSharing, useTeams, useUploadDeletion } from "../../hooks/cloud/useCloudData.js";
import { AppText, Button, Confirmed, OptionRow, QueryView, SheetModal } from "../common/index.js";

/** Chooses who sees one of the driver's own uploads. */
export const ShareButton = ({ log, style }) => {
  const { t } = useTranslation("cloud");
  const [isOpen, setOpen] = useState(false);
  const teams = useTeams(isOpen);
  const sharing = useLogSharing(log.sessionId);
  const { deletion } = useUploadDeletion(log);
  const close = () => setOpen(false);

  const option = ({ id, name }) => (
    <OptionRow
      key={id}
      icon={id ? "account-group" : "lock"}
      title={name}
      selected={id === log.teamId}
      disabled={sharing.isPending}
      onPress={() => sharing.mutate(id, { onSuccess: close })}
    />
  );

  return (
    <>
      <Button
        label={t("share.open")}
        icon="account-multiple"
        variant="secondary"
        style={style}
        onPress={() => setOpen(true)}
      />
      <SheetModal visible={isOpen} title={t("share.title")} onClose={close}>
        <AppText tone="muted">{t("share.why")}</AppText>
        {option({ id: null, name: t("share.onlyMe") })}
        <QueryView query={teams}>
          {(all) =>
            all.length > 0 ? all.map(option) : <AppText tone="muted">{t("share.noTeams")}</AppText>
          }
        </QueryView>
        <Confirmed
          mutation={deletion}
          title={t("share.deleteQuestion")}
          message={t("share.deleteWhy")}
          confirmLabel={t("common:delete")}
          onDone={close}
        >
          {(ask) => <Button label={t("share.delete")} variant="danger" onPress={ask} />}
        </Confirmed>
      </SheetModal>
    </>
  );
};
