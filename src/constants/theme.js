export { PALETTES } from "../../core/utils/palettes.js";

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  digits: "JetBrainsMono_700Bold",
};

export const RADIUS = { sheet: 28, hero: 20, tile: 16, row: 12 };
export const PAGE_PADDING = 16;
export const MAX_CONTENT_WIDTH = 720;
export const TOUCH_SIZE = 44;
export const TAB_BAR = { height: 65, margin: 20 };
