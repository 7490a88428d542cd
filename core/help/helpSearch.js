import MiniSearch from "minisearch";
import { QUESTIONS } from "./searchQuestions.js";
import { pairsOf, stemOf, termsOf, wordsOf } from "./searchTerms.js";
import { SYNONYMS } from "./searchVocabulary.js";
import { findHelpPage, HELP_PAGES } from "./index.js";

const MAX_QUERY_WORDS = 24;
export const MAX_QUERY_CHARS = 600;
const MAX_RESULTS = 8;
const SUGGESTIONS = 2;
// A weaker match than this share of the best one is noise.
const MIN_SHARE_OF_BEST = 0.15;
const BOOSTS = { title: 3, questions: 3, keywords: 3, headings: 1.5, text: 1 };

const phraseTermsOf = (words) => [...termsOf(words), ...pairsOf(words)];

const buildIndex = () => {
  const vocabulary = new Set(SYNONYMS.flat());
  const read = (texts, toTerms) =>
    texts.flatMap((text) => {
      const words = wordsOf(text);
      for (const word of words) vocabulary.add(word);
      return toTerms(words);
    });
  const pages = new MiniSearch({
    fields: Object.keys(BOOSTS),
    tokenize: (terms) => terms.split(","),
    searchOptions: { boost: BOOSTS },
  });
  for (const { id, title, summary, keywords = "", sections } of HELP_PAGES) {
    const body = sections
      .flatMap(({ text, steps, points }) => [text, steps, points].flat())
      .join(" ");
    const labels = body.match(/“.+?”/g) ?? [];
    pages.add({
      id,
      title: read([title], phraseTermsOf),
      questions: read(QUESTIONS[id]?.split(",") ?? [], phraseTermsOf),
      headings: read(
        [summary, ...labels, ...sections.map(({ heading }) => heading)],
        phraseTermsOf,
      ),
      keywords: read([keywords], termsOf),
      text: read([body], termsOf),
    });
  }
  return { pages, vocabulary, knownStems: new Set([...vocabulary].map(stemOf)) };
};

const buildSpellings = (vocabulary) => {
  const built = new MiniSearch({ fields: ["id"] });
  for (const id of vocabulary) built.add({ id });
  return built;
};

let index;
let spellings;

const typosAllowed = ({ length }) => Number(length > 4) + Number(length > 8);

// Only a word that no page has is corrected, or "sound" would also find "found".
const readingsOf = (word, isBeingTyped) => {
  if (index.knownStems.has(stemOf(word))) return [word];
  spellings ??= buildSpellings(index.vocabulary);
  const near = (options) => spellings.search(word, options).map(({ id }) => id);
  const completions = isBeingTyped ? near({ prefix: true }) : [];
  return completions.length > 0 ? completions : near({ fuzzy: typosAllowed(word) }).slice(0, 1);
};

// A part is the terms for one word or one pair. Its score is flattened, so that a page with all
// the words beats one that repeats a few.
const rank = (parts) => {
  const scores = new Map();
  for (const terms of parts) {
    for (const { id, score, queryTerms } of index.pages.search(terms)) {
      scores.set(id, (scores.get(id) ?? 0) + Math.sqrt(score / queryTerms.length));
    }
  }
  return [...scores].sort((a, b) => b[1] - a[1]);
};

/** The pages that match, best first. It takes a half-typed word or a whole ticket. */
export const searchHelp = (query) => {
  const typed = wordsOf(query.slice(0, MAX_QUERY_CHARS)).slice(0, MAX_QUERY_WORDS);
  if (typed.length === 0) return [];
  index ??= buildIndex();
  const readings = typed.map((word, at) => readingsOf(word, at === typed.length - 1));
  const pairs = pairsOf(readings.flatMap((words) => words.slice(0, 1)));
  const parts = [...readings.map(termsOf), ...pairs.map((pair) => [pair])];
  const ranked = rank(new Set(parts.map(String)));
  return ranked
    .filter(([, score]) => score >= ranked[0][1] * MIN_SHARE_OF_BEST)
    .slice(0, MAX_RESULTS)
    .map(([id]) => findHelpPage(id));
};

export const suggestHelp = ({ subject, body }) =>
  searchHelp(`${subject} ${body}`).slice(0, SUGGESTIONS);
