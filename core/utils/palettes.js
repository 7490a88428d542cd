// The colours of the app and of the server's guide.

// Each tone has a `fill` for icons and shapes, a `tint` to lie behind it, and a `text` that keeps a
// contrast of 4.5 on the page, on a card and on the tint.
const tone = (fill, text) => ({ fill, text, tint: `${fill}22` });

const BLUE = "#007AFF";
const GREEN = "#34C759";
const ORANGE = "#FF9500";
const RED = "#FF3B30";

export const PALETTES = {
  light: {
    isDark: false,
    page: "#FFFFFF",
    card: "#FFFFFF",
    field: "#F4F4F6",
    border: "#EEEEEE",
    text: "#333333",
    muted: "#666666",
    scrim: "#00000066",
    tabBar: "#FFFFFFCC",
    button: "#0068DB",
    onButton: "#FFFFFF",
    tones: {
      info: tone(BLUE, "#0058BA"),
      success: tone(GREEN, "#1B7533"),
      warning: tone(ORANGE, "#9A5400"),
      danger: tone(RED, "#C4231A"),
      neutral: tone("#8E8E93", "#5C5C60"),
    },
    series: ["#0068DB", "#C96A00", "#1F8A3D", "#A63BD9"],
  },
  dark: {
    isDark: true,
    page: "#000000",
    card: "#1C1C1E",
    field: "#2C2C2E",
    border: "#38383A",
    text: "#FFFFFF",
    muted: "#AEAEB2",
    scrim: "#000000B3",
    tabBar: "#1C1C1ECC",
    button: "#0068DB",
    onButton: "#FFFFFF",
    tones: {
      info: tone(BLUE, "#4DA3FF"),
      success: tone(GREEN, GREEN),
      warning: tone(ORANGE, ORANGE),
      danger: tone(RED, "#FF6B62"),
      neutral: tone("#8E8E93", "#AEAEB2"),
    },
    series: ["#4DA3FF", ORANGE, GREEN, "#CF8BFF"],
  },
};
