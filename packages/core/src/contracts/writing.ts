import { z } from "zod";

function withinLimits(text: z.ZodString, what: string, most: number): z.ZodString {
  return text.regex(/\S/, `Write ${what}`).max(most, `Use at most ${most.toLocaleString("en-US")} characters`);
}

/** A body, which is kept exactly as typed. `what` names it in the refusal: "a comment". */
export function writtenText(what: string, most: number): z.ZodString {
  return withinLimits(z.string(), what, most);
}

/** A title or a topic, without the spaces that a phone's keyboard leaves around it. */
export function writtenLine(what: string, most: number): z.ZodString {
  return withinLimits(z.string().trim(), what, most);
}
