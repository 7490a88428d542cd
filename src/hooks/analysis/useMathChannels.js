import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { knownChannelNames, mathChannelSchema } from "../../../core/analysis/mathChannels.js";
import {
  deleteMathChannel,
  listMathChannels,
  saveMathChannel,
} from "../../services/logbook/mathChannels.js";
import { newId } from "../../utils/ids.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";
import { useAnalysisLayout } from "./useAnalysisLayout.js";

export const useMathChannels = () =>
  useLogbookQuery(["mathChannels"], "mathChannels", listMathChannels);

export const useDeleteMathChannel = () => useLogbookMutation(deleteMathChannel).mutate;

/** Edits `channel`, or a new one if it has no id. A new channel is graphed once it is saved. */
export const useMathChannelForm = ({ channel, saved, lapChannelNames, onSaved }) => {
  const [id] = useState(() => channel.id ?? newId());
  const { toggleChannel } = useAnalysisLayout();
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(mathChannelSchema(knownChannelNames(lapChannelNames, saved), saved)),
    defaultValues: { name: "", expression: "", unit: "", ...channel, id },
  });
  const { mutate, isPending } = useLogbookMutation(saveMathChannel, {
    onSuccess: () => {
      if (!channel.id) toggleChannel(id);
      onSaved();
    },
  });
  return {
    control,
    isDirty: formState.isDirty,
    isSaving: isPending,
    save: handleSubmit((values) => mutate(values)),
    append: (name) =>
      setValue("expression", `${getValues("expression").trimEnd()} ${name} `.trimStart(), {
        shouldDirty: true,
      }),
  };
};
