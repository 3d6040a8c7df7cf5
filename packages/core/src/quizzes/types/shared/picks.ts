import type { AnswerValue } from "../../../contracts/quizzes";
import type { Identified } from "../../questionKind";
import { quoted } from "../../quoted";

export function unknownIdFault({ choices }: Identified, ids: string[]): string | null {
  const unknown = ids.find((id) => !choices.some((choice) => choice.id === id));
  return unknown === undefined ? null : `${quoted(unknown)} is not the id of one of this question's options`;
}

export function onePickFault(question: Identified, value: AnswerValue): string | null {
  return typeof value === "string" ? unknownIdFault(question, [value]) : "Expected one option id, not a list";
}
