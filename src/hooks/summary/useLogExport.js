import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { EXPORT_FORMATS } from "../../services/logbook/exportLog.js";
import { shareLog } from "../../services/logFileService.js";

/** Shares a session as a file. An export that is under way stops when its component goes. */
export const useLogExport = (sessionId) => {
  const [progress, setProgress] = useState(0);
  const controller = useRef(null);
  useEffect(() => () => controller.current?.abort(), []);
  const { mutate, isPending } = useMutation({
    mutationFn: (format) => {
      controller.current = new AbortController();
      const onProgress = (share) => setProgress(Math.floor(100 * share) / 100);
      return shareLog(sessionId, format, { signal: controller.current.signal, onProgress });
    },
  });
  return { formats: EXPORT_FORMATS, share: mutate, isSharing: isPending, progress };
};
