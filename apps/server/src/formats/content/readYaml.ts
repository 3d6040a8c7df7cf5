import { readFile } from "node:fs/promises";
import { limits } from "@companion/core/limits";
import { type Document, isScalar, LineCounter, parseDocument, visit, type YAMLError } from "yaml";
import type { Findings } from "../findings";
import { readText } from "../text";
import { faultOf } from "../unreadableFile";
import { checkNodes, MOST_ALIASES } from "./checkNodes";
import { Field } from "./Field";
import type { FolderReading } from "./folderReading";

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

const syntaxAdvice: Partial<Record<YAMLError["code"], string>> = {
  BLOCK_AS_IMPLICIT_KEY: 'Check the indentation, and put text that holds ": " in quotes.',
  MULTILINE_IMPLICIT_KEY: "A field's name needs a colon and an ordinary space after it.",
  TAG_RESOLVE_FAILED: "Put text that starts with ! in quotes.",
};

export async function openYaml({ files, findings, encoding }: FolderReading, file: string): Promise<Field | null> {
  try {
    const { path } = await files.find(file, ".", limits.contentFileBytes);
    return readYaml(await readFile(path), file, findings, encoding);
  } catch (error) {
    findings.faults.push(faultOf(error, file));
    return null;
  }
}

/** The file's top value, or null once its syntax faults are reported. Every scalar stays the text that was typed. */
function readYaml(bytes: Uint8Array, file: string, findings: Findings, codePage?: string): Field | null {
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
