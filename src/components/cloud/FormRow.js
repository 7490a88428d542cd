import { useState } from "react";
import { AppText, ListRow, SheetModal } from "../common/index.js";
import { ServerForm } from "./ServerForm.js";

/** A row that opens a ServerForm in a sheet. */
export const FormRow = ({ icon, title, subtitle, message, onDone, ...form }) => {
  const [isOpen, setOpen] = useState(false);
  const finish = (result) => {
    setOpen(false);
    onDone?.(result);
  };
  return (
    <>
      <ListRow
        icon={icon}
        tone={form.destructive ? "danger" : undefined}
        title={title}
        subtitle={subtitle}
        onPress={() => setOpen(true)}
      />
      <SheetModal visible={isOpen} title={title} onClose={() => setOpen(false)}>
        {message ? <AppText tone="muted">{message}</AppText> : null}
        <ServerForm {...form} onDone={finish} />
      </SheetModal>
    </>
  );
};
