import { useSetting } from "../../contexts/useSetting.js";
import { dataPolicy, network } from "../../services/cloud/cloudService.js";
import { networkCost } from "../../services/cloud/dataPolicy.js";
import { listUsage, monthOf } from "../../services/cloud/usageLedger.js";
import { useLogbookQuery } from "../common/useLogbook.js";

export const useDataPolicy = () => {
  const [policy, setPolicy] = useSetting(dataPolicy);
  const change = (changes) => setPolicy({ ...policy, ...changes });
  return {
    policy,
    change,
    setRule: (kind, rule) => change({ rules: { ...policy.rules, [kind]: rule } }),
    /** `cost` is "metered", "unmetered", or undefined to forget the answer. */
    markNetwork: (id, cost) => {
      // An answer for a network with no name is of no use once another is given.
      const kept = Object.entries(policy.networks).filter(
        ([known]) => known !== id && !known.startsWith("unnamed:"),
      );
      change({ networks: Object.fromEntries(cost ? [...kept, [id, cost]] : kept) });
    },
  };
};

export const useNetwork = () => {
  const [current] = useSetting(network);
  const [policy] = useSetting(dataPolicy);
  return { ...current, cost: networkCost(current, policy) };
};

const readMonths = async (db) => {
  const rows = await listUsage(db);
  const months = new Set([monthOf(Date.now()), ...rows.map(({ month }) => month)]);
  return [...months].map((month) => {
    const kinds = rows.filter((row) => row.month === month);
    const total = (column) => kinds.reduce((sum, row) => sum + row[column], 0);
    return {
      month,
      kinds,
      mobileBytes: total("mobileBytes"),
      unmeteredBytes: total("unmeteredBytes"),
    };
  });
};

/** The ledger by month, this month first. */
export const useUsage = () => useLogbookQuery(["dataUsage"], "dataUsage", readMonths);
