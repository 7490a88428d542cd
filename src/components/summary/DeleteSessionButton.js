import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatBytes } from "../../../core/utils/format.js";
import { useSignedInUser } from "../../hooks/cloud/useAccount.js";
import { useCloudCheck } from "../../hooks/cloud/useCloudData.js";
import { useSessionCopy, useSessionRemoval } from "../../hooks/cloud/useSessionCopy.js";
import { AppText, Banner, ConfirmModal, IconButton, SwitchRow } from "../common/index.js";

/** What is left of the session once it has gone from this phone. */
const Remains = ({ copy: { isInCloud, unsentVideoBytes, hasUnsentEdits } }) => {
  const { t } = useTranslation("cloud");
  const user = useSignedInUser();
  const check = useCloudCheck();
  if (!isInCloud)
    return <Banner tone="warning" message={t(user ? "remains.nothing" : "remains.unknown")} />;
  const losses = [
    unsentVideoBytes > 0 && t("remains.noVideo", { size: formatBytes(unsentVideoBytes) }),
    hasUnsentEdits && t("remains.noEdits"),
  ].filter(Boolean);
  return (
    <>
      {losses.length > 0 ? (
        <Banner tone="danger" message={losses.join(" ")} />
      ) : (
        <Banner tone="success" message={t("remains.whole")} />
      )}
      {check.isError && (
        <AppText variant="secondary">{t("lastKnown", { problem: check.error.message })}</AppText>
      )}
    </>
  );
};

const Question = ({ sessionId, onDeleted, onCancel }) => {
  const { t } = useTranslation("summary");
  const { data: copy, isPending } = useSessionCopy(sessionId);
  const removal = useSessionRemoval(sessionId, onDeleted);
  const [fromCloudToo, setFromCloudToo] = useState(false);
  return (
    <ConfirmModal
      destructive
      visible={!isPending && !removal.isSuccess}
      title={t("deleteTitle")}
      message={t("cloud:remains.why")}
      confirmLabel={t("delete")}
      busy={removal.isPending}
      onConfirm={() => removal.mutate({ fromCloudToo, title: copy?.title })}
      onCancel={onCancel}
    >
      {copy && <Remains copy={{ ...copy, isInCloud: copy.isInCloud && !fromCloudToo }} />}
      {copy?.isInCloud && (
        <SwitchRow
          title={t("cloud:remains.cloudToo")}
          value={fromCloudToo}
          onChange={setFromCloudToo}
        />
      )}
    </ConfirmModal>
  );
};

export const DeleteSessionButton = (props) => {
  const { t } = useTranslation("summary");
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="danger"
        label={t("deleteSession")}
        onPress={() => setAsking(true)}
      />
      {isAsking && <Question {...props} onCancel={() => setAsking(false)} />}
    </>
  );
};
