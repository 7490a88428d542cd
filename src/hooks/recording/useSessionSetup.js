import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import {
  lastSetup,
  playSoundCheck,
  startLiveSession,
} from "../../services/recording/recordingService.js";
import { setupSchema } from "../../services/recording/setupSchema.js";
import { useSessionStart } from "./useSessionStart.js";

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
  const start = useSessionStart(startLiveSession);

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
