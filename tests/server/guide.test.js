import Fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { HELP_PAGES } from "../../core/help/index.js";
import { guideRoutes } from "../../server/guide/routes.js";

const app = Fastify().setValidatorCompiler(validatorCompiler).register(guideRoutes);
afterAll(() => app.close());

const unescaped = (body) => body.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

test("the guide lists every help page and holds all of its text", async () => {
  const contents = (await app.inject("/guide")).body;
  for (const { id, sections } of HELP_PAGES) {
    expect(contents).toContain(`href="guide/${id}"`);
    const page = unescaped((await app.inject(`/guide/${id}`)).body);
    for (const text of sections.flatMap(Object.values).flat()) expect(page).toContain(text);
  }
});

test("a search stays text", async () => {
  const { body } = await app.inject({ url: "/guide", query: { q: '"><b>mounting' } });
  expect(body).not.toContain("<b>");
  expect(body).toContain('href="guide/mounting"');
});

test("an unknown page says what to do", async () => {
  const { statusCode, body } = await app.inject("/guide/nothing");
  expect(statusCode).toBe(404);
  expect(body).toContain("the contents");
});

test.each([
  ["/guide/voice/", 200, 'href="../../guide/live-timer"'],
  ["/guide/Voice", 200, 'href="../guide/live-timer"'],
  ["/guide/old/voice.html", 404, 'href="../../guide/voice"'],
  [`/guide/${"x".repeat(500)}`, 404, "the contents"],
  [`/guide?q=${"no+sound+".repeat(500)}`, 200, 'href="guide/voice"'],
  ["/guide?q=no&q=sound", 200, 'href="guide/voice"'],
])("an address as people type it gives a page whose links work (%#)", async (url, status, part) => {
  const { statusCode, headers, body } = await app.inject(url);
  expect([statusCode, headers["content-type"]]).toEqual([status, "text/html; charset=utf-8"]);
  expect(body).toContain(part);
});

test("a search too long for Node to take still gives a page", async () => {
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const response = await fetch(`${url}/guide?q=${"x".repeat(20_000)}`);
  expect(await response.text()).toContain("<p>That is too long.");
});
