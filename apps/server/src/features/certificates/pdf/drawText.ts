import { evenWeight, fontNamed, type Weight } from "./fonts";
import { textRuns, type TextRun } from "./textRuns";

type Document = PDFKit.PDFDocument;

export interface TextBox {
  /** The middle of the box, which the text is centred on. */
  x: number;
  y: number;
  width: number;
  /** One line at full size, unless given. */
  height?: number;
  size: number;
  color: string;
  weight?: Weight;
}

const LINE_HEIGHT = 1.3;
const SHRINK = 0.9;
/** From the middle of a line down to its baseline, as a share of the type size. */
const BASELINE_DROP = 0.35;
const words = new Intl.Segmenter("en", { granularity: "word" });

const LATIN = /^[\p{Script=Latin}\p{Script=Common}]*$/u;

/** Given any features at all, PDFKit shapes a run whole. Word by word, Arabic comes out in disorder. */
function shapingOf({ text }: TextRun): PDFKit.Mixins.TextOptions {
  // With `ccmp`, the font draws ị as two glyphs, and a search of the PDF then finds a bare i.
  const features = (LATIN.test(text) ? { ccmp: false } : {}) as unknown as [];
  return { features, lineBreak: false, baseline: "alphabetic" };
}

function withFont(document: Document, { font }: TextRun, size: number): Document {
  // PDFKit takes a font that is already parsed, though its types do not say so.
  return document
    .registerFont(font, fontNamed(font) as unknown as Buffer)
    .font(font)
    .fontSize(size);
}

function widthOf(document: Document, runs: TextRun[], size: number): number {
  return runs.reduce((sum, run) => sum + withFont(document, run, size).widthOfString(run.text, shapingOf(run)), 0);
}

/** Breaks the text into lines, at the largest size at which all of it fits the box. */
function fit(document: Document, text: string, weight: Weight, box: TextBox): { lines: string[]; size: number } {
  const measured = Array.from(words.segment(text), ({ segment }) => ({
    word: segment,
    widthPerPoint: widthOf(document, textRuns(segment, weight), 1),
  }));
  for (let size = box.size; ; size *= SHRINK) {
    const lines: { text: string; width: number }[] = [];
    for (const { word, widthPerPoint } of measured) {
      const line = lines.at(-1);
      const width = widthPerPoint * size;
      if (line && line.width + width <= box.width) {
        line.text += word;
        line.width += width;
      } else {
        lines.push({ text: word, width });
      }
    }
    const shortEnough = lines.length * size * LINE_HEIGHT <= (box.height ?? box.size * LINE_HEIGHT);
    if (shortEnough && lines.every(({ width }) => width <= box.width)) {
      return { lines: lines.map((line) => line.text.trim()), size };
    }
  }
}

/** Draws text of any script, centred in its box. Nothing is cut off: long text wraps, then shrinks. */
export function drawText(document: Document, text: string, box: TextBox): void {
  // No font here has emoji, which would print as empty boxes.
  const printable = text
    .normalize()
    .replace(/\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F/gu, "")
    .replace(/\s+/g, " ");
  const weight = evenWeight(printable, box.weight ?? "regular");
  const { lines, size } = fit(document, printable, weight, box);
  document.fillColor(box.color);
  lines.forEach((line, index) => {
    const runs = textRuns(line, weight);
    const y = box.y + size * ((index - (lines.length - 1) / 2) * LINE_HEIGHT + BASELINE_DROP);
    let x = box.x - widthOf(document, runs, size) / 2;
    for (const run of runs) {
      withFont(document, run, size).text(run.text, x, y, shapingOf(run));
      x += widthOf(document, [run], size);
    }
  });
}
