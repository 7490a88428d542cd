import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { deviceHub } from "../../services/devices/deviceService.js";
import * as files from "../../services/files/fileService";
import { db } from "../../services/logbook/database.js";
import { importRecording } from "../../services/video/cameraImport.js";
import { createCameraVisit } from "../../services/video/cameraVisit.js";
import { clipLibrary } from "../../services/video/videoService.js";

export const useActionCameras = () =>
  useQuery({
    queryKey: ["actionCameras"],
    queryFn: async () => {
      await deviceHub.load();
      return deviceHub.records().filter(({ type }) => type === "actioncam");
    },
    gcTime: 0,
  }).data ?? [];

/** Keeps the camera connected, and its Wi-Fi joined, for as long as it is mounted. */
export const useCameraImport = (session, deviceId) => {
  const [visit] = useState(() => createCameraVisit(deviceHub, deviceId));
  const [fraction, setFraction] = useState(0);
  const abort = useRef(null);

  useEffect(
    () => () => {
      abort.current?.abort();
      visit.close();
    },
    [visit],
  );

  const recordings = useQuery({
    queryKey: ["cameraRecordings", deviceId],
    queryFn: () => visit.use((media) => media.listRecordings()),
    gcTime: 0,
  });

  const copy = useMutation({
    mutationFn: (choice) => {
      abort.current = new AbortController();
      setFraction(0);
      const options = {
        ...choice,
        session,
        deviceId,
        signal: abort.current.signal,
        onProgress: setFraction,
      };
      return visit.use((media) =>
        importRecording({ db, files, library: clipLibrary, media }, options),
      );
    },
    meta: { showsOwnError: true },
  });

  return { recordings, copy, fraction };
};
