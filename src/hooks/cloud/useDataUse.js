import { useObserved } from "../../contexts/useObserved.js";
import { useSetting } from "../../contexts/useSetting.js";
import { dataPolicy, network } from "../../services/cloud/cloudService.js";
import { networkCost, withNetworkCost } from "../../services/cloud/dataPolicy.js";
import { listUsageByMonth } from "../../services/cloud/usageLedger.js";
import { useLogbookQuery } from "../common/useLogbook.js";

export const useDataPolicy = () => {
  const [policy, setPolicy] = useSetting(dataPolicy);
  const change = (changes) => setPolicy({ ...policy, ...changes });
  return {
    policy,
    change,
    setRule: (kind, rule) => change({ rules: { ...policy.rules, [kind]: rule } }),
    markNetwork: (id, cost) => setPolicy(withNetworkCost(policy, id, cost)),
  };
};

export const useNetwork = () => {
  const current = useObserved(network);
  const [policy] = useSetting(dataPolicy);
  return { ...current, cost: networkCost(current, policy) };
};

export const useUsage = () => useLogbookQuery(["dataUsage"], "dataUsage", listUsageByMonth);
