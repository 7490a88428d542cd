import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, PAGE_PADDING } from "../../constants/theme.js";

/** The width inside a page's margins. Unlike a measured one, it is known for the first drawing. */
export const useContentWidth = () => {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, MAX_CONTENT_WIDTH) - 2 * PAGE_PADDING;
};
