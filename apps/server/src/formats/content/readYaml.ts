import { type Document, isScalar, LineCounter, parseDocument, visit, type YAMLError } from "yaml";
import { readText } from "../text";
import { Field } from "./Field";
import type { Findings } from "../findings";

/** In these, `null` is a word like any other. Elsewhere it leaves the field out. */
const TEXT_FIELDS = new Set([
  "key",
  "title",
  "summary",
  "brief",
  "name",
  "prompt",
  "feedback",
  "correct",
  "left",
  "right",
]);

const syntaxAdvice: Partial<Record<YAMLError["code"], string>> = {
  BLOCK_AS_IMPLICIT_KEY: 'Check the indentation, and put text that holds ": " in quotes.',
  TAG_RESOLVE_FAILED: "Put text that starts with ! in quotes.",
};

/** The file's top value, or null once its syntax faults are reported. Every scalar stays the text that was typed. */
export function readYaml(bytes: Uint8Array, file: string, findings: Findings): Field | null {
  const lines = new LineCounter();
  const options = { schema: "failsafe", merge: true, resolveKnownTags: false, prettyErrors: false } as const;
  const document = parseDocument(readText(bytes), { ...options, lineCounter: lines, logLevel: "error" });
  const fieldAt = (offset = 0, value?: unknown): Field =>
    new Field({ file, lines, findings }, value, document.contents, offset);

  // One slip sets off many complaints on the lines after it, so only the first is worth reading.
  const slip = document.errors[0] ?? document.warnings[0];
  if (slip) {
    fieldAt(slip.pos[0]).fault(`This is not valid YAML: ${slip.message}. ${syntaxAdvice[slip.code] ?? ""}`.trim());
    return null;
  }

  dropBlankFields(document);
  visit(document, {
    Scalar(_, { type, comment, value, range }) {
      if (type !== "PLAIN" || !comment || !/^[^\s#]/.test(comment)) return;
      fieldAt(range?.[0]).note(`"#${comment}" after "${String(value)}" is read as a comment. Use quotes to keep it.`);
    },
    Alias(_, alias) {
      if (!alias.resolve(document))
        fieldAt(alias.range?.[0]).fault(`Put "*${alias.source}" in quotes, or define it with &.`);
    },
  });
  try {
    return fieldAt(document.contents?.range[0], document.toJS() || undefined);
  } catch (error) {
    if (findings.faults.at(-1)?.file !== file) fieldAt().fault(`This is not valid YAML: ${(error as Error).message}.`);
    return null;
  }
}

function dropBlankFields(document: Document): void {
  visit(document, {
    Pair(_, { key, value }) {
      if (!isScalar(key) || !isScalar(value) || value.type !== "PLAIN") return;
      const isNull = ["null", "~"].includes(String(value.source)) && !TEXT_FIELDS.has(String(key.value));
      return value.source === "" || isNull ? visit.REMOVE : undefined;
    },
  });
}
