/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel signs. Other scripts spell with their marks. */
const accents = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;

/** Letters that people type plainly, and that Unicode does not split into a letter and an accent. */
const plainLetters: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
};
const specialLetters = new RegExp(`[${Object.keys(plainLetters).join("")}]`, "g");

const apostrophes = /['‘’ʼ]/g;
const hyphens = /[-‐–—]/g;
const wordBreaks = /[-‐–—\s,;:!?"“”«»()]+/;

function plain(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(accents, "")
    .replace(apostrophes, "")
    .replace(specialLetters, (letter) => plainLetters[letter] ?? letter);
}

/** A course as the search reads it. Hyphens go, so that "email" finds "E-mail". */
export function searchText(course: { title: string; summary: string }): string {
  return plain(`${course.title} ${course.summary}`).replace(hyphens, "");
}

/** A test of `searchText`: every word typed must be in it, in any order, and may be unfinished. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = plain(query).split(wordBreaks);
  return (text) => words.every((word) => text.includes(word));
}
