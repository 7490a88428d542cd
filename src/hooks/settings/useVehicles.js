import { listVehicles, updateVehicle } from "../../services/logbook/vehicles.js";
import { useLogbookMutation, useLogbookQuery } from "../common/useLogbook.js";

export const useVehicles = () => useLogbookQuery(["vehicles"], "vehicleList", listVehicles);

export const useVehicleUpdate = (onSuccess) => useLogbookMutation(updateVehicle, { onSuccess });
