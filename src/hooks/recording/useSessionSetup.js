import { zodResolver } from "@hookform/resolvers/zod";
import { keepPreviousData, useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { cornerAt } from "../../../core/cockpit/practice.js";
import { db } from "../../services/logbook/database.js";
import { showError } from "../../services/noticeService.js";
import { playSoundCheck, startLiveSession } from "../../services/recording/recordingService.js";
import {
  lastSetup,
  recallSetup,
  recallVehicleName,
  rememberChoice,
} from "../../services/recording/setupMemory.js";
import { setupSchema } from "../../services/recording/setupSchema.js";
import { useLogbookQuery } from "../common/useLogbook.js";
import { useSessionStart } from "./useSessionStart.js";

/** The choices of Session setup, which start from the last ones on this track, and Go. */
export const useSessionSetup = (practiceAtFirst) => {
  const { control, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: { ...lastSetup.get(), vehicleName: "" },
    mode: "onChange",
  });
  useEffect(() => {
    const fillIn = (name) => getValues("vehicleName") || setValue("vehicleName", name);
    recallVehicleName(db).then(fillIn, showError);
  }, [getValues, setValue]);
  const values = useWatch({ control });
  const { vehicleName } = values;
  const [track, setTrack] = useState(null);
  const [practiceAt, setPracticeAt] = useState(practiceAtFirst);
  // What the driver has changed of the choices that are recalled for the track and vehicle.
  const [changed, setChanged] = useState({});
  const recall = () => recallSetup(db, { track, vehicleName });
  const recalled = useLogbookQuery(
    ["sessions", "laps"],
    ["recalledSetup", track?.id, vehicleName],
    recall,
    { gcTime: 0, placeholderData: keepPreviousData },
  ).data;

  const start = useSessionStart(async (checked) => {
    const { against, alarmLimits, race } = { ...(await recall()), ...changed };
    const { lap, ...reference } = against;
    return startLiveSession({
      ...checked,
      ...reference,
      referenceLapId: lap?.id,
      alarmLimits,
      race,
      practiceAt: cornerAt(track, practiceAt) === null ? undefined : practiceAt,
      track,
    });
  });

  return {
    control,
    values,
    /** `{value, onChange}` of one choice. */
    bind: (name) => ({
      value: values[name],
      onChange: (value) => {
        setValue(name, value);
        rememberChoice(name, value).catch(showError);
      },
    }),
    /** The same for `against`, `alarmLimits` and `race`, whose value is missing until it is read. */
    bindRecalled: (name) => ({
      value: changed[name] ?? recalled?.[name],
      onChange: (value) => setChanged({ ...changed, [name]: value }),
    }),
    practice: { value: practiceAt, onChange: setPracticeAt },
    track,
    chooseTrack: (next) => {
      setTrack(next);
      if (track && next?.id !== track.id) setChanged(({ against, ...rest }) => rest);
    },
    go: handleSubmit((checked) => start.mutate(checked)),
    isStarting: start.isPending,
  };
};

export const useSoundCheck = () => useMutation({ mutationFn: playSoundCheck });
