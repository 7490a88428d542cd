import { searchHelp, suggestHelp } from "../../../core/help/helpSearch.js";
import { findHelpPage, HELP_PAGES } from "../../../core/help/index.js";
import { QUESTIONS } from "../../../core/help/searchQuestions.js";
import { HELP_QUERIES } from "./helpQueries.js";

const missesWithin = (places, queries) =>
  queries.filter(
    ({ query, ids }) => !searchHelp(query).some(({ id }, at) => at < places && ids.includes(id)),
  );

test("questions are listed under pages that exist", () => {
  expect(Object.keys(QUESTIONS).filter((id) => !findHelpPage(id))).toEqual([]);
});

test.each([
  ["app crashed", "app-closed"],
  ["headphones", "voice"],
  ["No sound", "voice"],
  ["kph", "settings"],
  ["logout", "account"],
  ["no gps", "gps-trouble"],
  ["delete my account", "deleting-data"],
  ["moun", "mounting"],
  ["celular", "mobile-data"],
])("%s finds its page first", (query, id) => {
  expect(searchHelp(query)[0].id).toBe(id);
});

test("searches as drivers type them find their page in the first three, and nine in ten first", () => {
  expect(missesWithin(3, HELP_QUERIES)).toEqual([]);
  expect(missesWithin(1, HELP_QUERIES).length).toBeLessThan(HELP_QUERIES.length / 10);
});

test("a page is found by its title", () => {
  const titles = HELP_PAGES.map(({ id, title }) => ({ query: title, ids: [id] }));
  expect(missesWithin(3, titles)).toEqual([]);
});

test.each([
  ["No laps counted", "I drove for twenty minutes and it shows none.", "missing-laps"],
  ["Can't hear anything", "There is no voice in my helmet.", "voice"],
  ["Upload failed", "It has been stuck since this morning.", "cloud"],
])("a ticket about %s suggests its page", (subject, body, id) => {
  expect(suggestHelp({ subject, body }).map((page) => page.id)).toContain(id);
});

test.each(["", "the", "not", "zzzzqq", "🏁 (["])("%j matches nothing", (query) => {
  expect(searchHelp(query)).toEqual([]);
});
