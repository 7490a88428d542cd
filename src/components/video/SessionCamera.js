import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { useRenderFault } from "../../hooks/shell/useRenderFault.js";
import { useFilmingOrientation } from "../../hooks/video/useFilmingOrientation";
import { useFilming, useSessionToFilm } from "../../hooks/video/useSessionCamera.js";
import { Badge } from "../common/index.js";
import { Viewfinder } from "./Viewfinder";

const NoVideo = () => {
  const { t } = useTranslation("video");
  return <Badge icon="video-off" tone="warning" label={t("camera.noVideo")} />;
};

const CameraFault = ({ error }) => {
  useRenderFault("Camera", error);
  return <NoVideo />;
};

const Filming = ({ session, onTurned }) => {
  const { state, ...handlers } = useFilming(session);
  if (state === "failed") return <NoVideo />;
  return (
    state === "open" && <Viewfinder facing={session.camera} onTurned={onTurned} {...handlers} />
  );
};

/** Begins a new clip when the phone is turned, so that none is filmed on its side. */
const UprightFilming = ({ session }) => {
  const orientation = useFilmingOrientation();
  const [turns, setTurns] = useState(0);
  return (
    orientation !== null && (
      <Filming
        key={`${orientation} ${turns}`}
        session={session}
        onTurned={() => setTurns(turns + 1)}
      />
    )
  );
};

/** Films the running session while it is on screen, if the session asks for a camera. */
export const SessionCamera = () => {
  const session = useSessionToFilm();
  return (
    session && (
      <ErrorBoundary key={session.id} FallbackComponent={CameraFault}>
        <UprightFilming session={session} />
      </ErrorBoundary>
    )
  );
};
