import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, ListRow, SheetModal } from "../common/index.js";

/** A row of Session setup that opens its choices in a sheet, under a line on what they are `about`. */
export const SheetRow = ({ about, children, ...row }) => {
  const { t } = useTranslation("recording");
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <ListRow {...row} onPress={() => setOpen(true)} />
      <SheetModal
        visible={isOpen}
        title={row.title}
        footer={<Button label={t("setup.done")} onPress={close} />}
        onClose={close}
      >
        <AppText variant="secondary">{about}</AppText>
        {children}
      </SheetModal>
    </>
  );
};
