import {
  changesTo,
  differingNames,
  partsWhere,
  printOf,
  printsOf,
  withChanges,
} from "../../../../core/api/backupParts.js";

/**
 * The prints of the phone's and the cloud's parts when the two last agreed. Each side has its own,
 * as the logbook may hold a part in another form, or drop a field of a newer version.
 */
export const agreementOf = (local, remote) => ({
  print: printOf(local),
  version: printOf(remote),
  local,
  remote,
});

export const printsWith = (prints, source, names) => withChanges(prints, changesTo(source, names));

/** What is left of an agreement that the server has forgotten: the prints at the `fork`. */
export const agreedAt = (fork, { local, remote }) =>
  agreementOf(printsWith(local, fork, differingNames(remote, fork)), fork);

const isWithin = (part, other) =>
  [part, other].every((each) => each && typeof each === "object" && !Array.isArray(each)) &&
  Object.entries(printsOf(part)).every(([name, print]) => printOf(other[name] ?? null) === print);

// Parts that were `sent` with no reply, and are in the cloud, did arrive.
const lastAgreed = ({ agreed, sent }, theirs) => {
  const { local = {}, remote = {} } = agreed ?? {};
  if (!sent) return { local, remote };
  const arrived = differingNames(remote, sent.remote).filter(
    (name) => sent.remote[name] === theirs[name],
  );
  return {
    local: printsWith(local, sent.local, arrived),
    remote: printsWith(remote, sent.remote, arrived),
  };
};

/**
 * Joins the phone's `item.parts` and the `cloudParts`, each part from the side that changed it.
 * Where both did, `keep` ("mine" or "theirs") settles that part's group; else it gives `clashes`.
 * `taken` names what comes from the cloud, and `agree(prints)` takes the parts' prints as written.
 */
export const mergeParts = (item, cloudParts, rules) => {
  const { keep, groupOf = String, localParts = [], derivedParts = [] } = rules;
  const [mine, theirs] = [printsOf(item.parts ?? {}), printsOf(cloudParts)];
  const { local, remote } = lastAgreed(item.parts ? item : {}, theirs);
  // With no shared past, a part that an upgrade has only added fields to is the later one.
  const isEarlier = (part, other) => !item.agreed && isWithin(part, other);
  const iChanged = (name) =>
    mine[name] !== local[name] &&
    !localParts.includes(name) &&
    !isEarlier(item.parts[name], cloudParts[name]);
  const theyChanged = (name) =>
    theirs[name] !== remote[name] && !isEarlier(cloudParts[name], item.parts?.[name]);

  const differing = differingNames(mine, theirs);
  const group = (name) => groupOf(name, differing);
  // A part that is worked out from others is settled with them.
  const decisive = differing.filter((name) => !derivedParts.includes(name));
  const clashing = new Set(decisive.filter(iChanged).filter(theyChanged).map(group));
  const isInClash = (name) => clashing.has(group(name));
  if (clashing.size > 0 && !keep) return { clashes: differing.filter(isInClash) };
  const wonBy = (side, hasChanged) =>
    differing.filter((name) => (isInClash(name) ? keep === side : hasChanged(name)));
  const [taken, unsent] = [wonBy("theirs", theyChanged), wonBy("mine", iChanged)];

  const blanks = partsWhere(cloudParts, (name) => !(name in theirs));
  return {
    taken,
    parts: withChanges(item.parts ?? blanks, changesTo(cloudParts, taken)),
    agree: (written) => agreementOf(printsWith(written, theirs, unsent), theirs),
  };
};
