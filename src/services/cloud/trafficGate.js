import { derive, subscribeToAll } from "../../utils/observable.js";
import { decideTraffic, networkCost } from "./dataPolicy.js";

/** The data policy applied to the present moment. All traffic asks here, and is counted here. */
export const createTrafficGate = ({ policy, network, ledger, sessionRunning }) => {
  const isMetered = () => networkCost(network.get(), policy.get()) !== "unmetered";
  const isPaused = derive(policy, ({ mobileDataPaused }) => mobileDataPaused);
  return {
    isMetered,
    isSessionRunning: sessionRunning.get,
    /** What a "Send now" is given for, such as "wifi unasked". */
    networkKind: () => `${network.get().type} ${networkCost(network.get(), policy.get())}`,
    /** Calls `listener` when every "Send now" ends: mobile data is paused, or a session starts. */
    onWithdrawal: (listener) => {
      const stops = [isPaused, sessionRunning].map((source) =>
        source.subscribe((isNow) => isNow && listener()),
      );
      return () => stops.forEach((stop) => stop());
    },
    /** `{kind, bytes, approved}` gives `{allowed, reason, metered}`. */
    check: (traffic) =>
      decideTraffic(traffic, {
        policy: policy.get(),
        network: network.get(),
        mobileBytesUsed: ledger.mobileBytesUsed(),
        sessionRunning: sessionRunning.get(),
      }),
    /** Bytes count as mobile data if the network was metered when they set out, or is now. */
    record: ({ kind, bytes, metered = false }) =>
      ledger.record({ kind, bytes, metered: metered || isMetered() }),
    /** Calls `listener` whenever `check` may answer differently. */
    subscribe: (listener) => subscribeToAll([policy, network, sessionRunning], listener),
  };
};
