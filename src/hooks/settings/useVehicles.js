import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { vehicleSchema } from "../../../core/model/vehicle.js";
import {
  countSessionsOf,
  deleteVehicle,
  listVehicles,
  mergeVehicle,
  updateVehicle,
} from "../../services/logbook/vehicles.js";
import { showError } from "../../services/noticeService.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";

export const useVehicles = () => useLogbookQuery(["vehicles"], "vehicleList", listVehicles);

/** One vehicle's form, and its merging and deleting. Each ends with `onDone`. */
export const useVehicleEditor = ({ id, name, notes }, onDone) => {
  const { control, handleSubmit, setError, getValues, formState } = useForm({
    defaultValues: { id, name, notes },
    resolver: zodResolver(vehicleSchema),
  });
  const update = useLogbookMutation(updateVehicle, {
    onSuccess: onDone,
    onError: (error) =>
      error.code === "nameTaken" ? setError("name", { message: error.message }) : showError(error),
  });
  const mergeWithTypedNotes = async (db, intoId) => {
    await updateVehicle(db, { id, name, notes: getValues("notes") });
    await mergeVehicle(db, { id, intoId });
  };
  const count = useLogbookQuery(["sessions"], ["sessionsOf", id], (db) => countSessionsOf(db, id));
  return {
    control,
    sessionCount: count.data ?? 0,
    others: useVehicles().data?.filter((other) => other.id !== id) ?? [],
    save: formState.isDirty ? handleSubmit((values) => update.mutate(values)) : onDone,
    isSaving: update.isPending,
    merge: useLogbookMutation(mergeWithTypedNotes, { onSuccess: onDone }),
    remove: useLogbookMutation((db) => deleteVehicle(db, id), { onSuccess: onDone }),
  };
};
