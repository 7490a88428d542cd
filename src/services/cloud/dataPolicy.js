const BULK_KINDS = new Set(["log", "attachment", "video", "export"]);

/**
 * "metered", "unmetered", or "unasked" where only the user can tell. Whatever is in doubt is
 * metered: a phone sends over mobile data when its Wi-Fi leads nowhere.
 */
export const networkCost = (network, policy) => {
  if (!network.online || network.lacksInternet || network.expensive) return "metered";
  const answer = policy.networks[network.id];
  if (answer) return answer;
  if (network.type !== "wifi" && network.type !== "ethernet") return "metered";
  return network.costKnown ? "unmetered" : "unasked";
};

/** `cost` is the user's answer: "metered", "unmetered", or undefined to forget it. */
export const withNetworkCost = (policy, id, cost) => {
  // An answer for a network with no name is of no use once another is given.
  const kept = Object.entries(policy.networks).filter(
    ([known]) => known !== id && !known.startsWith("unnamed:"),
  );
  return { ...policy, networks: Object.fromEntries(cost ? [...kept, [id, cost]] : kept) };
};

const mobileDataRefusal = ({ kind, bytes }, { policy, mobileBytesUsed }) => {
  if (policy.mobileDataPaused) return "mobileDataPaused";
  const rule = policy.rules[kind];
  if (rule === "any") return null;
  if (rule !== "capped") return "needsUnmetered";
  return mobileBytesUsed + bytes > policy.monthlyCapBytes ? "overCap" : null;
};

/**
 * Whether `bytes` of `kind` may move now, as `{allowed, reason, metered}`. `approved` is the user's
 * "Send now". Being offline is no refusal: only trying tells whether the server can be reached.
 */
export const decideTraffic = ({ kind, bytes = 0, approved = false }, conditions) => {
  const cost = networkCost(conditions.network, conditions.policy);
  const metered = cost !== "unmetered";
  const verdict = (reason) => ({ allowed: reason === null, reason, metered });

  if (approved) return verdict(null);
  const isBulk = BULK_KINDS.has(kind);
  if (isBulk && conditions.sessionRunning) return verdict("sessionRunning");
  const refusal = metered ? mobileDataRefusal({ kind, bytes }, conditions) : null;
  return verdict(cost === "unasked" && (isBulk || refusal) ? "askNetwork" : refusal);
};
