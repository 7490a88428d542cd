// A GoPro as its specification describes it, down to the delays between "accepted" and "done".
import { toBytes } from "../protocols/bytes.js";
import { PIPES, STATUS_FORMS, STATUS_IDS, statusId, WIFI } from "./messages.js";
import { createReassembler, toPackets } from "./packets.js";
import { createSimulatedCard } from "./simulatedCard.js";

const [OK, ERROR] = [0, 1];
const ACTION_MS = 300;
const WIFI_VALUES = { [WIFI.name]: "GP00000001", [WIFI.password]: "simulated" };

const field = (text) => [text.length, ...toBytes(text)];
const HARDWARE = [
  4,
  0,
  0,
  0,
  62,
  ...["HERO12 Black", "0x05", "H23.01.02.32.00", "C0000000000001"].flatMap(field),
];

const CHARACTERISTICS = [
  ...Object.values(PIPES).flatMap(({ service, write, notify }) => [
    { uuid: write, service, canWrite: true, canNotify: false },
    { uuid: notify, service, canWrite: false, canNotify: true },
  ]),
  ...Object.keys(WIFI_VALUES).map((uuid) => ({
    uuid,
    service: WIFI.service,
    canWrite: false,
    canNotify: false,
  })),
];

/**
 * `initial` overrides its statuses, and `idBytes` is 2 for a MISSION camera. `clip` and
 * `honoursRange` go to its card.
 */
export const createGoProSimulator = ({ clock, initial, idBytes = 1, ...cardOptions }) => {
  const form = STATUS_FORMS.find((each) => each.idBytes === idBytes);
  const statuses = {
    overheating: 0,
    busy: 0,
    recording: 0,
    card: 0,
    wifiUp: 0,
    batteryPct: 85,
    ...initial,
  };
  const card = createSimulatedCard(cardOptions);
  let inVideoMode = false;
  let recordingSinceMs = clock.now();
  let push = () => {};

  const encode = (names) =>
    names.flatMap((name) => [...statusId(STATUS_IDS[name], form), 1, statuses[name]]);
  const change = (changes) => {
    Object.assign(statuses, changes);
    push([form.push, OK, ...encode(Object.keys(changes))]);
  };
  const soon = (action) => clock.after(ACTION_MS, action);

  const shutter = (on) => {
    if (on && (statuses.busy || statuses.recording || statuses.card !== 0)) return ERROR;
    soon(() => {
      if (on && inVideoMode) recordingSinceMs = clock.now();
      if (!on && statuses.recording)
        card.addRecording(recordingSinceMs, clock.now() - recordingSinceMs);
      change({ recording: Number(on && inVideoMode) });
    });
    return OK;
  };

  const loadPresets = ([high, low]) => {
    if (statuses.recording) return ERROR;
    inVideoMode = high * 256 + low === 1000;
    change({ busy: 1 });
    soon(() => change({ busy: 0 }));
    return OK;
  };

  const onBle = (peer) => {
    let isAwake = false;
    const send = (pipe, message) =>
      toPackets(message).forEach((packet) => peer.notify(PIPES[pipe].notify, packet));

    const answerers = {
      command: ([id, , ...value]) => {
        if (!isAwake) {
          isAwake = id === 0x3c;
          return [id, ERROR];
        }
        if (id === 0x3c) return [id, OK, ...HARDWARE];
        if (id === 0x01) return [id, shutter(value[0] === 1)];
        if (id === 0x3e) return [id, loadPresets(value)];
        if (id !== 0x17) return [id, ERROR];
        soon(() => change({ wifiUp: value[0] }));
        return [id, OK];
      },
      setting: ([id, , value]) => [id, id === 0x5b && value === 0x42 ? OK : ERROR],
      query: ([id, ...ids]) => {
        if (id !== form.query) return [id, ERROR];
        push = (message) => send("query", message);
        return [
          id,
          OK,
          ...encode(Object.keys(statuses).filter((name) => ids.includes(STATUS_IDS[name]))),
        ];
      },
      network: ([feature, action]) => [feature, action | 0x80, 0x08, 1],
    };

    const inlets = new Map(
      Object.entries(PIPES).map(([pipe, { write }]) => [write, [pipe, createReassembler()]]),
    );
    return {
      onRead: (uuid) => toBytes(WIFI_VALUES[uuid]),
      onWrite: (uuid, packet) => {
        const [pipe, reassemble] = inlets.get(uuid);
        const message = reassemble(packet);
        if (message) send(pipe, answerers[pipe](message));
      },
    };
  };

  return {
    characteristics: CHARACTERISTICS,
    onBle,
    onHttp: card.answer,
    statuses: () => ({ ...statuses }),
  };
};
