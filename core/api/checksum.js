import { bytesToHex, concatBytes } from "@noble/hashes/utils.js";

const BLOCK_BYTES = 1024 * 1024;

/**
 * A file's checksum: the SHA-256 of the SHA-256s of its 1 MiB blocks, in hex. A phone's native
 * digest takes only whole buffers, and a plain SHA-256 in script would take minutes on a video.
 */
export const blockChecksum = async ({ sizeBytes, read, sha256 }) => {
  const digests = [];
  for (let offset = 0; offset < sizeBytes; offset += BLOCK_BYTES) {
    digests.push(await sha256(await read(offset, Math.min(BLOCK_BYTES, sizeBytes - offset))));
  }
  return bytesToHex(await sha256(concatBytes(...digests)));
};

export const checksumOfBytes = (bytes, sha256) =>
  blockChecksum({
    sizeBytes: bytes.length,
    sha256,
    read: (offset, length) => bytes.subarray(offset, offset + length),
  });
