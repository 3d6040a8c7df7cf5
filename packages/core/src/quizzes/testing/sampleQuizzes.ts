import fc from "fast-check";
import type { AnswerValue } from "../../contracts/quizzes";
import { authoredQuestion, type AuthoredQuestion } from "../authoredQuestion";
import { identifyQuestions, type KeyedQuestion, type QuizContent } from "../quizContent";
import { quizSettings } from "../quizSettings";

/** Ids as long as what they stand for, which cannot collide. */
export function publish(questions: object[], settings: object = {}): QuizContent {
  const authored = questions.map((question) => authoredQuestion.parse({ prompt: "Which?", ...question }));
  return { settings: quizSettings.parse(settings), questions: identifyQuestions(authored, (text) => `#${text}`) };
}

/** The value that picks or types these texts. */
export function valueFor(question: KeyedQuestion, texts: string | string[]): AnswerValue {
  const idOf = (text: string) => question.choices.find((choice) => choice.text === text)?.id ?? text;
  return typeof texts === "string" ? idOf(texts) : texts.map(idOf);
}

export function seededRandom(seed: number) {
  const stream = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 200 });
  let next = 0;
  return (bound: number) => stream[next++ % stream.length]! % bound;
}

/** A question, an answer by its texts, and the credit that it deserves as two whole numbers. */
export interface Answered {
  question: AuthoredQuestion;
  texts: string | string[];
  credit: [number, number];
}

const letters = ["A", "B", "C", "D", "E", "F", "G"];
const letter = fc.constantFrom(...letters);
const letterOrBlank = fc.constantFrom("", ...letters);
const common = { prompt: "Which?", points: 1 };
const allOrNothing = (right: boolean): [number, number] => [right ? 1 : 0, 1];

const ofAnyType = fc.oneof(
  fc.tuple(letter, letterOrBlank).map(([key, pick]): Answered => ({
    question: { ...common, type: "single", options: letters, correct: [key] },
    texts: pick,
    credit: allOrNothing(key === pick),
  })),
  fc.tuple(fc.subarray(letters, { minLength: 1 }), fc.array(letter)).map(([correct, picks]): Answered => {
    const net = letters.reduce((n, text) => n + (picks.includes(text) ? (correct.includes(text) ? 1 : -1) : 0), 0);
    return {
      question: { ...common, type: "multiple", options: letters, correct },
      texts: picks,
      credit: [Math.max(0, net), correct.length],
    };
  }),
  fc.tuple(fc.boolean(), fc.constantFrom("True", "False", "")).map(([correct, pick]): Answered => ({
    question: { ...common, type: "true_false", correct },
    texts: pick,
    credit: allOrNothing(pick.toLowerCase() === String(correct)),
  })),
  fc.array(fc.tuple(letter, letterOrBlank), { minLength: 1, maxLength: 7 }).map((rows): Answered => ({
    question: {
      ...common,
      type: "matching",
      pairs: rows.map(([right], row) => ({ left: `Row ${row}`, right })),
      distractors: letters,
    },
    texts: rows.map(([, pick]) => pick),
    credit: [rows.filter(([right, pick]) => right === pick).length, rows.length],
  })),
  fc.tuple(letter, letterOrBlank).map(([key, typed]): Answered => ({
    question: { ...common, type: "short_answer", correct: [key] },
    texts: ` ${typed.toLowerCase()}`,
    credit: allOrNothing(key === typed),
  })),
);

/** Points are whole hundredths, so that a test can do the same sum in integers. */
export const answeredQuiz = fc
  .array(fc.tuple(ofAnyType, fc.integer({ min: 1, max: 999 })), { minLength: 1, maxLength: 12 })
  .map((rows) =>
    rows.map(([answered, hundredths], index) => ({
      ...answered,
      hundredths,
      question: { ...answered.question, prompt: `Question ${index}`, points: hundredths / 100 },
    })),
  );
