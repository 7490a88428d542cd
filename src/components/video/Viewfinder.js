import { CameraView } from "expo-camera";
import { useRef } from "react";
import { StyleSheet } from "react-native";

// Later than this, what looks like a turn of the phone is a corner's force.
const MOUNTING_MS = 60_000;

/**
 * Opens a camera, and hands `onReady` a `{record(maxBytes), stop()}`. `record` resolves with the
 * file once it ends. A phone records only while this view is mounted. iOS films the way the phone
 * is held as a clip starts, so `onTurned` tells that it has since been put sideways in its mount.
 */
export const Viewfinder = ({ facing, onReady, onTurned, onError }) => {
  const view = useRef(null);
  const held = useRef(null);
  const clip = useRef(null);
  const noteTurn = ({ orientation }) => {
    held.current = orientation;
    const isMounting = performance.now() - clip.current?.startedAt < MOUNTING_MS;
    if (isMounting && /landscape/.test(orientation) && orientation !== clip.current.held)
      onTurned();
  };
  const handOver = () => {
    // React clears the ref before effects clean up, and the recording must still be stopped then.
    const camera = view.current;
    onReady({
      record: async (maxBytes) => {
        clip.current = { startedAt: performance.now(), held: held.current };
        const { uri } = await camera.recordAsync({ maxFileSize: maxBytes });
        return { uri, name: uri.split("/").pop() };
      },
      stop: () => camera.stopRecording(),
    });
  };
  return (
    <CameraView
      ref={view}
      style={styles.preview}
      mode="video"
      videoQuality="1080p"
      facing={facing}
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={noteTurn}
      onCameraReady={handOver}
      onMountError={onError}
    />
  );
};

const styles = StyleSheet.create({
  preview: { width: 56, height: 32, borderRadius: 6, overflow: "hidden" },
});
