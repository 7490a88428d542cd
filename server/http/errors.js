import { STATUS_CODES } from "node:http";

/** A refusal that the client may show. `details` (such as `field`) join the reply. */
export class HttpError extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    Object.assign(this, { statusCode, code, details });
  }
}

export const notFound = (what) => new HttpError(404, "not_found", `${what} was not found.`);

/** As the file system, SQLite and PostgreSQL each say it. */
export const isDiskFull = ({ code }) => ["ENOSPC", "EDQUOT", "SQLITE_FULL", "53100"].includes(code);

const codeOf = (status) => STATUS_CODES[status].toLowerCase().replaceAll(" ", "_");

// Of the shapes that a body may have, the one with the fewest faults is the one that was meant.
const firstFault = ({ instancePath, message, params }) => {
  const [nearest] = params.errors?.toSorted((a, b) => a.length - b.length)[0] ?? [];
  const path = [...instancePath.split("/").filter(Boolean), ...(nearest?.path ?? [])];
  return { path: path.join("."), message: nearest?.message ?? message };
};

const describe = (error, request) => {
  if (error instanceof HttpError) {
    return [error.statusCode, { code: error.code, message: error.message, ...error.details }];
  }
  if (error.validation) {
    const { path, message } = firstFault(error.validation[0]);
    const field = path || error.validationContext;
    return [400, { code: "invalid", message: `${field}: ${message}`, field }];
  }
  if (error.statusCode === 413) {
    const message = `The request is over the limit of ${request.routeOptions.bodyLimit} bytes.`;
    return [413, { code: "too_large", message }];
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return [error.statusCode, { code: codeOf(error.statusCode), message: error.message }];
  }
  request.log.error(error);
  if (isDiskFull(error)) {
    return [507, { code: "server_full", message: "The server's disk is full. Try again later." }];
  }
  return [500, { code: "server_error", message: "The server had a problem. Try again later." }];
};

/** Every failure is answered as `{code, message}`. */
export const answerErrors = (app) => {
  app.setErrorHandler((error, request, reply) => {
    const [status, body] = describe(error, request);
    return reply.code(status).type("application/json").send(JSON.stringify(body));
  });
  app.setNotFoundHandler(async () => {
    throw notFound("That address");
  });
};
