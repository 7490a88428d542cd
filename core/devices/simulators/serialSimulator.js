import { toBytes } from "../protocols/bytes.js";
import { MODEL_NAME, uuid16 } from "../protocols/gatt.js";

/** Offers `serve(peer)`, a device that speaks a byte stream, on TCP and on a BLE serial `pipe`. */
export const serialSimulator = (pipe, serve, model = "Simulator") => ({
  isByteStream: true,
  onTcp: serve,
  characteristics: [
    { service: pipe.service, uuid: pipe.notify, canNotify: true, canWrite: false },
    { service: pipe.service, uuid: pipe.write, canNotify: false, canWrite: true },
    { service: uuid16("180a"), uuid: MODEL_NAME, canNotify: false, canWrite: false },
  ],
  onBle: (peer) => {
    const receive = serve({ ...peer, send: (bytes) => peer.notify(pipe.notify, bytes) });
    return { onRead: () => toBytes(model), onWrite: (_uuid, bytes) => receive?.(bytes) };
  },
});
