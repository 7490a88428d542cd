import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

/** A form that `send`s its values. A refusal shows beside the field it names, or as `problem`. */
export const useServerForm = ({ schema, defaultValues, send, onDone }) => {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const submit = handleSubmit(async (values) => {
    try {
      const result = await send(values);
      onDone?.(result);
    } catch (error) {
      setError(error.field in values ? error.field : "root", { message: error.message });
    }
  });
  const isBusy = formState.isSubmitting;
  return {
    control,
    isBusy,
    submit: () => isBusy || submit(),
    problem: formState.errors.root?.message,
  };
};
