// The camera's files, over HTTP on its own Wi-Fi.
import { DeviceError } from "../deviceError.js";
import { parseJsonObject, toText } from "../protocols/bytes.js";
import { readRecordings } from "./mediaList.js";

const CAMERA_ADDRESS = "10.5.5.9:8080";
const RANGE_BYTES = 16 * 1024 * 1024;

export const openMediaServer = (link) => {
  const address = link.record.options?.httpAddress ?? CAMERA_ADDRESS;

  const listRecordings = async () => {
    const { status, body } = await link.httpGet(address, "/gopro/media/list");
    if (status !== 200) throw new DeviceError("cameraBusy");
    return readRecordings(parseJsonObject(toText(body)));
  };

  /**
   * Hands `append` the file's bytes from `fromByte` on, a range at a time. GoPro does not promise
   * to honour Range: a large file that comes whole goes to `replace`, as a loose file.
   * `onProgress` gets the bytes of the file that have arrived.
   */
  const download = async ({ folder, name, sizeBytes }, options) => {
    const { fromByte = 0, append, replace, signal, onProgress } = options;
    for (let have = fromByte; have < sizeBytes; have += RANGE_BYTES) {
      const wantedBytes = Math.min(RANGE_BYTES, sizeBytes - have);
      const part = await link.transports.wifi
        .download(`http://${address}/videos/DCIM/${folder}/${name}`, {
          headers: { Range: `bytes=${have}-${have + wantedBytes - 1}` },
          maxHeldBytes: RANGE_BYTES,
          signal,
          onProgress: ({ bytesWritten, totalBytes }) =>
            onProgress((totalBytes === sizeBytes ? 0 : have) + bytesWritten),
        })
        .catch((error) => Promise.reject(new DeviceError("cameraTransfer", error)));
      if (part.sizeBytes === sizeBytes) {
        return part.file ? replace(part.file) : append(part.bytes.subarray(have));
      }
      if (part.sizeBytes !== wantedBytes) throw new DeviceError("cameraTransfer");
      await append(part.bytes);
    }
  };

  return { listRecordings, download };
};
