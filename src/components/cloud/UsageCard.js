import { useTranslation } from "react-i18next";
import { formatBytes } from "../../../core/utils/format.js";
import { useDataPolicy, useUsage } from "../../hooks/cloud/useDataUse.js";
import { AppText, Card, ProgressBar } from "../common/index.js";

const WARN_FROM_SHARE = 0.8;

/** This month's mobile data against the cap. */
export const UsageCard = () => {
  const { t } = useTranslation("cloud");
  const { policy } = useDataPolicy();
  const used = useUsage().data?.[0].mobileBytes ?? 0;
  const share = used / policy.monthlyCapBytes;
  const ofCap = t("usage.ofCap", { cap: formatBytes(policy.monthlyCapBytes) });
  return (
    <Card size="hero">
      <AppText variant="secondary">{t("usage.thisMonth")}</AppText>
      <AppText variant="hero">{formatBytes(used)}</AppText>
      <ProgressBar
        value={share}
        label={ofCap}
        tone={share < WARN_FROM_SHARE ? "info" : "warning"}
      />
      <AppText variant="secondary">{ofCap}</AppText>
    </Card>
  );
};
