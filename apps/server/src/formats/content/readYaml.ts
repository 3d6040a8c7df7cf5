import { type Document, isMap, isScalar, LineCounter, type Node, parseDocument, visit, type YAMLError } from "yaml";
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

const KEYWORD_FIELDS = new Set(["type", "mode", "showAnswers"]);
/** Their keys are options, not fields. */
const MAPS_OF_TEXT = new Set(["optionFeedback", "optionImages"]);

const MOST_ALIASES = 5_000;
const MOST_FIELDS = 100;

const syntaxAdvice: Partial<Record<YAMLError["code"], string>> = {
  BLOCK_AS_IMPLICIT_KEY: 'Check the indentation, and put text that holds ": " in quotes.',
  MULTILINE_IMPLICIT_KEY: "A field's name needs a colon and an ordinary space after it.",
  TAG_RESOLVE_FAILED: "Put text that starts with ! in quotes.",
};

/** The file's top value, or null once its syntax faults are reported. Every scalar stays the text that was typed. */
export function readYaml(bytes: Uint8Array, file: string, findings: Findings, codePage?: string): Field | null {
  const lines = new LineCounter();
  const options = {
    schema: "failsafe",
    merge: true,
    uniqueKeys: false,
    resolveKnownTags: false,
    prettyErrors: false,
  } as const;
  const { text, codePageNote } = readText(bytes, codePage);
  if (codePageNote) findings.notes.push({ file, ...codePageNote });
  const document = parseDocument(text, { ...options, lineCounter: lines, logLevel: "error" });
  const fieldAt = (offset = 0, value?: unknown): Field =>
    new Field({ file, lines, findings }, value, document.contents, offset);

  // One slip sets off many complaints on the lines after it, so only the first is worth reading.
  const slip = document.errors[0] ?? document.warnings[0];
  if (slip) {
    fieldAt(slip.pos[0]).fault(`This is not valid YAML: ${slip.message}. ${adviceOn(slip, text)}`.trim());
    return null;
  }

  const faultsBefore = findings.faults.length;
  checkNodes(document, (node) => fieldAt(node.range?.[0]));
  if (findings.faults.length > faultsBefore) return null;
  tidyFields(document);
  try {
    return fieldAt(document.contents?.range[0], document.toJS({ maxAliasCount: MOST_ALIASES }) || undefined);
  } catch (error) {
    fieldAt().fault(`This is not valid YAML: ${(error as Error).message}.`);
    return null;
  }
}

function adviceOn({ pos, code }: YAMLError, text: string): string {
  const fromLine = text.slice(text.lastIndexOf("\n", pos[0]) + 1);
  if (/^ *\t/.test(fromLine)) return "Indent with spaces, not tabs.";
  if (fromLine.startsWith("```")) return "Remove the lines that start with ```.";
  return syntaxAdvice[code] ?? "";
}

/** In one pass: the library's own checks of keys and aliases take time by the square of their number. */
function checkNodes(document: Document, at: (node: Node) => Field): void {
  const anchors = new Set<string | undefined>();
  let aliases = 0;
  visit(document, {
    Alias(_, alias) {
      if (!anchors.has(alias.source)) at(alias).fault(`Put "*${alias.source}" in quotes, or define it with &.`);
      if ((aliases += 1) === MOST_ALIASES + 1) at(alias).fault(`A file holds at most ${MOST_ALIASES} aliases.`);
    },
    Value(_, node) {
      anchors.add(node.anchor);
      if (isScalar(node) && node.type === "PLAIN" && /^[^\s#]/.test(node.comment ?? "")) {
        at(node).note(`"#${node.comment}" after "${String(node.value)}" is read as a comment. Use quotes to keep it.`);
      }
      if (!isMap(node)) return;
      if (node.items.length > MOST_FIELDS) return at(node).fault(`An entry has at most ${MOST_FIELDS} fields.`);
      const names = new Set<unknown>();
      for (const name of node.items.map(({ key }) => key).filter(isScalar)) {
        if (names.has(name.value))
          at(name).fault(`"${String(name.value)}" is given twice. Is a "- " missing before it?`);
        names.add(name.value);
      }
    },
  });
}

/** Leaves out blank fields, and spells keywords one way: `In person` is `in_person`, and `SCORM 1.2` is `scorm12`. */
function tidyFields(document: Document): void {
  visit(document, {
    Pair(_, { key, value }) {
      if (!isScalar(key)) return;
      const name = String(key.value);
      if (!isScalar(value)) return MAPS_OF_TEXT.has(name) ? visit.SKIP : undefined;
      if (KEYWORD_FIELDS.has(name)) {
        value.value = String(value.value)
          .trim()
          .toLowerCase()
          .replace(/[ .]+(?=\d)/g, "")
          .replace(/[ /-]+/g, "_");
      }
      const isNull = ["null", "~"].includes(String(value.source)) && !TEXT_FIELDS.has(name);
      return value.type === "PLAIN" && (value.source === "" || isNull) ? visit.REMOVE : undefined;
    },
  });
}
