import { useEffect } from "react";
import { startSupport } from "../services/support/supportService.js";

export const useSupportRuntime = () => useEffect(startSupport, []);
