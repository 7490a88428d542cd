import { MAX_QUERY_CHARS, searchHelp } from "../../core/help/helpSearch.js";
import { findHelpPage } from "../../core/help/index.js";
import { contentsPage, helpPage, missingPage, problemPage, resultsPage } from "./pages.js";

const sendHtml = (reply, page) =>
  reply
    .type("text/html; charset=utf-8")
    .header("content-security-policy", "default-src 'none'; style-src 'unsafe-inline'")
    .send(page);

// Links are relative, so that the guide also works under a path prefix.
const rootOf = ({ url }) => `${"../".repeat(url.split("?")[0].split("/").length - 2)}guide`;

// Node refuses an address of over 16 KiB before any route sees it.
const answerOverlong = ({ code, rawPacket }, socket) => {
  const url = rawPacket?.toString("latin1", 0, 200).match(/^GET (\/guide\S*)/)?.[1];
  if (code !== "HPE_HEADER_OVERFLOW" || !url) return;
  const page = problemPage(rootOf({ url }), "That is too long. Search with a few words.");
  socket.end(`HTTP/1.1 431 Too Long\r\nContent-Type: text/html; charset=utf-8\r\n\r\n${page}`);
};

/** People read these in a browser, so every answer is a page, a failure too. */
export const guideRoutes = async (app) => {
  app.server.prependListener("clientError", answerOverlong);
  app.setErrorHandler((error, request, reply) => {
    const status = error.statusCode ?? 500;
    if (status >= 500) request.log.error(error);
    const message = status < 500 ? error.message : "The server had a problem. Try again later.";
    return sendHtml(reply.code(status), problemPage(rootOf(request), message));
  });

  app.get("/guide", {
    schema: { hide: true },
    handler: (request, reply) => {
      const query = [request.query.q].flat().join(" ").trim().slice(0, MAX_QUERY_CHARS);
      const root = rootOf(request);
      return sendHtml(
        reply,
        query ? resultsPage(root, query, searchHelp(query)) : contentsPage(root),
      );
    },
  });

  app.get("/guide/*", {
    schema: { hide: true },
    handler: (request, reply) => {
      const root = rootOf(request);
      const name = request.params["*"].split("/").filter(Boolean).join("/");
      if (name === "") return reply.redirect(root + (request.url.match(/\?.*/)?.[0] ?? ""));
      const page = findHelpPage(name) ?? findHelpPage(name.toLowerCase());
      if (page) return sendHtml(reply, helpPage(root, page));
      return sendHtml(reply.code(404), missingPage(root, searchHelp(name)));
    },
  });
};
