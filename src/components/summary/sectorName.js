/** A sector ends at a corner's exit, but for the last, which ends at the line. */
export const sectorName = (t, sector, sectorCount) =>
  sector === sectorCount - 1 ? t("finish") : t("corner", { number: sector + 1 });
