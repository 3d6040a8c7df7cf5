import type { MarkedQuestion } from "../contracts/quizzes";
import { kindOf, type AuthoredQuestion } from "./authoredQuestion";
import { optionPictures } from "./pictures";
import type { Identified } from "./questionKind";
import type { QuizSettings } from "./quizSettings";

export type ReviewLink = NonNullable<MarkedQuestion["review"]>;

/** A published question, key included. It never leaves the server. */
export type KeyedQuestion = AuthoredQuestion & Identified & { reviewLink: ReviewLink | null };

/** One version of a quiz. It never changes, so an attempt keeps the questions that it was given. */
export interface QuizContent {
  settings: QuizSettings;
  questions: KeyedQuestion[];
}

/**
 * Gives each question and choice an id made from what a learner sees and from nothing else. So an id
 * cannot tell the key, and a question whose key is corrected keeps its id, which is how a regrade finds it.
 */
export function identifyQuestions(
  questions: AuthoredQuestion[],
  digest: (text: string) => string,
  reviewLinks: ReadonlyMap<string, ReviewLink> = new Map(),
): KeyedQuestion[] {
  const timesSeen = new Map<string, number>();
  return questions.map((question) => {
    const kind = kindOf(question);
    const pictures = new Map(optionPictures(question));
    const offered = (kind.offered?.(question) ?? []).map((text) => ({ text, imageUrl: pictures.get(text) }));
    const { type, prompt, image, review = "" } = question;
    const inAnyOrder = offered.map((choice) => JSON.stringify(choice)).sort();
    const appearance = JSON.stringify([type, prompt, image, kind.rows?.(question), inAnyOrder]);
    // Questions that look the same are told apart by which comes first.
    const occurrence = (timesSeen.get(appearance) ?? 0) + 1;
    timesSeen.set(appearance, occurrence);
    const id = digest(`${occurrence} ${appearance}`);
    const choices = offered.map((choice) => ({ id: digest(`${id} ${choice.text}`), ...choice }));
    return { ...question, id, choices, reviewLink: reviewLinks.get(review) ?? null };
  });
}

/** The old version with each question that the new one still asks replaced by its corrected form. */
export function withCorrectedKeys(given: QuizContent, current: QuizContent): QuizContent {
  const corrected = new Map(current.questions.map((question) => [question.id, question]));
  // A grader's score was given out of the old points, so a question without a key stays as it was.
  const correct = (question: KeyedQuestion): KeyedQuestion =>
    kindOf(question).key ? (corrected.get(question.id) ?? question) : question;
  return { settings: given.settings, questions: given.questions.map(correct) };
}
