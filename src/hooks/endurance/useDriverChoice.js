import { useEffect, useState } from "react";
import { sessionControl } from "../../services/recording/recordingService.js";
import { useLive } from "../recording/useLive.js";

const ASKED_FOR_MS = 10_000;

/** The driver buttons are open while the car is halted, and for a while after they are asked for. */
export const useDriverChoice = ({ drivers = [] }) => {
  const [isAsked, setAsked] = useState(false);
  // Between runs the car always stands, and the driver wants to read the time of the last.
  const isHalted = useLive((live) => drivers.length > 1 && live.isHalted && live.context !== "run");
  useEffect(() => {
    if (!isAsked) return undefined;
    const timer = setTimeout(() => setAsked(false), ASKED_FOR_MS);
    return () => clearTimeout(timer);
  }, [isAsked]);

  return {
    isOpen: isHalted || isAsked,
    ask: () => setAsked(true),
    choose: (driver) => {
      sessionControl.changeDriver(driver);
      setAsked(false);
    },
  };
};
