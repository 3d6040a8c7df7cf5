import type { Answer, AnswerValue, SaveAnswersRequest } from "../contracts/quizzes";
import { kindOf } from "./authoredQuestion";
import { isBlank } from "./isBlank";
import type { KeyedQuestion } from "./quizContent";
import { quoted } from "./quoted";

type Stamp = Pick<SaveAnswersRequest, "deviceId" | "revision">;

/** What a learner has entered so far. Each entry remembers the save that wrote it. */
export interface AnswerSheet {
  answers: (Answer & { from?: Stamp })[];
  flagged: { questionIds: string[]; from?: Stamp };
  /** The newest save of each device, most recent device first. */
  newest: Stamp[];
}

export const EMPTY_SHEET: AnswerSheet = { answers: [], flagged: { questionIds: [] }, newest: [] };

const DEVICES_REMEMBERED = 20;

export function answerFault(question: KeyedQuestion, value: AnswerValue): string | null {
  return value.length === 0 ? null : kindOf(question).answerFault(question, value);
}

/** The first thing wrong with these answers or flags, naming its field; null if all is well. */
export function entryFault(questions: KeyedQuestion[], answers: Answer[], flagged: string[] = []): string | null {
  const byId = new Map(questions.map((question) => [question.id, question]));
  const unknown = (id: string): string => `${quoted(id)} is not the id of a question in this attempt`;
  for (const [index, { questionId, value }] of answers.entries()) {
    const question = byId.get(questionId);
    if (!question) return `answers.${index}.questionId: ${unknown(questionId)}`;
    const fault = answerFault(question, value);
    if (fault) return `answers.${index}.value: ${fault}`;
  }
  const stray = flagged.find((id) => !byId.has(id));
  return stray === undefined ? null : `flagged: ${unknown(stray)}`;
}

export function valuesOf(answers: Answer[]): Map<string, AnswerValue> {
  return new Map(answers.map(({ questionId, value }) => [questionId, value]));
}

/** A delayed save fills gaps and replaces its own device's older entries, but overwrites nothing newer. */
export function mergeSave(sheet: AnswerSheet, save: SaveAnswersRequest): AnswerSheet {
  const from = { deviceId: save.deviceId, revision: save.revision };
  const isDelayed = sheet.newest.some(
    ({ deviceId, revision }) => deviceId === from.deviceId && revision >= from.revision,
  );
  const mayReplace = (earlier?: Stamp): boolean =>
    !isDelayed || !earlier || (earlier.deviceId === from.deviceId && earlier.revision < from.revision);

  const answers = new Map(sheet.answers.map((entry) => [entry.questionId, entry]));
  for (const [questionId, value] of valuesOf(save.answers)) {
    if (mayReplace(answers.get(questionId)?.from)) answers.set(questionId, { questionId, value, from });
  }
  const otherDevices = sheet.newest.filter(({ deviceId }) => deviceId !== from.deviceId);
  return {
    answers: [...answers.values()],
    flagged:
      save.flagged && mayReplace(sheet.flagged.from)
        ? { questionIds: [...new Set(save.flagged)], from }
        : sheet.flagged,
    newest: isDelayed ? sheet.newest : [from, ...otherDevices].slice(0, DEVICES_REMEMBERED),
  };
}

/** The sheet as it is handed in: the last answers laid over the saved ones. */
export function finalSheet(sheet: AnswerSheet, lastAnswers: Answer[]): AnswerSheet {
  const byQuestion = new Map([...sheet.answers, ...lastAnswers].map((entry) => [entry.questionId, entry]));
  return { ...sheet, answers: [...byQuestion.values()] };
}

/** Whether any of these answers differs from what the sheet holds. */
export function wouldChange(sheet: AnswerSheet, answers: Answer[]): boolean {
  const held = valuesOf(sheet.answers);
  const spelled = (value?: AnswerValue): string => (isBlank(value) ? "" : JSON.stringify(value));
  return answers.some(({ questionId, value }) => spelled(value) !== spelled(held.get(questionId)));
}
