import { readdirSync } from "node:fs";
import { TICKET_TOPICS } from "../../../core/api/tickets.js";
import { PROTOCOLS } from "../../../core/devices/protocolTable.js";
import { findHelpPage, HELP_PAGES, topicOfPage } from "../../../core/help/index.js";
import { en } from "../../../core/text/en/index.js";

const routes = readdirSync("src/screens").flatMap(
  (file) => file.match(/^(\w+)Screen\.js$/)?.[1] ?? [],
);
const textsIn = (value) =>
  typeof value === "string" ? [value] : Object.values(value).flatMap(textsIn);
const allText = textsIn(HELP_PAGES).join("\n");

test("every screen has exactly one help page", () => {
  expect(routes).toContain("Home");
  expect(HELP_PAGES.flatMap((page) => page.screens ?? []).sort()).toEqual(routes.sort());
});

test("pages have their own ids, real topics and links that lead somewhere", () => {
  for (const page of HELP_PAGES) {
    expect(findHelpPage(page.id)).toBe(page);
    expect(TICKET_TOPICS).toContain(topicOfPage(page));
    expect(page.related.filter((id) => !findHelpPage(id))).toEqual([]);
  }
});

test("every label that a page quotes is in the app", () => {
  const labels = new Set(textsIn(en));
  const quoted = Array.from(allText.matchAll(/“(.+?)”/g), (match) => match[1]);
  expect(quoted.length).toBeGreaterThan(20);
  expect(quoted.filter((label) => !labels.has(label))).toEqual([]);
});

test("every kind of device is named", () => {
  const names = Object.values(PROTOCOLS).map(({ label }) => label.replace(" receiver", ""));
  expect(names.filter((name) => !allText.includes(name))).toEqual([]);
});
