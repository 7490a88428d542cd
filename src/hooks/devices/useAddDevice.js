import { useNavigation } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Linking } from "react-native";
import { problemOf } from "../../../core/devices/deviceError.js";
import {
  protocolsOfType,
  rankScanResults,
  simulatorsOfType,
} from "../../../core/devices/protocolTable.js";
import {
  bluetoothRecord,
  simulatedRecord,
  wifiRecord,
} from "../../services/devices/deviceRecords.js";
import {
  deviceHub,
  hasRadios,
  listPairedDevices,
  scanBluetooth,
} from "../../services/devices/deviceService.js";

const SCAN_MS = 30_000;
// Rows that moved with every advertisement could not be tapped.
const RESORT_EVERY_MS = 1500;
const MAX_FOUND = 100;

/** The ways to add a device of `type`. Adding one opens it. */
export const useAddDevice = (type) => {
  const navigation = useNavigation();
  const adding = useMutation({
    mutationFn: deviceHub.add,
    onSuccess: (deviceId) => navigation.replace("DeviceDetail", { deviceId }),
    meta: { showsOwnError: true },
  });
  const protocols = protocolsOfType(type);
  return {
    classic:
      protocols.some(({ classic }) => classic) && (listPairedDevices ? "offered" : "missing"),
    canScan: hasRadios && protocols.some(({ ble }) => ble),
    wifiProtocols: protocols.filter(({ wifi }) => wifi),
    simulators: hasRadios ? [] : simulatorsOfType(type),
    adding,
    addFound: (found) => adding.mutate(bluetoothRecord(found)),
    addWifi: (protocol, values) => adding.mutate(wifiRecord(protocol, values)),
    addSimulator: (protocol, variant) => adding.mutate(simulatedRecord(protocol, variant)),
  };
};

/** The Bluetooth Classic devices that could be of `type`. Pairing happens in the phone's settings. */
export const usePairedDevices = (type) => {
  const { data = [] } = useQuery({
    queryKey: ["pairedDevices"],
    queryFn: listPairedDevices,
    refetchInterval: RESORT_EVERY_MS,
  });
  return {
    paired: rankScanResults(type, data, "classic"),
    openSettings: () => Linking.sendIntent("android.settings.BLUETOOTH_SETTINGS"),
  };
};

const SCANNING = { found: [], problem: null, isScanning: true };

/** Scans Bluetooth for devices of `type`, for half a minute at a time. */
export const useBluetoothScan = (type) => {
  const [scan, setScan] = useState(SCANNING);
  const { isScanning } = scan;

  useEffect(() => {
    if (!isScanning) return undefined;
    const found = new Map();
    const show = (changes) =>
      setScan({
        ...SCANNING,
        found: rankScanResults(type, [...found.values()]).slice(0, MAX_FOUND),
        ...changes,
      });
    // A device's name may come in only some of its advertisements.
    const note = (device) =>
      found.set(device.address, {
        ...device,
        name: device.name ?? found.get(device.address)?.name,
      });
    const stopScan = scanBluetooth(note, (error) =>
      show({ problem: problemOf(error), isScanning: false }),
    );
    const resorting = setInterval(() => show(), RESORT_EVERY_MS);
    const ending = setTimeout(() => show({ isScanning: false }), SCAN_MS);
    return () => {
      stopScan();
      clearInterval(resorting);
      clearTimeout(ending);
    };
  }, [type, isScanning]);

  return { ...scan, again: () => setScan(SCANNING) };
};
