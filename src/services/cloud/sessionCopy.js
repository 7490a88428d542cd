const bytesOf = (clips) => clips.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
const isHeld = ({ version, standing }) => Boolean(version) && standing !== "deleting";
const isAhead = ({ print, agreedPrint, standing }) => print !== agreedPrint || standing === "older";

/**
 * What a card may say of a session's copy in the cloud, from `lookAtSession`, or null if signed out.
 * `state` is the session's `uploadState`, or in place of "uploaded" what keeps that from being so.
 */
export const describeCopy = ({ uploadState, track }, looked) => {
  const { log = {}, clips = [] } = looked ?? {};
  const standings = [log, ...clips].map(({ standing }) => standing);
  const unsentVideoBytes = bytesOf(clips.filter((clip) => clip.parts && !isHeld(clip)));
  const shortfall =
    ["conflict", "older", "edited", "newer"].find((each) => standings.includes(each)) ??
    (unsentVideoBytes > 0 && "noVideo");
  return {
    title: track?.name,
    state:
      (log.standing === "deleting" && "deleting") ||
      (uploadState === "uploaded" && shortfall) ||
      uploadState,
    isInCloud: isHeld(log),
    hasUnsentEdits: [log, ...clips].some((item) => item.parts && isHeld(item) && isAhead(item)),
    conflicts: [log, ...clips].filter(({ standing }) => standing === "conflict"),
    unsentVideoBytes,
    cloudOnlyVideoBytes: bytesOf(clips.filter(({ standing }) => standing === "missing")),
  };
};
