import { GiftText } from "./giftText";

interface Block {
  line: number;
  lines: string[];
  openBraces: number;
  hasBraces: boolean;
}

/** The text of each question. A blank line ends one, unless what follows plainly belongs to it. */
export function* giftBlocks(text: string): Generator<{ line: number; source: GiftText }> {
  const finished = ({ line, lines }: Block): { line: number; source: GiftText } => ({
    line,
    source: new GiftText(lines.join("\n")),
  });
  let block: Block | undefined;
  let afterBlank = false;
  for (const [index, raw] of text.split("\n").entries()) {
    const line = raw.trim();
    if (line.startsWith("//")) continue;
    if (line === "" || /^\$CATEGORY:/i.test(line)) {
      afterBlank = true;
      continue;
    }
    if (block && startsQuestion(line, block, afterBlank)) {
      yield finished(block);
      block = undefined;
    }
    if (afterBlank && block?.openBraces === 0) block.lines.push("");
    block ??= { line: index + 1, lines: [], openBraces: 0, hasBraces: false };
    // Indentation means something in a prompt's code, and nothing among the answers.
    block.lines.push(block.openBraces > 0 && /^[=~#]/.test(line) ? line : raw.trimEnd());
    for (const [brace] of new GiftText(line).syntax.matchAll(/[{}]/g)) {
      block.openBraces = Math.max(0, block.openBraces + (brace === "{" ? 1 : -1));
      block.hasBraces = true;
    }
    afterBlank = false;
  }
  if (block) yield finished(block);
}

function startsQuestion(line: string, block: Block, afterBlank: boolean): boolean {
  if (line.startsWith("::") && line.includes("::", 2)) return afterBlank || block.hasBraces;
  if (!afterBlank) return false;
  if (block.openBraces > 0) return !/^[=~#}]/.test(line);
  if (block.hasBraces) return true;
  // A title promises a question, so its prompt may have paragraphs.
  return !line.startsWith("{") && !block.lines[0]?.trimStart().startsWith("::");
}
