import bidiFactory from "bidi-js";
import { fontFor, type FontName, type Weight } from "./fonts";

/** Text in one font and one direction. */
export interface TextRun {
  text: string;
  font: FontName;
}

const bidi = bidiFactory();
const letters = new Intl.Segmenter("en", { granularity: "grapheme" });
/** The font engine turns these scripts round by itself, and no others. */
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

function turnedRound(text: string): string {
  return Array.from(text, (character) => bidi.getMirroredCharacter(character) ?? character)
    .reverse()
    .join("");
}

/** Splits a line wherever its font or direction changes. The runs come in the order that they stand on the page. */
export function textRuns(line: string, weight: Weight): TextRun[] {
  const embedding = bidi.getEmbeddingLevels(line);
  const runs: (TextRun & { level: number; start: number })[] = [];
  for (const { segment, index } of letters.segment(line)) {
    const font = fontFor(segment, weight);
    const level = embedding.levels[index] ?? 0;
    const last = runs.at(-1);
    if (last?.font === font && last.level === level) last.text += segment;
    else runs.push({ text: segment, font, level, start: index });
  }
  const order = bidi.getReorderedIndices(line, embedding);
  return runs
    .sort((a, b) => order.indexOf(a.start) - order.indexOf(b.start))
    .map(({ text, font, level }) => {
      const rightToLeft = level % 2 === 1;
      return { text: rightToLeft === RIGHT_TO_LEFT.test(text) ? text : turnedRound(text), font };
    });
}
