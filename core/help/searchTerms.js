import { stemmer } from "stemmer";
import { COMPOUNDS, NEGATIONS, STOP_WORDS, SYNONYMS } from "./searchVocabulary.js";

const NOT = "not";
const stopWords = new Set(STOP_WORDS);
const negations = new Set(NEGATIONS);

let ideas;
const ideaOf = (stem) => {
  ideas ??= new Map(SYNONYMS.flatMap((words) => words.map((word) => [stemmer(word), words[0]])));
  return ideas.get(stem);
};

/** The words of a text that carry meaning, with every negation as "not". */
export const wordsOf = (text) => {
  const plain = text.toLowerCase().replace(/['’]/g, "");
  const joined = COMPOUNDS.reduce((sofar, compound) => sofar.replace(...compound), plain);
  return (joined.match(/[a-z0-9]+/g) ?? [])
    .filter((word) => !stopWords.has(word))
    .map((word) => (negations.has(word) ? NOT : word));
};

/**
 * What words are matched by: each one's stem and idea, and each pair of neighbours in either order.
 * "Not" counts only in a pair, so that "no sound" has nothing in common with "no laps".
 */
export const termsOf = (words) => {
  const stemmed = words.map((word) => stemmer(word));
  const meanings = stemmed.map((stem) => ideaOf(stem) ?? stem);
  return [
    ...stemmed.filter((stem) => stem !== NOT),
    ...meanings.filter((meaning) => meaning !== NOT).map((meaning) => `~${meaning}`),
    ...meanings.slice(1).map((meaning, index) => [meanings[index], meaning].sort().join("+")),
  ];
};
