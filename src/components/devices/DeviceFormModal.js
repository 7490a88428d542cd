import { useTranslation } from "react-i18next";
import { useDeviceForm } from "../../hooks/devices/useDeviceDetail.js";
import { Banner, Button, FormField, SheetModal } from "../common/index.js";

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false };
const SECRET = { ...AS_TYPED, secureTextEntry: true };
const ADDRESS_FIELDS = {
  ssid: AS_TYPED,
  wifiPassword: SECRET,
  host: { ...AS_TYPED, inputMode: "url" },
  port: { inputMode: "numeric" },
};
const SIGN_IN_FIELDS = { user: AS_TYPED, password: SECRET };

/** Why a device could not be saved. */
export const SaveError = ({ error }) => {
  if (!error) return null;
  return <Banner tone="danger" message={error.message} />;
};

/** Names a device and says how to reach it. Closing the sheet keeps what was typed. */
export const DeviceFormModal = ({ protocol, id, saving, onSave, ...sheet }) => {
  const { t } = useTranslation("devices");
  const { form, hasAddress, takesSignIn } = useDeviceForm({ protocol, id });
  const fields = {
    name: {},
    ...(hasAddress && ADDRESS_FIELDS),
    ...(takesSignIn && SIGN_IN_FIELDS),
  };
  const footer = (
    <>
      <SaveError error={saving.error} />
      <Button
        label={t("save")}
        busy={saving.isPending}
        onPress={form.handleSubmit((values) => onSave(values))}
      />
    </>
  );
  return (
    <SheetModal footer={footer} {...sheet}>
      {Object.entries(fields).map(([name, props]) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={t(`fields.${name}`)}
          hint={t(`fields.${name}Hint`, "")}
          {...props}
        />
      ))}
    </SheetModal>
  );
};
