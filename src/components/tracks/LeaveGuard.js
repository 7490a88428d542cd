import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmModal } from "../common/index.js";

export const DiscardModal = (props) => {
  const { t } = useTranslation("tracks");
  return (
    <ConfirmModal
      destructive
      title={t("discard.title")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      {...props}
    />
  );
};

/** Asks before the screen is left with changes that are not saved. */
export const LeaveGuard = ({ isChanged }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(isChanged, ({ data }) => setLeaving(data.action));
  return (
    <DiscardModal
      visible={leaving !== null}
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
};
