import type { Question } from "../contracts/quizzes";
import { kindOf } from "./authoredQuestion";
import { exact, sum } from "./exact";
import type { KeyedQuestion, QuizContent } from "./quizContent";

/** A whole number from 0 up to, but not including, `bound`. */
export type RandomInt = (bound: number) => number;

/** The questions of one attempt in their order: each question's id, then the ids of its choices. */
export type Paper = [questionId: string, ...choiceIds: string[]][];

function shuffled<Item>(items: Item[], randomInt: RandomInt): Item[] {
  const rest = [...items];
  // As from a hat: once for each item, one of those that are left.
  return items.flatMap(() => rest.splice(randomInt(rest.length), 1));
}

function drawQuestions({ settings, questions }: QuizContent, randomInt: RandomInt): KeyedQuestion[] {
  const drawn = shuffled(questions, randomInt).slice(0, settings.draw ?? undefined);
  if (settings.shuffle) return drawn;
  const wanted = new Set(drawn);
  return questions.filter((question) => wanted.has(question));
}

// Every order is equally likely. Avoiding the author's order would itself tell something of the key.
function arrangeChoices(question: KeyedQuestion, quizShuffles: boolean, randomInt: RandomInt): string[] {
  const { choices } = question;
  const stays = kindOf(question).keepsPlace?.(choices, quizShuffles) ?? [];
  const movers = choices.filter((_, place) => !stays[place]);
  const moved = shuffled(movers, randomInt);
  // Each place that is not kept takes the next of the shuffled choices.
  return choices.map((choice, place) => (stays[place] ? choice : (moved.pop() ?? choice)).id);
}

export function dealPaper(quiz: QuizContent, randomInt: RandomInt): Paper {
  return drawQuestions(quiz, randomInt).map((question) => [
    question.id,
    ...arrangeChoices(question, quiz.settings.shuffle, randomInt),
  ]);
}

/** Null when the total depends on which questions are drawn. */
export function totalOfAnyPaper({ settings, questions }: QuizContent): number | null {
  const points = questions.map((question) => question.points);
  const drawn = points.slice(0, settings.draw ?? undefined);
  return drawn.length < points.length && new Set(points).size > 1 ? null : sum(drawn.map(exact)).valueOf();
}

/** The paper's questions in its order, each with its choices in the order shown. */
export function questionsOn(paper: Paper, quiz: QuizContent): KeyedQuestion[] {
  const byId = new Map(quiz.questions.map((question) => [question.id, question]));
  return paper.map(([id, ...order]) => {
    const question = byId.get(id);
    if (!question) throw new Error(`Question ${id} is not in the attempt's version of the quiz`);
    return { ...question, choices: [...question.choices].sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id)) };
  });
}

/** Names each field that goes out, so that nothing added to a question later can leak by default. */
export function ask(question: KeyedQuestion): Question {
  const { id, type, prompt, points, image = null, choices } = question;
  return { id, type, prompt, points, imageUrl: image, ...kindOf(question).ask?.(question, choices) } as Question;
}
