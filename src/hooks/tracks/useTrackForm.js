import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { problemOf } from "../../../core/devices/deviceError.js";
import { currentPosition } from "../../services/devices/phone/phoneLocation.js";
import { detailsFormSchema, newTrackFormSchema } from "../../services/tracks/trackForm.js";

/** The form of a track's name, country and length. With no `track` it asks for a location too. */
export const useTrackForm = (track, onDone) => {
  const country = track?.countryName ?? track?.country ?? "";
  const { control, handleSubmit, setValue, setError, formState } = useForm({
    resolver: zodResolver(track ? detailsFormSchema : newTrackFormSchema),
    defaultValues: {
      name: track?.name ?? "",
      country,
      lengthM: track?.lengthM ? String(Math.round(track.lengthM)) : "",
      location: "",
    },
  });
  const locate = useMutation({
    mutationFn: currentPosition,
    onSuccess: ({ lat, lon }) =>
      setValue("location", `${lat.toFixed(6)}, ${lon.toFixed(6)}`, { shouldValidate: true }),
    onError: (error) =>
      setError("location", { message: `tracks:position.${problemOf(error, "noFix")}` }),
  });
  // A catalogue venue keeps its country code unless the country is typed over.
  const submit = handleSubmit(({ country: typed, ...details }) =>
    onDone(
      track && typed === country ? details : { ...details, country: typed, countryName: null },
    ),
  );
  return { control, submit, locate, isDirty: formState.isDirty };
};
