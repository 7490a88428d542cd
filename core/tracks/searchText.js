import { namesOf } from "../model/track.js";

// Letters that are not a plain letter plus an accent, and so survive decomposition.
const PLAIN_SPELLING = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_SPELLING).join("")}]`, "g");
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
// Everything in ASCII but letters and digits, which takes in SQL's wildcards; and dashes and quotes.
const SEPARATORS = /[^a-z0-9\u00a1-\u1fff\u2070-\uffff]+/;

/** The words of a name or a query, in lower case and without accents or punctuation. */
export const searchWords = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, "")
    .replace(UNDECOMPOSED, (letter) => PLAIN_SPELLING[letter])
    .split(SEPARATORS)
    .filter(Boolean);

const TYPED_WITHOUT_ACCENTS = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };
const COUNTRY_NICKNAMES = {
  AE: "UAE",
  CZ: "Czech Republic",
  GB: "UK Great Britain",
  NL: "Holland",
  TR: "Turkey",
  US: "USA",
};
const LONGEST_RUN = 3;
const FEWEST_INITIALS = 3;

/** A name as people also type it: "nuerburgring", "lemans", "redbullring", "cota" and "gp". */
const otherSpellings = (name) => {
  const words = searchWords(name);
  const spellings = searchWords(
    name
      .toLowerCase()
      .replace(/[äöüøå]/g, (letter) => TYPED_WITHOUT_ACCENTS[letter])
      .replace("grand prix", "gp"),
  );
  for (let first = 0; first < words.length - 1; first++) {
    for (let count = 2; count <= LONGEST_RUN; count++) {
      spellings.push(words.slice(first, first + count).join(""));
    }
  }
  if (words.length >= FEWEST_INITIALS) spellings.push(words.map(([initial]) => initial).join(""));
  return spellings;
};

/** All that finds a track: each of its names followed by "|", then single words. */
export const searchTextOf = (track) => {
  const { town, countryName, country } = track;
  const names = namesOf(track);
  const nameWords = names.flatMap((name) => [...searchWords(name), "|"]);
  const more = new Set([
    ...searchWords([town, countryName, country, COUNTRY_NICKNAMES[country]].join(" ")),
    ...names.flatMap(otherSpellings),
  ]);
  for (const word of nameWords) more.delete(word);
  return [...nameWords, ...more].join(" ");
};
