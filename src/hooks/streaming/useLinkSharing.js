import { useMutation } from "@tanstack/react-query";
import { Share } from "react-native";

export const useLinkSharing = () => ({
  action: "share",
  share: useMutation({ mutationFn: (message) => Share.share({ message }) }).mutate,
});
