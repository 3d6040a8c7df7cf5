import type { Markup, TextFormat } from "../markup";

const ESCAPE = /\\([~=#{}:n\\])/g;
const FORMAT = /^\s*\[(html|moodle|plain|markdown)\]/;

/** A stretch of a GIFT file. Control characters are looked for in `syntax`, where escaped ones are blanked out. */
export class GiftText {
  constructor(
    private readonly raw: string,
    readonly syntax = raw.replace(ESCAPE, "__"),
  ) {}

  slice(start: number, end?: number): GiftText {
    return new GiftText(this.raw.slice(start, end), this.syntax.slice(start, end));
  }

  trimStart(): GiftText {
    return this.slice(this.raw.length - this.raw.trimStart().length);
  }

  /** The parts before and after the first `mark`. */
  cut(mark: RegExp): [GiftText, GiftText | undefined] {
    const found = mark.exec(this.syntax);
    return found ? [this.slice(0, found.index), this.slice(found.index + found[0].length)] : [this, undefined];
  }

  get text(): string {
    return this.raw.replace(ESCAPE, (_, character: string) => (character === "n" ? "\n" : character));
  }

  /** The text in the format that it names, such as [html], or else in the question's. */
  markup(inherited: TextFormat): Markup {
    const [prefix = "", named] = FORMAT.exec(this.syntax) ?? [];
    const format = named === "moodle" ? "auto" : ((named as TextFormat | undefined) ?? inherited);
    return { source: this.text.slice(prefix.length), format };
  }
}
