import MiniSearch from "minisearch";
import { stemmer } from "stemmer";
import { QUESTIONS } from "./searchQuestions.js";
import { termsOf, wordsOf } from "./searchTerms.js";
import { SYNONYMS } from "./searchVocabulary.js";
import { findHelpPage, HELP_PAGES } from "./index.js";

const MAX_QUERY_WORDS = 24;
export const MAX_QUERY_CHARS = 600;
const MAX_RESULTS = 8;
const SUGGESTIONS = 2;
// A weaker match than this share of the best one is noise.
const MIN_SHARE_OF_BEST = 0.15;
const BOOSTS = { title: 3, questions: 3, keywords: 3, headings: 1.5, text: 1 };

const fieldsOf = ({ id, title, summary, keywords = "", sections }) => ({
  title: [title],
  questions: QUESTIONS[id]?.split(",") ?? [],
  keywords: keywords.split(" "),
  headings: [summary, ...sections.map((section) => section.heading)],
  text: sections.flatMap(({ text = [], steps = [], points = [] }) => [text, steps, points].flat()),
});

const buildIndex = () => {
  const vocabulary = new Set(SYNONYMS.flat());
  const pages = new MiniSearch({
    fields: Object.keys(BOOSTS),
    tokenize: (terms) => terms.split(" "),
    searchOptions: { boost: BOOSTS },
  });
  const termsIn = (text) => {
    const words = wordsOf(text);
    for (const word of words) vocabulary.add(word);
    return termsOf(words);
  };
  for (const page of HELP_PAGES) {
    const fields = Object.entries(fieldsOf(page));
    const terms = fields.map(([name, texts]) => [name, texts.flatMap(termsIn).join(" ")]);
    pages.add({ id: page.id, ...Object.fromEntries(terms) });
  }

  const spellings = new MiniSearch({ fields: ["id"] });
  spellings.addAll([...vocabulary].map((id) => ({ id })));
  return { pages, spellings, knownStems: new Set([...vocabulary].map(stemmer)) };
};

let index;

const typosAllowed = ({ length }) => Number(length > 4) + Number(length > 8);

// Only a word that no page has is corrected, or "sound" would also find "found".
const readingsOf = (word, isBeingTyped) => {
  if (index.knownStems.has(stemmer(word))) return [word];
  const near = (options) => index.spellings.search(word, options).map(({ id }) => id);
  const completions = isBeingTyped ? near({ prefix: true }) : [];
  return completions.length > 0 ? completions : near({ fuzzy: typosAllowed(word) }).slice(0, 1);
};

/** The pages that match, best first. It takes a half-typed word or a whole ticket. */
export const searchHelp = (query) => {
  index ??= buildIndex();
  const typed = wordsOf(query.slice(0, MAX_QUERY_CHARS)).slice(0, MAX_QUERY_WORDS);
  const readings = typed.map((word, at) => readingsOf(word, at === typed.length - 1));
  const lastReadings = readings.pop() ?? [];
  const earlier = readings.flat();
  const terms = [earlier, ...lastReadings.map((last) => [...earlier, last])].flatMap(termsOf);
  const matches = index.pages.search([...new Set(terms)].join(" "));
  return matches
    .filter(({ score }) => score >= matches[0].score * MIN_SHARE_OF_BEST)
    .slice(0, MAX_RESULTS)
    .map(({ id }) => findHelpPage(id));
};

export const suggestHelp = ({ subject, body }) =>
  searchHelp(`${subject} ${body}`).slice(0, SUGGESTIONS);
