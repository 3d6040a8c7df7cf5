import type { FastifySchemaCompiler } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import type { z } from "zod";
import { invalidField } from "../errors";

/** A NUL, or half of a surrogate pair: PostgreSQL stores neither. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function unstorableField(value: unknown): string[] | null {
  if (typeof value === "string") return UNSTORABLE.test(value) ? [] : null;
  if (typeof value !== "object" || value === null || ArrayBuffer.isView(value)) return null;
  for (const [key, inner] of Object.entries(value)) {
    const field = unstorableField(key) ?? unstorableField(inner);
    if (field) return [key, ...field];
  }
  return null;
}

/** Checks a request against its contract, and its text against what the database can hold. */
export const validateRequest: FastifySchemaCompiler<z.ZodType> = (route) => {
  const validate = validatorCompiler(route);
  return (input) => {
    const result = validate(input) as ReturnType<typeof validate> & { value?: unknown };
    const field = unstorableField(result.value);
    return field ? { error: invalidField(field.join("."), "Holds a character that is not text") } : result;
  };
};
