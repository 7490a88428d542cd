import Constants from "expo-constants";
import { Platform } from "react-native";
import { DrawnMap } from "./DrawnMap.js";
import { TiledMap } from "./TiledMap.js";

const hasGoogleKey = (Constants.expoConfig?.plugins ?? []).some(
  (plugin) => plugin[0] === "react-native-maps" && plugin[1]?.androidGoogleMapsApiKey,
);

// On Android, a map that mounts with no Google key crashes the app.
export const MapSurface = Platform.OS === "ios" || hasGoogleKey ? TiledMap : DrawnMap;
