import { createObservable } from "../../utils/observable.js";

const EMPTY = { phase: "empty", items: [], progress: 0 };

/**
 * Imports picked files one after another. `state` has the `phase` ("empty", "picked", "running" or
 * "done"), the `progress` from 0 to 1, and an item `{file, status, result, error}` for each file.
 */
export const createImportBatch = ({ importFile, releaseFile }) => {
  const state = createObservable(EMPTY);
  let controller = null;

  const change = (fields) => state.set({ ...state.get(), ...fields });
  const changeItem = (index, fields) =>
    change({
      items: state.get().items.map((item, i) => (i === index ? { ...item, ...fields } : item)),
    });

  const outcomeOf = async (file, choices) => {
    try {
      if (choices.signal.aborted) return { status: "cancelled" };
      const result = await importFile(file, choices);
      return { status: result.isDuplicate ? "duplicate" : "imported", result };
    } catch (error) {
      return error.code === "cancelled" ? { status: "cancelled" } : { status: "failed", error };
    } finally {
      await releaseFile(file).catch(() => {}); // The system clears its cache in any case.
    }
  };

  return {
    state,

    /** `onOpen(sessionId)` is how the screen that picked the files shows one of the sessions. */
    pick: (files, onOpen) => {
      if (state.get().phase === "running") return;
      const items = files.map((file) => ({ file, status: "waiting" }));
      state.set({ ...EMPTY, phase: "picked", items, onOpen });
    },

    /** Resolves with the items, once each has its outcome. */
    start: async (choices) => {
      const { phase, items } = state.get();
      if (phase !== "picked") return [];
      const { signal } = (controller = new AbortController());
      const weights = items.map(({ file }) => file.size || 1);
      const totalWeight = weights.reduce((sum, weight) => sum + weight);
      let [doneWeight, vehicleId] = [0, null];
      change({ phase: "running" });
      for (const [index, { file }] of items.entries()) {
        const onProgress = (share) => {
          const progress =
            Math.floor((100 * (doneWeight + share * weights[index])) / totalWeight) / 100;
          if (progress !== state.get().progress) change({ progress });
        };
        changeItem(index, { status: "reading" });
        const outcome = await outcomeOf(file, { ...choices, vehicleId, signal, onProgress });
        vehicleId ??= outcome.result?.vehicleId;
        changeItem(index, outcome);
        doneWeight += weights[index];
      }
      change({ phase: "done" });
      return state.get().items;
    },

    cancel: () => controller?.abort(),

    /** The user has left the list. A batch that is running stays, so that its outcome is seen. */
    dismiss: () => {
      if (state.get().phase !== "running") state.set(EMPTY);
    },
  };
};
