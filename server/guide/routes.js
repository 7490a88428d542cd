import { z } from "zod";
import { searchHelp } from "../../core/help/helpSearch.js";
import { findHelpPage } from "../../core/help/index.js";
import { contentsPage, helpPage, missingPage, resultsPage } from "./pages.js";

const sendHtml = (reply, page) =>
  reply
    .type("text/html; charset=utf-8")
    .header("content-security-policy", "default-src 'none'; style-src 'unsafe-inline'")
    .send(page);

export const guideRoutes = async (app) => {
  app.get("/guide", {
    schema: { hide: true, querystring: z.object({ q: z.string().trim().max(200).optional() }) },
    handler: ({ query: { q } }, reply) =>
      sendHtml(reply, q ? resultsPage(q, searchHelp(q)) : contentsPage()),
  });

  app.get("/guide/:pageId", {
    schema: { hide: true },
    handler: ({ params: { pageId } }, reply) => {
      if (pageId === "") return reply.redirect("../guide");
      const page = findHelpPage(pageId);
      return page ? sendHtml(reply, helpPage(page)) : sendHtml(reply.code(404), missingPage());
    },
  });
};
