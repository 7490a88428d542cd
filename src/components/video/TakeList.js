import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatBytes, formatClock } from "../../../core/utils/format.js";
import { useRemoveTake } from "../../hooks/video/useSessionVideo.js";
import { Button, ConfirmModal, OptionRow } from "../common/index.js";

export const TakeList = ({ takes, chosen, onChoose }) => {
  const { t } = useTranslation("video");
  const [isAsking, setAsking] = useState(false);
  const remove = useRemoveTake();
  const describe = ({ durationMs, sizeBytes, clips }) =>
    [
      formatClock(durationMs),
      formatBytes(sizeBytes),
      t(clips.every(({ cloudUrl }) => cloudUrl) ? "clips.archived" : "clips.local"),
    ].join(" · ");

  return (
    <>
      {takes.map((take) => (
        <OptionRow
          key={take.id}
          icon="filmstrip"
          title={take.name}
          subtitle={describe(take)}
          selected={take === chosen}
          onPress={() => onChoose(take.id)}
        />
      ))}
      <Button label={t("clips.remove")} variant="danger" onPress={() => setAsking(true)} />
      <ConfirmModal
        visible={isAsking}
        title={t("clips.removeTitle", { name: chosen.name })}
        message={t("clips.removeMessage")}
        confirmLabel={t("clips.removeConfirm")}
        destructive
        busy={remove.isPending}
        onConfirm={() => remove.mutate(chosen, { onSettled: () => setAsking(false) })}
        onCancel={() => setAsking(false)}
      />
    </>
  );
};
