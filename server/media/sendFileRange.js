import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { HttpError } from "../http/errors.js";

/** Streams the file, or the one range of it that the request names. */
export const sendFileRange = async (request, reply, path, type = "application/octet-stream") => {
  const { size } = await stat(path);
  const [isRange, from, to] = request.headers.range?.match(/^bytes=(\d+)-(\d*)$/) ?? [];
  const start = isRange ? Number(from) : 0;
  const end = Math.min(to ? Number(to) : Infinity, size - 1);
  if (start > end) {
    reply.header("content-range", `bytes */${size}`);
    throw new HttpError(416, "bad_range", `The file has ${size} bytes.`);
  }
  if (isRange) reply.code(206).header("content-range", `bytes ${start}-${end}/${size}`);
  return reply
    .type(type)
    .headers({
      "content-length": end - start + 1,
      "cache-control": "no-store",
      "x-content-type-options": "nosniff",
    })
    .send(createReadStream(path, { start, end }));
};
