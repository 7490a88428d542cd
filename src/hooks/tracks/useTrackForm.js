import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { problemOf } from "../../../core/devices/deviceError.js";
import { currentPosition } from "../../services/devices/phone/phoneLocation.js";
import {
  cornerFormSchema,
  detailsFormSchema,
  locatedFormSchema,
} from "../../services/tracks/trackForm.js";

const coordinatesOf = ({ lat, lon }) => `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

/** The form of a track's name, country and length, and of its location until it has an outline. */
export const useTrackForm = (track, onDone) => {
  const country = track?.countryName ?? track?.country ?? "";
  const asksLocation = !track?.outline;
  const location = track?.location ? coordinatesOf(track.location) : "";
  const { control, handleSubmit, setValue, setError, formState } = useForm({
    resolver: zodResolver(asksLocation ? locatedFormSchema : detailsFormSchema),
    defaultValues: {
      name: track?.name ?? "",
      country,
      lengthM: track?.lengthM ? String(Math.round(track.lengthM)) : "",
      location,
    },
  });
  const locate = useMutation({
    mutationFn: currentPosition,
    onSuccess: (place) => setValue("location", coordinatesOf(place), { shouldValidate: true }),
    onError: (error) =>
      setError("location", { message: `tracks:position.${problemOf(error, "noFix")}` }),
  });
  // A catalogue venue keeps its country code and its exact position unless they are typed over.
  const submit = handleSubmit(({ country: typed, location: place, ...details }) =>
    onDone({
      ...details,
      ...(!(track && typed === country) && { country: typed, countryName: null }),
      ...(place && coordinatesOf(place) !== location && { location: place }),
    }),
  );
  return { control, submit, asksLocation, locate, isDirty: formState.isDirty };
};

export const useCornerForm = (line, onDone) => {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(cornerFormSchema),
    defaultValues: { name: line.name ?? "" },
  });
  return { control, submit: handleSubmit(({ name }) => onDone(name)), isDirty: formState.isDirty };
};
