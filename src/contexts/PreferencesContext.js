import { createContext, useContext, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PALETTES } from "../constants/theme.js";
import { appearanceSetting, unitsSetting } from "../services/preferences.js";
import { useSetting } from "./useSetting.js";

const PreferencesContext = createContext({ theme: PALETTES.light, units: "metric" });

/** `appearance` fixes the palette for a part of the app, as for the always black Live timer. */
export const PreferencesProvider = ({ appearance, children }) => {
  const systemScheme = useColorScheme();
  const [chosen] = useSetting(appearanceSetting);
  const [units] = useSetting(unitsSetting);
  const theme = PALETTES[appearance ?? chosen] ?? PALETTES[systemScheme] ?? PALETTES.light;
  const value = useMemo(() => ({ theme, units }), [theme, units]);
  return <PreferencesContext value={value}>{children}</PreferencesContext>;
};

export const usePalette = () => useContext(PreferencesContext).theme;

/** "metric" or "imperial", as the functions of utils/format.js take it. */
export const useUnits = () => useContext(PreferencesContext).units;
