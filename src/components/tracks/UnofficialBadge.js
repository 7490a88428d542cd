import { useTranslation } from "react-i18next";
import { Badge } from "../common/index.js";

/** Marks times that were taken at a guessed start line. Draws nothing for any other track. */
export const UnofficialBadge = ({ track }) => {
  const { t } = useTranslation("tracks");
  return track?.isLineLearned ? <Badge tone="warning" label={t("unofficial.badge")} /> : null;
};
