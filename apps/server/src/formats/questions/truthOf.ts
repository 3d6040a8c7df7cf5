/** As a spreadsheet saves TRUE and FALSE, and as old Moodle sites name them: in the language of the machine. */
const TRUE = /^(true|wahr|vrai|verdadero|verdadeiro|vero|waar|sant|sand|sann|prawda|pravda|истина)$/i;
const FALSE = /^(false|falsch|faux|falso|onwaar|falskt?|usann|fałsz|nepravda|ложь)$/i;

export function isTruthWord(word: string): boolean {
  return TRUE.test(word) || FALSE.test(word);
}

/** What the key of a true-or-false question means, or undefined if it is neither. */
export function truthOf(word: string): boolean | undefined {
  if (TRUE.test(word) || /^(t|yes|y|1)$/i.test(word)) return true;
  return FALSE.test(word) || /^(f|no|n|0)$/i.test(word) ? false : undefined;
}
