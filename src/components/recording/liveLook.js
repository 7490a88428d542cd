/** The Live timer is black in every theme, with colours that stay readable in sunlight. */
export const LIVE_COLORS = {
  page: "#000000",
  panel: "#1C1C1E",
  rule: "#38383A",
  text: "#FFFFFF",
  label: "#AEAEB2",
  gain: "#34C759",
  loss: "#FF3B30",
  warning: "#FF9500",
  best: "#D08BFF",
};

/** The GPS mark and the Stop button are equally wide, which centres the bar over the delta. */
export const SIDE_WIDTH = 88;
export const HEADER_HEIGHT = 60;

export const differenceColor = (ms) => {
  // The display has two decimals, and a figure that reads as zero takes no side.
  if (ms === null || Math.abs(ms) < 5) return LIVE_COLORS.text;
  return ms < 0 ? LIVE_COLORS.gain : LIVE_COLORS.loss;
};
