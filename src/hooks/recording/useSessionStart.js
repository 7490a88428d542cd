import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

/** A mutation that runs `start` and then opens the Live timer. */
export const useSessionStart = (start) => {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: start,
    onSuccess: () => navigation.navigate("LiveTimer"),
  });
};
