import { t } from "../../../core/text/i18n.js";

/** How a line `{field, index, line}` of `track` is shown: its `label`, `tone`, and `icon` or `mark`. */
export const lineLook = (track, { field, index, line }) => {
  if (field === "startLine") {
    const icon = track.finishLine ? "flag" : "flag-checkered";
    return { label: t("tracks:startLine"), tone: "success", icon };
  }
  if (field === "finishLine") {
    return { label: t("tracks:finishLine"), tone: "danger", icon: "flag-checkered" };
  }
  const number = index + 1;
  // Plain numbers are the corners', as in the debrief.
  const isTimingSector = field === "sectorLines" && track.cornerLines?.length > 0;
  return {
    label:
      line?.name ??
      t(field === "cornerLines" ? "tracks:cornerLine" : "tracks:sectorLine", { number }),
    tone: isTimingSector ? "info" : "warning",
    mark: isTimingSector ? t("tracks:sectorMark", { number }) : number,
  };
};
