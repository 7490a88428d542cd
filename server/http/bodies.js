import { HttpError } from "./errors.js";

export const MAX_JSON_BYTES = 1024 * 1024;
const MAX_JSON_DEPTH = 32;

const nestsTooDeeply = (body) => {
  const isContainer = (value) => typeof value === "object" && value !== null;
  let level = [body].filter(isContainer);
  for (let depth = 0; level.length > 0; depth += 1) {
    if (depth === MAX_JSON_DEPTH) return true;
    level = level.flatMap((container) => Object.values(container).filter(isContainer));
  }
  return false;
};

/** JSON of bounded depth, and `application/octet-stream` as a Buffer. */
export const parseBodies = (app) => {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, text, done) => {
    // Many clients name JSON on every call, also on those with no body.
    if (text === "") return done(null, undefined);
    parseJson(request, text, (error, body) => {
      if (error || !nestsTooDeeply(body)) return done(error, body);
      done(new HttpError(400, "invalid", `The body nests over ${MAX_JSON_DEPTH} levels deep.`));
    });
  });
  app.addContentTypeParser("application/octet-stream", { parseAs: "buffer" }, (_, bytes, done) =>
    done(null, bytes),
  );
};
