import { limits } from "@companion/core/limits";
import type { TableLayout } from "../../tables/header";

export const LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
const NUMBERS = Array.from({ length: limits.optionsInQuestion }, (_, index) => String(index + 1));

/** What option columns may be called: Option A, Option B… or Option 1, Option 2… */
export const OPTION_LABELS = [...LETTERS, ...NUMBERS];

export const questionColumns: TableLayout<string> = {
  columns: {
    // First, so that "Options" below is not taken for Option S.
    ...Object.fromEntries(
      OPTION_LABELS.flatMap((label) => [
        [`option ${label}`, [label, `choice ${label}`, `answer ${label}`]],
        [`feedback ${label}`, [`option ${label} feedback`]],
      ]),
    ),
    question: ["prompt", "question text"],
    type: ["question type"],
    options: ["choices"],
    correct: ["answer", "correct answer", "correct answers", "correct option", "right answer", "answer key", "key"],
    points: ["point", "marks", "score"],
    feedback: ["explanation", "general feedback"],
    review: [],
    image: ["picture"],
    name: ["title", "question name"],
  },
  required: ["question"],
  maxRows: 1_000_000,
};
