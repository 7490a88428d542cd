// expo-camera cannot record in a browser; MediaRecorder can, and needs no picture on screen.
import { useEffect } from "react";

const CHUNK_MS = 1000;

const openStream = (facing) =>
  navigator.mediaDevices.getUserMedia({
    audio: true,
    video: { facingMode: facing === "front" ? "user" : "environment" },
  });

const closeStream = (stream) => stream.getTracks().forEach((track) => track.stop());

const cameraOn = (stream) => {
  const recorder = new MediaRecorder(stream, { videoKeyFrameIntervalDuration: CHUNK_MS });
  const stop = () => recorder.state !== "inactive" && recorder.stop();
  const record = (maxBytes) =>
    new Promise((resolve) => {
      const chunks = [];
      let sizeBytes = 0;
      recorder.ondataavailable = ({ data }) => {
        chunks.push(data);
        sizeBytes += data.size;
        if (sizeBytes > maxBytes) stop();
      };
      recorder.onstop = () => {
        const name = chunks[0]?.type.includes("mp4") ? "camera.mp4" : "camera.webm";
        resolve({ blob: new Blob(chunks), name });
      };
      recorder.start(CHUNK_MS);
    });
  return { record, stop };
};

export const Viewfinder = ({ facing, onReady, onError }) => {
  useEffect(() => {
    let mounted = true;
    const opening = openStream(facing);
    opening.then((stream) => mounted && onReady(cameraOn(stream))).catch(onError);
    return () => {
      mounted = false;
      opening.then(closeStream, () => {});
    };
  }, [facing, onReady, onError]);
  return null;
};
