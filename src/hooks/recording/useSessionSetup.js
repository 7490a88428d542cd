import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { showError } from "../../services/noticeService.js";
import {
  lastSetup,
  playSoundCheck,
  requirePreciseLocation,
  sessionControl,
} from "../../services/recording/recordingService.js";
import { setupSchema } from "../../services/recording/setupSchema.js";
import { useSessionStart } from "./useSessionStart.js";

const startSession = async ({ values, track, referenceLap }) => {
  await requirePreciseLocation();
  const { vehicleName, deviceIds, liveStream, ...options } = values;
  await sessionControl.startLive({
    track,
    vehicleName,
    deviceIds,
    liveStream,
    options: { ...options, referenceLapId: referenceLap?.id },
  });
  // A chosen lap belongs to one track, and going public is decided each time.
  const reference = values.reference === "lap" ? "sessionBest" : values.reference;
  lastSetup.set({ ...values, reference, liveStream: false }).catch(showError);
};

/** The choices of Session setup, which start from the last session's, and Go. */
export const useSessionSetup = () => {
  const { control, setValue, handleSubmit } = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: lastSetup.get(),
    mode: "onChange",
  });
  const values = useWatch({ control });
  const [track, setTrack] = useState(null);
  const [referenceLap, setReferenceLap] = useState(null);
  const start = useSessionStart(startSession);

  return {
    control,
    values,
    /** `{value, onChange}` of one choice. */
    bind: (name) => ({ value: values[name], onChange: (value) => setValue(name, value) }),
    track,
    chooseTrack: (next) => {
      setTrack(next);
      if (next?.id !== track?.id && values.reference === "lap")
        setValue("reference", "sessionBest");
    },
    referenceLap,
    chooseReferenceLap: (lap) => {
      setReferenceLap(lap);
      setValue("reference", "lap");
    },
    go: handleSubmit((checked) => start.mutate({ values: checked, track, referenceLap })),
    isStarting: start.isPending,
  };
};

export const useSoundCheck = () => useMutation({ mutationFn: playSoundCheck });
