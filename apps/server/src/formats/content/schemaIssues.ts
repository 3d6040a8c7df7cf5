// Puts what a schema found in an author's words.
import { z } from "zod";

const shapes: Record<string, string> = {
  array: "a list",
  object: "a set of fields, each written as name: value",
  string: "text",
};

/** Stands in for zod's own wording, wherever a schema gives none. */
export function explainIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === "unrecognized_keys" && issue.inst instanceof z.ZodObject) {
    return `The fields here are ${Object.keys(issue.inst.shape).join(", ")}`;
  }
  if (issue.code === "invalid_union" && issue.inst instanceof z.ZodDiscriminatedUnion) {
    return `Expected one of ${[...(issue.inst._zod.propValues[String(issue.discriminator)] ?? [])].join(", ")}`;
  }
  if (issue.code === "invalid_value") return `Expected one of ${issue.values.join(", ")}`;
  if (issue.code === "invalid_type") return `Expected ${shapes[issue.expected] ?? issue.expected}`;
  return undefined;
}

export function describeIssue(issue: z.core.$ZodIssue, path: PropertyKey[], value: unknown): string {
  const name = path.findLast((step) => typeof step === "string");
  if (issue.code === "unrecognized_keys") {
    const cutAtComma = `"${name}" is not a field. Inside { }, text that holds a comma needs quotes.`;
    return value === null ? cutAtComma : `Unknown field "${name}". ${issue.message}.`;
  }
  if (name !== undefined && value == null) return `"${name}" is missing.`;

  const readAsFields = issue.message === "Expected text" && typeof value === "object";
  const advice = readAsFields ? ' Put it in quotes if it holds ": " or starts with [ or {.' : "";
  const message =
    issue.code === "custom" || typeof value !== "string"
      ? issue.message
      : `${issue.message}, not "${value.slice(0, 60)}"`;
  return `${name === undefined ? "" : `${name}: `}${message.replace(/\.$/, "")}.${advice}`;
}
