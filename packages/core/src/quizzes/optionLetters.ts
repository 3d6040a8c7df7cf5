// Matches a whole option such as "Both A and C", "(a), (b) & (c)" or "A y B only", and captures the list.
const LETTER = String.raw`\(?[a-z]\)?`;
const JOINT = "(?:,? (?:and|or|nor|y|e|et|und) |, ?| ?& ?)";
const LEAD = "(?:(?:both|either|neither|only|options?|answers?|choices?) )*";
const TAIL = "(?: (?:only|both|above|are|correct|right|true))*";
const LIST_OF_LETTERS = new RegExp(`^${LEAD}(${LETTER}(?:${JOINT}${LETTER})+)${TAIL}\\.?$`, "i");
const BETWEEN_LETTERS = new RegExp(JOINT);

const letterAt = (place: number): string => String.fromCharCode("A".charCodeAt(0) + place);

function lettersNamedIn(text: string): string[] {
  const [, list = ""] = LIST_OF_LETTERS.exec(text) ?? [];
  return list
    .toLowerCase()
    .split(BETWEEN_LETTERS)
    .flatMap((part) => part.toUpperCase().match(/[A-Z]/) ?? []);
}

/**
 * A letter for each option, if one of them names others by letter, as "Both A and C" does; else null. Such a
 * question can be answered only with its options lettered, and in the author's order.
 */
export function optionLetters(options: readonly { text: string }[]): string[] | null {
  // Beside the options "A" and "B", as with blood groups, "A and B" means what it says.
  if (options.some(({ text }) => /^[a-z]$/i.test(text))) return null;
  const named = options.map(({ text }) => lettersNamedIn(text));
  const letters = options.map((_, place) => letterAt(place));
  const ofPlainOptions = letters.filter((_, place) => named[place]?.length === 0);
  const namesOthers = (list: string[]): boolean =>
    list.length > 0 && list.every((letter) => ofPlainOptions.includes(letter));
  return named.some(namesOthers) ? letters : null;
}
