import fc from "fast-check";
import { expect, test } from "vitest";
import type { AuthoredQuestion } from "./authoredQuestion";
import { reveal } from "./reveal";
import { markAnswer } from "./scoring";
import { answeredQuiz, publish, valueFor } from "./testing/sampleQuizzes";

function shown(authored: AuthoredQuestion, texts: string | string[], rightAnswersShow: boolean) {
  const question = publish([authored]).questions[0]!;
  return reveal(markAnswer(question, valueFor(question, texts)), rightAnswersShow);
}

test("holding back the right answers takes away the key, the marks and the sum, and nothing else", () => {
  fc.assert(
    fc.property(answeredQuiz, (rows) => {
      for (const { question, texts } of rows) {
        const whole = shown(question, texts, true);
        const answer = whole.answer.map((line) => ({ ...line, mark: null }));
        expect(shown(question, texts, false)).toEqual({ ...whole, answer, rightAnswer: null, working: null });
      }
    }),
  );
});

test("giving the right answer as it is shown earns every point", () => {
  fc.assert(
    fc.property(answeredQuiz, (rows) => {
      for (const { question, texts } of rows) {
        const key = shown(question, texts, true).rightAnswer!.map(({ text }) => text);
        const retried = shown(question, Array.isArray(texts) ? key : key[0]!, true);
        expect(retried).toMatchObject({ outcome: "correct", earned: question.points });
      }
    }),
  );
});
