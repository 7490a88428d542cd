import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { sessionDetailsSchema } from "../../../core/model/sessionDetails.js";
import { saveSessionDetails } from "../../services/logbook/sessionDetails.js";
import { useLogbookMutation } from "../common/useLogbook.js";

export const useSessionDetails = ({ id, vehicleName, conditions, notes }, onDone) => {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { vehicleName: vehicleName ?? "", conditions, notes },
    resolver: zodResolver(sessionDetailsSchema),
  });
  const saving = useLogbookMutation((db, details) => saveSessionDetails(db, id, details), {
    onSuccess: onDone,
  });
  // Another phone's change can arrive while the form is open, and must not be written over.
  const { dirtyFields } = formState;
  const edited = (values) =>
    Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
  return {
    control,
    vehicle: useController({ control, name: "vehicleName" }).field,
    conditions: useController({ control, name: "conditions" }).field,
    save: formState.isDirty ? handleSubmit((values) => saving.mutate(edited(values))) : onDone,
    isSaving: saving.isPending,
  };
};
