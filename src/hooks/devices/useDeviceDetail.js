import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { PROTOCOLS } from "../../../core/devices/protocolTable.js";
import { FAULTS } from "../../../core/devices/simulators/simulatedDevice.js";
import { diagnosticSource } from "../../services/devices/deviceHub.js";
import {
  deviceNameSchema,
  wifiDeviceSchema,
  wifiRecord,
} from "../../services/devices/deviceRecords.js";
import { deviceHub } from "../../services/devices/deviceService.js";
import { readDiagnostics } from "../../services/diagnosticLog.js";
import { showError } from "../../services/noticeService.js";

const NO_OPTIONS = { ssid: "", wifiPassword: "", user: "", password: "" };

/** The form for a new device of `protocol`, or for the paired one with `id`. */
export const useDeviceForm = ({ protocol, id }) => {
  const { label, wifi } = PROTOCOLS[protocol];
  const record = deviceHub.records().find((other) => other.id === id);
  const hasAddress = !record || (record.transport === "wifi" && !record.options.simulated);
  const [host, port] = record?.address.split(":") ?? [wifi.host, String(wifi.port)];
  const form = useForm({
    resolver: zodResolver(hasAddress ? wifiDeviceSchema : deviceNameSchema),
    defaultValues: { ...NO_OPTIONS, ...record?.options, name: record?.name ?? label, host, port },
  });
  return { form, hasAddress, takesSignIn: hasAddress && Boolean(wifi.takesSignIn) };
};

export const useDeviceActions = ({ id, protocol }, onSaved) => {
  const navigation = useNavigation();
  return {
    saving: useMutation({
      mutationFn: (values) =>
        "host" in values
          ? deviceHub.reconfigure(id, wifiRecord(protocol, values))
          : deviceHub.rename(id, values.name),
      onSuccess: onSaved,
    }),
    forgetting: useMutation({
      mutationFn: () => deviceHub.forget(id),
      onSuccess: () => navigation.goBack(),
      onError: showError,
    }),
  };
};

export const useSimulatorFaults = ({ id, faults }) =>
  FAULTS.map((name) => ({
    name,
    isOn: faults.includes(name),
    set: (isOn) => deviceHub.setFault(id, name, isOn),
  }));

/** A device's diagnostic entries, newest first. */
export const useDeviceLog = (device) =>
  useQuery({
    queryKey: ["deviceLog", device.id],
    queryFn: () => readDiagnostics(diagnosticSource(device)).reverse(),
    refetchInterval: 1000,
    gcTime: 0,
  }).data ?? [];
