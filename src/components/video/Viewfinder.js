import { Camera, CameraView } from "expo-camera";
import { useRef } from "react";
import { StyleSheet } from "react-native";

/** Asks for the camera and the microphone, and tells whether both are allowed. */
export const askForCamera = async () =>
  (await Camera.requestCameraPermissionsAsync()).granted &&
  (await Camera.requestMicrophonePermissionsAsync()).granted;

/**
 * Opens a camera, and hands `onReady` a `{record(maxBytes), stop()}`. `record` resolves with the
 * file once it ends. A phone records only while this view is mounted.
 */
export const Viewfinder = ({ facing, onReady, onError }) => {
  const view = useRef(null);
  const handOver = () => {
    // React clears the ref before effects clean up, and the recording must still be stopped then.
    const camera = view.current;
    onReady({
      record: async (maxBytes) => {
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
      onCameraReady={handOver}
      onMountError={onError}
    />
  );
};

const styles = StyleSheet.create({
  preview: { width: 56, height: 32, borderRadius: 6, overflow: "hidden" },
});
