import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { JetBrainsMono_700Bold } from "@expo-google-fonts/jetbrains-mono/700Bold";
import { useQuery } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { startApp } from "../../store/startApp.js";

preventAutoHideAsync();

export const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_700Bold,
  ...MaterialCommunityIcons.font,
};

const startUp = () => Promise.all([loadAsync(FONT_FILES), startApp()]).finally(hideAsync);

/** Waits for the fonts and the services, behind the splash screen. */
export const useStartUp = () =>
  useQuery({ queryKey: ["startUp"], queryFn: startUp, staleTime: Infinity });
