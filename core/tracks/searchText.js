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
