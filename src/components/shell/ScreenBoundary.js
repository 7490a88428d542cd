import { useNavigation, useRoute } from "@react-navigation/native";
import { FaultBoundary } from "./FaultBoundary.js";

/** A FaultBoundary for a screen or a part of one. */
export const ScreenBoundary = (props) => {
  const navigation = useNavigation();
  return (
    <FaultBoundary
      part={useRoute().name}
      onReport={(ticket) => navigation.navigate("TicketForm", ticket)}
      {...props}
    />
  );
};
