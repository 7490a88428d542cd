import { useServerForm } from "../../hooks/cloud/useServerForm.js";
import { Banner, Button, FormField } from "../common/index.js";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

const INPUTS = {
  text: {},
  handle: { ...VERBATIM, autoComplete: "username" },
  otherHandle: { ...VERBATIM, autoComplete: "off" },
  email: { ...VERBATIM, autoComplete: "email", inputMode: "email" },
  url: { ...VERBATIM, inputMode: "url" },
  password: { ...VERBATIM, autoComplete: "current-password", secureTextEntry: true },
  newPassword: { ...VERBATIM, autoComplete: "new-password", secureTextEntry: true },
};

/** `fields` are `{name, label, input, hint, initial}`. The rest is `useServerForm`'s. */
export const ServerForm = ({ fields, submitLabel, destructive, ...options }) => {
  const defaultValues = Object.fromEntries(
    fields.map(({ name, initial }) => [name, initial ?? ""]),
  );
  const { control, submit, isBusy, problem } = useServerForm({ ...options, defaultValues });
  return (
    <>
      {fields.map(({ input, initial, ...field }) => (
        <FormField
          key={field.name}
          control={control}
          onSubmitEditing={submit}
          {...INPUTS[input]}
          {...field}
        />
      ))}
      {problem ? <Banner tone="danger" message={problem} /> : null}
      <Button
        label={submitLabel}
        variant={destructive ? "danger" : "primary"}
        busy={isBusy}
        onPress={submit}
      />
    </>
  );
};
