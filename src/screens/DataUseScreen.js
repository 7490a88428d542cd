import { useTranslation } from "react-i18next";
import { NetworkCard } from "../components/cloud/NetworkCard.js";
import { MarkedNetworks, PolicyRules } from "../components/cloud/PolicyRules.js";
import { TransferList } from "../components/cloud/TransferList.js";
import { UsageCard } from "../components/cloud/UsageCard.js";
import { UsageLedger } from "../components/cloud/UsageLedger.js";
import { Screen, SwitchRow } from "../components/common/index.js";
import { useDataPolicy } from "../hooks/cloud/useDataUse.js";

export const DataUseScreen = () => {
  const { t } = useTranslation("cloud");
  const { policy, change } = useDataPolicy();
  return (
    <Screen title={t("dataUse")}>
      <UsageCard />
      <SwitchRow
        icon="pause"
        tone="warning"
        title={t("policy.pause")}
        subtitle={t("policy.pauseWhy")}
        value={policy.mobileDataPaused}
        onChange={(mobileDataPaused) => change({ mobileDataPaused })}
      />
      <NetworkCard />
      <TransferList />
      <PolicyRules />
      <MarkedNetworks />
      <UsageLedger />
    </Screen>
  );
};
