import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { useFilming, useSessionToFilm } from "../../hooks/video/useSessionCamera.js";
import { Badge, Row } from "../common/index.js";
import { askForCamera, Viewfinder } from "./Viewfinder";
import { useRenderFault } from "../../hooks/shell/useRenderFault.js";

const NoVideo = () => {
  const { t } = useTranslation("video");
  return <Badge icon="video-off" tone="warning" label={t("camera.noVideo")} />;
};

const CameraFault = ({ error }) => {
  useRenderFault("Camera", error);
  return <NoVideo />;
};

const Filming = ({ session }) => {
  const { t } = useTranslation("video");
  const { state, isRecording, onReady, onError } = useFilming(session, askForCamera);
  if (state === "failed") return <NoVideo />;
  return (
    <Row>
      {state === "open" && (
        <Viewfinder facing={session.camera} onReady={onReady} onError={onError} />
      )}
      {isRecording && <Badge icon="record" tone="danger" label={t("camera.recording")} />}
    </Row>
  );
};

/** Films the running session while it is on screen, if the session asks for a camera. */
export const SessionCamera = () => {
  const session = useSessionToFilm();
  return (
    session && (
      <ErrorBoundary key={session.id} FallbackComponent={CameraFault}>
        <Filming session={session} />
      </ErrorBoundary>
    )
  );
};
