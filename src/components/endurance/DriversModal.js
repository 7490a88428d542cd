import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { MAX_DRIVERS, newDriverSchema } from "../../../core/model/lineup.js";
import { AppText, Button, FormField, SheetModal } from "../common/index.js";

/**
 * A sheet with the `rows` of `drivers`, a field for one more, and any choices. The first name that it
 * asks for is the user's own. Done adds a name that was left in the field.
 */
export const DriversModal = ({ title, about, drivers, onAdd, onClose, rows, children }) => {
  const { t } = useTranslation("endurance");
  const { control, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(newDriverSchema(drivers)),
    defaultValues: { name: "" },
  });
  const addThen = (next) =>
    handleSubmit(({ name }) => {
      onAdd(name);
      next();
    });
  return (
    <SheetModal
      visible
      title={title}
      footer={
        <Button
          label={t("recording:setup.done")}
          onPress={() => (getValues("name").trim() ? addThen(onClose)() : onClose())}
        />
      }
      onClose={onClose}
    >
      {about ? <AppText variant="secondary">{about}</AppText> : null}
      {rows}
      {drivers.length < MAX_DRIVERS && (
        <>
          <FormField
            control={control}
            name="name"
            label={t(drivers.length > 0 ? "drivers.name" : "drivers.yourName")}
            autoCapitalize="words"
            autoCorrect={false}
            submitBehavior="submit"
            onSubmitEditing={addThen(reset)}
          />
          <Button
            variant="secondary"
            icon="account-plus"
            label={t("drivers.add")}
            onPress={addThen(reset)}
          />
        </>
      )}
      {children}
    </SheetModal>
  );
};
