import { quoted, Skipped } from "../reading";
import { LETTERS } from "./questionColumns";

export interface Option {
  /** The letter or number of its column. */
  label: string;
  text: string;
  feedback?: string;
}

/** The options that a key names, by text ("Paris"), by column ("B", "Option 2") or as a list ("A, C"). */
export function rightOptions(key: string, options: Option[]): Option[] {
  if (key === "") return [];
  for (const names of [[key], key.split(/[|\n]/), key.split(/[|\n;]/), key.split(/[|\n;,]/), key.split(/[\s,;&]+/)]) {
    const filled = names.map((name) => name.trim()).filter(Boolean);
    const named = filled.flatMap((name) => optionNamed(name, options) ?? []);
    if (named.length === filled.length) return [...new Set(named)];
  }
  throw new Skipped(`Its answer, ${quoted(key)}, is not among the options`);
}

function optionNamed(name: string, options: Option[]): Option | undefined {
  const upper = name.toUpperCase();
  const column = upper.replace(/^(OPTION|CHOICE) ?|[.)]$/g, "");
  const byColumn = options.find(({ label }) => label === column || LETTERS[Number(label) - 1] === column);
  const byText = options.find(({ text }) => text === name) ?? options.find(({ text }) => text.toUpperCase() === upper);
  if (byColumn && byText && byColumn !== byText) {
    throw new Skipped(
      `Its answer, ${quoted(name)}, is one option's column and another's text. Write "Option ${byColumn.label}" or "Option ${byText.label}"`,
    );
  }
  return byText ?? byColumn;
}
