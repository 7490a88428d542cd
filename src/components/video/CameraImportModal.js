import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatBytes, formatDateTime } from "../../../core/utils/format.js";
import { useScreenAwake } from "../../hooks/common/useScreenAwake.js";
import { useCameraImport } from "../../hooks/video/useCameraImport.js";
import {
  AppText,
  Banner,
  Button,
  ChoiceRow,
  EmptyState,
  ListRow,
  ProgressBar,
  SheetModal,
} from "../common/index.js";

const NEWEST_SHOWN = 50;

// Cameras write their local time as if it were UTC, so it is shown as written.
const asWritten = (ms) => ms + new Date(ms).getTimezoneOffset() * 60_000;

const RecordingRow = ({ recording, quality, onPress }) => {
  const { t } = useTranslation("video");
  const files = recording.chapters.map((chapter) => chapter[quality]);
  const title = formatDateTime(asWritten(recording.cameraTime));
  if (recording.isSpherical)
    return <ListRow icon="rotate-360" title={title} subtitle={t("actionCamera.spherical")} />;
  if (files.includes(null))
    return <ListRow icon="filmstrip" title={title} subtitle={t("actionCamera.noPreview")} />;
  const size = formatBytes(files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
  const subtitle = [files[0].name, t("actionCamera.chapters", { count: files.length }), size].join(
    " · ",
  );
  return <ListRow icon="filmstrip" title={title} subtitle={subtitle} onPress={onPress} />;
};

export const CameraImportModal = ({ session, camera, onClose }) => {
  const { t } = useTranslation("video");
  useScreenAwake();
  const [quality, setQuality] = useState("full");
  const { recordings, copy, fraction } = useCameraImport(session, camera.id);
  const error = recordings.isFetching ? null : (recordings.error ?? copy.error);

  const content = () => {
    if (recordings.isFetching) return <EmptyState icon="wifi" title={t("actionCamera.joining")} />;
    if (recordings.error)
      return <Button label={t("actionCamera.retry")} onPress={() => recordings.refetch()} />;
    if (copy.isPending) {
      return (
        <>
          <AppText>{t("actionCamera.copying")}</AppText>
          <ProgressBar label={t("actionCamera.copying")} value={fraction} />
          <Button label={t("cancel")} variant="danger" onPress={onClose} />
        </>
      );
    }
    if (!recordings.data?.length) {
      return (
        <EmptyState
          icon="video-off"
          title={t("actionCamera.empty")}
          message={t("actionCamera.emptyHint")}
        />
      );
    }
    return (
      <>
        <AppText variant="secondary">{t("actionCamera.hint")}</AppText>
        <ChoiceRow
          label={t("actionCamera.quality")}
          options={["full", "preview"].map((value) => ({
            value,
            label: t(`actionCamera.${value}`),
          }))}
          value={quality}
          onChange={setQuality}
        />
        {recordings.data.slice(0, NEWEST_SHOWN).map((recording) => (
          <RecordingRow
            key={recording.id}
            recording={recording}
            quality={quality}
            onPress={() => copy.mutate({ recording, quality }, { onSuccess: onClose })}
          />
        ))}
      </>
    );
  };

  return (
    <SheetModal visible title={camera.name} onClose={onClose}>
      {error && <Banner tone="danger" title={t("clips.addFailed")} message={error.message} />}
      {content()}
    </SheetModal>
  );
};
