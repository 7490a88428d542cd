import { promisify } from "node:util";
import { gzip } from "node:zlib";

// A smaller reply fits one packet as it is.
const SMALLEST_CHARACTERS = 1000;
const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Gzips JSON replies whole, so that each states the size for which the app's ledger charges. */
export const compressJson = (app) =>
  app.addHook("onSend", async (request, reply, payload) => {
    const isJson = typeof payload === "string" && /json/.test(reply.getHeader("content-type"));
    if (!isJson || payload.length < SMALLEST_CHARACTERS) return payload;
    reply.header("vary", "accept-encoding");
    if (!TAKES_GZIP.test(request.headers["accept-encoding"])) return payload;
    const packed = await promisify(gzip)(payload);
    // Android's HTTP client drops Content-Length as it unpacks a reply.
    reply.headers({ "content-encoding": "gzip", "x-wire-bytes": packed.length });
    return packed;
  });
