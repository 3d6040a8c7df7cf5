import { z } from "zod";

// Content files keep every scalar as typed, so that an option `007` stays text. Numbers and yes-or-no
// fields therefore arrive as text from a file, and as themselves from a bank or the admin API.

const DECIMAL = /^[+-]?(\d+([.,]\d+)?|[.,]\d+)$/;

export const authoredNumber = z.preprocess(
  (value) => (typeof value === "string" && DECIMAL.test(value.trim()) ? Number(value.replace(",", ".")) : value),
  z.number("Expected a number"),
);

export function wholeNumber(least: number, most: number): z.ZodType<number> {
  const expected = `Expected a whole number from ${least} to ${most}`;
  return authoredNumber.pipe(z.int(expected).min(least, expected).max(most, expected));
}

export const authoredBoolean = z.union([z.boolean(), z.stringbool()], "Expected true or false");

export const authoredText = z.string("Expected text").trim();

/** `correct: Paris` means the same as `correct: [Paris]`. */
export const authoredTexts = z.preprocess(
  (value) => (typeof value === "string" ? [value] : value),
  z.array(authoredText, "Expected a list"),
);
