import MiniSearch from "minisearch";
import { HELP_PAGES } from "./index.js";

const MAX_QUERY_TERMS = 24;
const MAX_QUERY_CHARS = 600;
const SUGGESTIONS = 2;
// A weaker match than this share of the best one is noise.
const MIN_SHARE_OF_BEST = 0.25;

const STOP_WORDS = new Set(
  `a about after an and any app are as at be but by can cannot could did do does for from get got had has
  have hello hi how i if in is it its just me my not of on or please so t that the their then there this to
  was we what when where which why will with won would you your`.split(/\s+/),
);

// "Wi-Fi" and "wifi" are one word, and so are "lap" and "laps".
const tokenize = (text) =>
  text
    .replace(/wi-fi/gi, "wifi")
    .split(/[^a-z0-9]+/i)
    .filter(Boolean);

const processTerm = (term) => {
  const word = term.toLowerCase();
  return STOP_WORDS.has(word) ? null : word.replace(/([a-z]{2}[^s\d])s$/, "$1");
};

const sectionText = ({ text = [], steps = [], points = [] }) =>
  [text, steps, points].flat().join(" ");

let index;
const buildIndex = () => {
  const built = new MiniSearch({
    fields: ["title", "keywords", "headings", "text"],
    tokenize,
    processTerm,
    searchOptions: {
      boost: { title: 4, keywords: 3, headings: 2 },
      prefix: (term, position, terms) => position === terms.length - 1,
      fuzzy: (term) => (term.length > 4 ? 1 : false),
    },
  });
  built.addAll(
    HELP_PAGES.map(({ sections, ...page }) => ({
      ...page,
      headings: sections.map((section) => section.heading).join(" "),
      text: [page.summary, ...sections.map(sectionText)].join(" "),
    })),
  );
  return built;
};

/** The pages that match, best first. It takes a half-typed word or a whole ticket. */
export const searchHelp = (query) => {
  index ??= buildIndex();
  const terms = tokenize(query.slice(0, MAX_QUERY_CHARS))
    .filter(processTerm)
    .slice(0, MAX_QUERY_TERMS);
  const matches = index.search(terms.join(" "));
  return matches
    .filter(({ score }) => score >= matches[0].score * MIN_SHARE_OF_BEST)
    .map(({ id }) => HELP_PAGES.find((page) => page.id === id));
};

export const suggestHelp = ({ subject, body }) =>
  searchHelp(`${subject} ${body}`).slice(0, SUGGESTIONS);
