import type { Choice } from "../../../contracts/quizzes";
import { optionLetters } from "../../optionLetters";

const TRUE_OR_FALSE = /^(true|false)\.?$/i;

/** "All of the above" and its kin, in English, Spanish and Portuguese, French, and German. */
const POINTS_AT_OTHERS = [
  /^(all|none|both|neither|any|either)\b.{0,30}\b(above|below|these|them|preceding|previous|others)\b/i,
  /^(todas|todos|ninguna|ninguno|nenhuma)\b.{0,30}\b(anteriores|acima)\b/i,
  /^(toutes|tous|aucune?)\b.{0,30}(ci-dessus|précédent|ces réponses)/i,
  /^(alle|keine[rs]?)\b.{0,30}\b(oben|obigen|genannten)\b/i,
];

function dependsOnItsPlace({ text }: Choice): boolean {
  return TRUE_OR_FALSE.test(text) || POINTS_AT_OTHERS.some((words) => words.test(text));
}

/** For each option, whether it makes sense only where the author put it. */
export function keptPlaces(options: Choice[], quizShuffles: boolean): boolean[] {
  const allStay = !quizShuffles || optionLetters(options) !== null;
  return options.map((option) => allStay || dependsOnItsPlace(option));
}
