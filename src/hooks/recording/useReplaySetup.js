import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { deleteFile, pickFile } from "../../services/files/fileService";
import { openPickedFile } from "../../services/files/pickedLog.js";
import { showError } from "../../services/noticeService.js";
import { startReplay } from "../../services/recording/recordingService.js";
import { readLogFile, readTrackFile, visitsTrack } from "../../services/recording/replayFiles.js";
import { useSessionStart } from "./useSessionStart.js";

const usePickedFile = (read) => {
  const { mutate, reset, data, error, variables, isPending } = useMutation({
    mutationFn: (file) =>
      openPickedFile(file)
        .then(read)
        .finally(() => deleteFile(file)),
    meta: { showsOwnError: true },
    gcTime: 0,
  });
  const pick = () => pickFile().then((file) => file && mutate(file), showError);
  return { pick, remove: reset, name: variables?.name, content: data, error, isReading: isPending };
};

/** The files and the speed of a replay, and the way to start it. */
export const useReplaySetup = () => {
  const log = usePickedFile(readLogFile);
  const trackFile = usePickedFile(readTrackFile);
  const [speed, setSpeed] = useState(1);
  const track = trackFile.content ?? log.content?.track ?? null;
  const { mutate, isPending } = useSessionStart(() =>
    startReplay({ log: log.content, track, speed }),
  );

  return {
    log,
    trackFile,
    speed,
    setSpeed,
    isElsewhere: Boolean(log.content && trackFile.content) && !visitsTrack(log.content, track),
    canStart: Boolean(log.content) && !trackFile.error && !trackFile.isReading,
    start: () => mutate(),
    isStarting: isPending,
  };
};
