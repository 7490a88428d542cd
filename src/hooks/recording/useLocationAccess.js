import { useMutation, useQuery } from "@tanstack/react-query";
import { Linking, Platform } from "react-native";
import {
  locationPermission,
  requestLocationPermission,
} from "../../services/devices/phone/phoneLocation.js";

// The answer can change in a system prompt or in the phone's settings, and neither tells the app.
const RECHECK_MS = 1000;

/** Whether a session may use the phone's position: `state` is as `locationPermission` gives it. */
export const useLocationAccess = () => {
  const { data, refetch } = useQuery({
    queryKey: ["locationPermission"],
    queryFn: locationPermission,
    refetchInterval: (query) => query.state.data?.state !== "granted" && RECHECK_MS,
    gcTime: 0,
  });
  const ask = useMutation({ mutationFn: requestLocationPermission, onSettled: () => refetch() });
  return {
    state: data?.state,
    ask: data?.canAskAgain && data.state !== "servicesOff" ? () => ask.mutate() : null,
    openSettings: Platform.OS === "web" ? null : () => Linking.openSettings(),
  };
};
