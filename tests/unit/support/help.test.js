import { readdirSync } from "node:fs";
import { TICKET_TOPICS } from "../../../core/api/tickets.js";
import { PROTOCOLS } from "../../../core/devices/protocolTable.js";
import { searchHelp, suggestHelp } from "../../../core/help/helpSearch.js";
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

test.each([
  ["moun", "mounting"],
  ["delete my data", "deleting-data"],
  ["celular", "mobile-data"],
  ["GoPro", "action-camera"],
  ["elm327", "obd-adapter"],
])("searching for %s finds its page first", (query, id) => {
  expect(searchHelp(query)[0].id).toBe(id);
});

test.each([
  ["No laps counted", "I drove for twenty minutes and it shows none.", "missing-laps"],
  ["Can't hear anything", "There is no voice in my helmet.", "voice"],
  ["Upload failed", "It has been stuck since this morning.", "cloud"],
])("a ticket about %s suggests its page", (subject, body, id) => {
  expect(suggestHelp({ subject, body }).map((page) => page.id)).toContain(id);
});

test.each(["", "the", "zzzzqq", "🏁 (["])("%j matches nothing", (query) => {
  expect(searchHelp(query)).toEqual([]);
});
