import { stemmer } from "stemmer";
import { COMPOUNDS, NEGATIONS, STOP_WORDS, SYNONYMS } from "./searchVocabulary.js";

// They count only beside another word, so that "no sound" has nothing in common with "no laps".
const VAGUE_STEMS = new Set(["not", "app", "work"]);
const MAX_REMEMBERED = 20_000;

const stopWords = new Set(STOP_WORDS);
const negations = new Set(NEGATIONS);
const stems = new Map();
let ideas;

export const stemOf = (word) => {
  if (stems.size > MAX_REMEMBERED) stems.clear();
  if (!stems.has(word)) stems.set(word, stemmer(word));
  return stems.get(word);
};

const ideaOf = (stem) => {
  ideas ??= new Map(
    SYNONYMS.flatMap((words) => words.map((word) => [stemOf(word), `~${words[0]}`])),
  );
  return ideas.get(stem);
};

/** The words of a text that carry meaning, with every negation as "not". */
export const wordsOf = (text) => {
  const plain = text.toLowerCase().replace(/['’]/g, "");
  const joined = COMPOUNDS.reduce(
    (sofar, [spelling, word]) => sofar.replace(spelling, word),
    plain,
  );
  return (joined.match(/[a-z0-9]+/g) ?? [])
    .filter((word) => !stopWords.has(word))
    .map((word) => (negations.has(word) ? "not" : word));
};

/** What single words are matched by: each one's stem, and its idea if it has synonyms. */
export const termsOf = (words) => {
  const telling = words.map(stemOf).filter((stem) => !VAGUE_STEMS.has(stem));
  return [...telling, ...telling.map(ideaOf).filter(Boolean)];
};

/** Each pair of neighbouring words, by their ideas and in either order. */
export const pairsOf = (words) => {
  const meanings = words.map(stemOf).map((stem) => ideaOf(stem) ?? stem);
  return meanings.slice(1).map((meaning, at) => [meanings[at], meaning].sort().join("+"));
};
