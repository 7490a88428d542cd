import { useTranslation } from "react-i18next";
import { formatBytes } from "../../../core/utils/format.js";
import { useDataPolicy, useUsage } from "../../hooks/cloud/useDataUse.js";
import { ListRow } from "../common/index.js";

export const DataUseRow = ({ onPress }) => {
  const { t } = useTranslation("cloud");
  const { policy } = useDataPolicy();
  const subtitle = t(policy.mobileDataPaused ? "usage.paused" : "usage.summary", {
    used: formatBytes(useUsage().data?.[0].mobileBytes ?? 0),
    cap: formatBytes(policy.monthlyCapBytes),
  });
  return (
    <ListRow
      icon="signal-cellular-3"
      tone="warning"
      title={t("dataUse")}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
};
