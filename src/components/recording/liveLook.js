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
  alarm: "#FFD60A",
  best: "#D08BFF",
};

/** A generous average for Inter, as a share of the font size. */
export const LETTER_WIDTH = 0.68;

export const HEADER_HEIGHT = 60;

/** Mute and Stop are sized for a glove. Being equally wide, they centre the bar over the delta. */
export const CORNER_BUTTON = {
  width: 88,
  height: HEADER_HEIGHT,
  borderRadius: 16,
  overflow: "hidden",
  alignItems: "center",
  justifyContent: "center",
  backgroundColor: LIVE_COLORS.panel,
};

export const differenceColor = (ms, decimals) => {
  // A figure that reads as zero takes no side.
  if (ms === null || Math.abs(ms) < 500 / 10 ** decimals) return LIVE_COLORS.text;
  return ms < 0 ? LIVE_COLORS.gain : LIVE_COLORS.loss;
};
