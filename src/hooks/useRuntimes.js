import { useCloudRuntime } from "./useCloudRuntime.js";
import { useDeviceRuntime } from "./useDeviceRuntime.js";
import { useRecordingRuntime } from "./useRecordingRuntime.js";
import { useStreamingRuntime } from "./useStreamingRuntime.js";
import { useSupportRuntime } from "./useSupportRuntime.js";
import { useTrackRuntime } from "./useTrackRuntime.js";
import { useVideoRuntime } from "./useVideoRuntime.js";

/** Starts the work that outlives any one screen. */
export const useRuntimes = () => {
  useDeviceRuntime();
  useRecordingRuntime();
  useCloudRuntime();
  useStreamingRuntime();
  useSupportRuntime();
  useTrackRuntime();
  useVideoRuntime();
};
