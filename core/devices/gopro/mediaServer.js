// The camera's files, over HTTP on its own Wi-Fi.
import { Buffer } from "buffer";
import { DeviceError } from "../deviceError.js";
import { parseJsonObject, toText } from "../protocols/bytes.js";
import { readRecordings } from "./mediaList.js";

const CAMERA_ADDRESS = "10.5.5.9:8080";
const RANGE_BYTES = 16 * 1024 * 1024;
const WRITE_BYTES = 1024 * 1024;
/** The socket cannot be paused, so storage that falls this far behind ends the download. */
const MAX_UNWRITTEN_BYTES = 64 * 1024 * 1024;

/** Joins small pieces into larger writes, made one after another. */
const createWriter = (append) => {
  let pieces = [];
  let heldBytes = 0;
  let unwrittenBytes = 0;
  let writing = Promise.resolve();
  let failure = null;

  const flush = () => {
    const bytes = Buffer.concat(pieces);
    [pieces, heldBytes] = [[], 0];
    writing = writing
      .then(() => !failure && bytes.length > 0 && append(bytes))
      .catch((error) => (failure = error))
      .then(() => (unwrittenBytes -= bytes.length));
  };

  return {
    add: (bytes) => {
      if (failure) throw failure;
      if ((unwrittenBytes += bytes.length) > MAX_UNWRITTEN_BYTES)
        throw new DeviceError("cameraTransfer");
      pieces.push(Buffer.from(bytes));
      if ((heldBytes += bytes.length) >= WRITE_BYTES) flush();
    },
    finish: async () => {
      flush();
      await writing;
      if (failure) throw failure;
    },
  };
};

export const openMediaServer = (link) => {
  const address = link.record.options?.httpAddress ?? CAMERA_ADDRESS;

  const listRecordings = async () => {
    const { status, body } = await link.httpGet(address, "/gopro/media/list");
    if (status !== 200) throw new DeviceError("cameraBusy");
    return readRecordings(parseJsonObject(toText(body)));
  };

  /**
   * Hands `append` the file's bytes from `fromByte` on. GoPro does not promise to honour Range, so
   * an answer with the whole file works too.
   */
  const download = async ({ folder, name, sizeBytes }, { fromByte = 0, append, signal }) => {
    let have = fromByte;
    while (have < sizeBytes) {
      const asked = have;
      const writer = createWriter(append);
      let position;
      const onBody = (bytes, { status }) => {
        if (signal?.aborted) throw new DeviceError("dropped");
        if (status !== 200 && status !== 206) throw new DeviceError("cameraTransfer");
        position ??= status === 206 ? asked : 0;
        const fresh = bytes.subarray(have - position, Math.max(0, sizeBytes - position));
        position += bytes.length;
        have += fresh.length;
        writer.add(fresh);
      };
      const headers = { Range: `bytes=${asked}-${Math.min(asked + RANGE_BYTES, sizeBytes) - 1}` };
      try {
        await link.httpGet(address, `/videos/DCIM/${folder}/${name}`, { headers, onBody });
      } catch (error) {
        throw new DeviceError("cameraTransfer", error);
      } finally {
        // A failed write is reported in its own words.
        await writer.finish();
      }
      if (have === asked) throw new DeviceError("cameraTransfer");
    }
  };

  return { listRecordings, download };
};
