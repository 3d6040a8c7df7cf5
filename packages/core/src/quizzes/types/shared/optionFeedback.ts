import { z } from "zod";
import { authoredText } from "../../authoredValues";

/** Maps an option's text to the feedback for picking it. */
export const optionFeedback = z.record(authoredText, authoredText).optional();

// Searched, since looking up an option such as "constructor" would find what every object inherits.
export function feedbackFor(question: { optionFeedback?: Record<string, string> }, text: string): string | null {
  return Object.entries(question.optionFeedback ?? {}).find(([option]) => option === text)?.[1] || null;
}
