import { Buffer } from "buffer";
import { z } from "zod";
import { PROTOCOLS } from "../../../core/devices/protocolTable.js";
import { t } from "../../../core/text/i18n.js";

export const PHONE_ID = "phone";
export const MAX_DEVICES = 20;

const HOST = /^[a-z0-9]([a-z0-9_.-]{0,251}[a-z0-9])?$/i;
const isHost = (host) =>
  HOST.test(host) && (!/^[\d.]+$/.test(host) || z.ipv4().safeParse(host).success);
const isPort = (port) => /^\d{1,5}$/.test(port) && Number(port) >= 1 && Number(port) <= 65535;

export const deviceNameSchema = z.object({
  name: z.string().trim().min(1, "devices:rules.nameMissing").max(60, "devices:rules.nameLong"),
});

export const wifiNetworkSchema = z.object({
  ssid: z.string().refine((name) => Buffer.byteLength(name) <= 32, "devices:rules.ssid"),
  wifiPassword: z
    .string()
    .regex(/^[ -~]*$/, "devices:rules.wifiPasswordAscii")
    .regex(/^(.{8,63})?$/, "devices:rules.wifiPassword"),
});

export const wifiDeviceSchema = deviceNameSchema.extend({
  ...wifiNetworkSchema.shape,
  host: z.string().trim().refine(isHost, "devices:rules.host"),
  port: z.string().trim().refine(isPort, "devices:rules.port"),
  user: z.string().trim().max(100, "devices:rules.long"),
  password: z.string().max(100, "devices:rules.long"),
});

export const wifiRecord = (protocol, { name, host, port, ...options }) => ({
  protocol,
  name,
  transport: "wifi",
  address: `${host}:${Number(port)}`,
  options,
});

export const bluetoothRecord = ({ protocol, transport, address, name, model }) => ({
  protocol,
  name: (name || model).slice(0, 60),
  transport,
  address,
  options: {},
});

export const simulatedRecord = (protocol, variant) => {
  const { ble, wifi, variants, ...row } = PROTOCOLS[protocol];
  const { label, transport = ble ? "ble" : "wifi" } = variants?.[variant] ?? row;
  return {
    protocol,
    name: t("devices:names.simulated", { label }),
    transport,
    address: ble ? `simulated-${variant ?? protocol}` : `127.0.0.1:${wifi.port}`,
    options: {
      simulated: true,
      variant,
      ...(ble ? { httpAddress: "127.0.0.1:8080" } : { ssid: label }),
    },
  };
};

const subnetOf = ({ address }) => /^\d+\.\d+\.\d+\./.exec(address)?.[0];

/** Two of `records` that are on different Wi-Fi networks, or null. A phone joins one at a time. */
export const findWifiClash = (records) => {
  const onWifi = records.filter(({ transport }) => transport === "wifi");
  const differ = (first, second) => first && second && first !== second;
  for (const first of onWifi) {
    const second = onWifi.find(
      (other) =>
        differ(first.options.ssid, other.options.ssid) || differ(subnetOf(first), subnetOf(other)),
    );
    if (second) return [first, second];
  }
  return null;
};
