import { quoted } from "../../quoted";

/** Texts that would look the same as an earlier one. */
export function repeatsIn(texts: string[]): string[] {
  const looks = texts.map((text) => text.normalize());
  return [...new Set(looks.filter((look, index) => looks.indexOf(look) < index))];
}

/** For a field that maps options to something, such as `optionFeedback`: the options that it names in vain. */
export function unknownOptionFaults(field: string, byOption: object | undefined, options: string[]): string[] {
  return Object.keys(byOption ?? {})
    .filter((text) => !options.includes(text))
    .map((text) => `${field} names ${quoted(text)}, which is not one of the question's answers`);
}
