import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDiagnostics } from "../../hooks/support/useTicketExtras.js";
import { Button, SwitchRow } from "../common/index.js";
import { DiagnosticsModal } from "./DiagnosticsModal.js";

/** The report is fixed when it is included, so what was previewed is what is sent. */
export const DiagnosticsChoice = ({ control }) => {
  const { t } = useTranslation("support");
  const { value: included, onChange } = useController({ control, name: "diagnostics" }).field;
  const collect = useDiagnostics();
  const [previewed, setPreviewed] = useState(null);

  const withReport = (onSuccess) => {
    const report = included ?? collect.data;
    if (report) onSuccess(report);
    else collect.mutate(undefined, { onSuccess: (collected) => onSuccess(collected) });
  };
  const includePreviewed = () => {
    onChange(previewed);
    setPreviewed(null);
  };

  return (
    <>
      <SwitchRow
        icon="stethoscope"
        title={t("diagnostics.title")}
        subtitle={t("diagnostics.detail")}
        value={Boolean(included)}
        onChange={(isOn) => (isOn ? withReport(onChange) : onChange(null))}
      />
      <Button
        variant="plain"
        label={t("diagnostics.preview")}
        onPress={() => withReport(setPreviewed)}
      />
      <DiagnosticsModal
        text={previewed}
        onClose={() => setPreviewed(null)}
        footer={!included && <Button label={t("diagnostics.include")} onPress={includePreviewed} />}
      />
    </>
  );
};
