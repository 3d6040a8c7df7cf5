// Slips that are valid YAML, but not what the author meant.
import { type Document, isMap, isScalar, isSeq, type Node, type Scalar, visit } from "yaml";
import type { Field } from "./Field";

const MOST_FIELDS = 100;
export const MOST_ALIASES = 5_000;

/** In one pass: the library's own checks of keys and aliases take time by the square of their number. */
export function checkNodes(document: Document, at: (node: Node) => Field): void {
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
      if (isSeq(node) && node.flow) checkCommas(node.items.filter(isScalar), at);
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

/** Inside [ ], a comma ends an item even in 1,000, or between a word processor's quotes. */
function checkCommas(items: Scalar[], at: (node: Node) => Field): void {
  const pairs = items.flatMap((item, index) => {
    const next = items[index + 1];
    if (item.type !== "PLAIN" || next?.type !== "PLAIN") return [];
    return { item, joined: `${item.source},${next.source}`, spaced: next.range?.[0] !== (item.range?.[1] ?? 0) + 1 };
  });
  // A list with no spaces at all, such as [1,2,3], is how programs write one.
  const oneNumber = pairs.some(({ spaced }) => spaced) ? /\d,\d/ : /^\d{1,2},\d{3}\b|\d,0\d\d\b/;
  for (const { item, joined, spaced } of pairs) {
    if (/^[“‘][^”’]*$/.test(item.source ?? "")) {
      at(item).fault(`${item.source} ends at the comma after it. Use straight quotes, not curly ones.`);
    } else if (!spaced && oneNumber.test(joined)) {
      at(item).fault(`${joined} could be one item or two. Put it in quotes, or put a space after the comma.`);
    }
  }
}
