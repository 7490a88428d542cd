import { HttpError } from "./errors.js";

export const MAX_JSON_BYTES = 1024 * 1024;
const MAX_JSON_DEPTH = 32;
// As many of the smallest samples as fit in the largest body.
const MAX_JSON_CONTAINERS = 330_000;
const MAX_JSON_KEYS = 20_000;

const [QUOTE, BACKSLASH, COLON, ...BRACKETS] = [...'"\\:[{]}'].map((sign) => sign.charCodeAt(0));
const [OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] = BRACKETS;

/** Why `text` would cost too much to parse, or null. Three bytes can make an object of sixty. */
const excessOf = (text) => {
  let [depth, containers, isInString] = [0, 0, false];
  const keysAtDepth = [];
  for (let at = 0; at < text.length; at += 1) {
    const sign = text.charCodeAt(at);
    if (sign === QUOTE) isInString = !isInString;
    else if (isInString) at += sign === BACKSLASH ? 1 : 0;
    else if (sign === CLOSE_LIST || sign === CLOSE_OBJECT) depth -= 1;
    else if (sign === COLON) {
      if (++keysAtDepth[depth] > MAX_JSON_KEYS) return `An object has over ${MAX_JSON_KEYS} keys.`;
    } else if (sign === OPEN_LIST || sign === OPEN_OBJECT) {
      keysAtDepth[depth + 1] = 0;
      if (++depth > MAX_JSON_DEPTH) return `The body nests over ${MAX_JSON_DEPTH} levels deep.`;
      if (++containers > MAX_JSON_CONTAINERS) {
        return `The body has over ${MAX_JSON_CONTAINERS} objects and lists.`;
      }
    }
  }
  return null;
};

/** JSON of bounded depth and breadth, and `application/octet-stream` as a Buffer. */
export const parseBodies = (app) => {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, text, done) => {
    // Many clients name JSON on every call, also on those with no body.
    if (text === "") return done(null, undefined);
    const excess = excessOf(text);
    if (excess) return done(new HttpError(400, "invalid", excess));
    parseJson(request, text, done);
  });
  app.addContentTypeParser("application/octet-stream", { parseAs: "buffer" }, (_, bytes, done) =>
    done(null, bytes),
  );
};
