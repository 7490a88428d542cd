import { useTranslation } from "react-i18next";
import { useTransferIds } from "../../hooks/cloud/useTransfers.js";
import { Card, Section } from "../common/index.js";
import { TransferRow } from "./TransferRow.js";

/** The backup's own transfers are many, and show on its screen. */
export const TransferList = ({ matches = () => true }) => {
  const { t } = useTranslation("cloud");
  const ids = useTransferIds((job) => !job.isAutomatic && matches(job));
  if (ids.length === 0) return null;
  return (
    <Section title={t("transfer.title")}>
      {ids.map((id) => (
        <Card key={id} size="row">
          <TransferRow transferId={id} />
        </Card>
      ))}
    </Section>
  );
};
