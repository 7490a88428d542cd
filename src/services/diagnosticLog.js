const ENTRIES_PER_SOURCE = 200;

const entriesBySource = new Map();

/**
 * Notes an event for support. Each source keeps its newest entries, so a noisy device cannot push
 * out the rest. `details` is flat, and holds no coordinate, token or network name.
 */
export const logDiagnostic = (source, event, details = {}) => {
  if (!entriesBySource.has(source)) entriesBySource.set(source, []);
  const entries = entriesBySource.get(source);
  entries.push({ at: Date.now(), source, event, details });
  if (entries.length > ENTRIES_PER_SOURCE) entries.shift();
};

/** The entries of one source, or of all, oldest first. */
export const readDiagnostics = (source) =>
  source === undefined
    ? [...entriesBySource.values()].flat().sort((a, b) => a.at - b.at)
    : [...(entriesBySource.get(source) ?? [])];
