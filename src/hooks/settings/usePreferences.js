import { useSetting } from "../../contexts/useSetting.js";
import { appearanceSetting, unitsSetting, welcomeSeenSetting } from "../../services/preferences.js";

export const useWelcome = () => {
  const [isSeen, setSeen] = useSetting(welcomeSeenSetting);
  return { isDue: !isSeen, dismiss: () => setSeen(true) };
};

export const usePreferences = () => {
  const [units, setUnits] = useSetting(unitsSetting);
  const [appearance, setAppearance] = useSetting(appearanceSetting);
  return { units, setUnits, appearance, setAppearance };
};
