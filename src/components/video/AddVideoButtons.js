import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useActionCameras } from "../../hooks/video/useCameraImport.js";
import { useAddVideoFile } from "../../hooks/video/useSessionVideo.js";
import { Banner, Button } from "../common/index.js";
import { CameraImportModal } from "./CameraImportModal.js";

export const AddVideoButtons = ({ session, onAdded }) => {
  const { t } = useTranslation("video");
  const addFile = useAddVideoFile(session.id);
  const cameras = useActionCameras();
  const [camera, setCamera] = useState(null);
  return (
    <>
      {addFile.error && (
        <Banner tone="danger" title={t("clips.addFailed")} message={addFile.error.message} />
      )}
      <Button
        label={t("clips.addFile")}
        icon="file-video-outline"
        variant="secondary"
        busy={addFile.isPending}
        onPress={() =>
          addFile.mutate(undefined, { onSuccess: (clip) => clip && onAdded(clip.takeId) })
        }
      />
      {cameras.map((each) => (
        <Button
          key={each.id}
          label={t("clips.addFromCamera", { name: each.name })}
          icon="camera-wireless-outline"
          variant="secondary"
          onPress={() => setCamera(each)}
        />
      ))}
      {camera && (
        <CameraImportModal session={session} camera={camera} onClose={() => setCamera(null)} />
      )}
    </>
  );
};
