import { compile, type DomNode, type FormatCallback } from "html-to-text";

/** The text of a piece of HTML, and what text cannot carry. */
export interface Readable {
  text: string;
  pictures: { source: string; description: string }[];
  /** Sounds, films and attached files. */
  lost: string[];
}

const SCRIPTS = { sup: ["^", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻"], sub: ["_", "₀₁₂₃₄₅₆₇₈₉₊₋"] } as const;
const DIGITS = "0123456789+-";
const LIST_STYLES: Record<string, string> = {
  "lower-alpha": "a",
  "upper-alpha": "A",
  "lower-roman": "i",
  "upper-roman": "I",
};
const MEDIA = ["audio", "video", "iframe", "object", "embed", "svg", "math", "script"];

const found = (builder: object): Readable => (builder as { metadata: Readable }).metadata;
const attribute = (element: DomNode, name: string): string => String(element.attribs?.[name] ?? "").trim();
const textOf = (node: DomNode): string => node.data ?? node.children.map(textOf).join("");

const formatters: Record<string, FormatCallback> = {
  picture(element, _walk, builder) {
    found(builder).pictures.push({ source: attribute(element, "src"), description: attribute(element, "alt") });
  },
  media(element, _walk, builder) {
    found(builder).lost.push(`Its <${element.name}> content`);
  },
  link(element, walk, builder) {
    const address = attribute(element, "href");
    walk(element.children, builder);
    if (address.startsWith("@@PLUGINFILE@@/")) found(builder).lost.push(`The file ${address.split("/").at(-1)}`);
    else if (/^https?:/i.test(address) && address !== textOf(element).trim()) builder.addInline(` (${address})`);
  },
  // Without this, 10<sup>2</sup> would read 102.
  script(element, _walk, builder) {
    const [mark, small] = SCRIPTS[element.name as keyof typeof SCRIPTS];
    const text = textOf(element).trim();
    if (/^[\d+-]*$/.test(text)) builder.addInline(text.replace(/./g, (digit) => small.charAt(DIGITS.indexOf(digit))));
    else if (/^(st|nd|rd|th|[®™])$/.test(text)) builder.addInline(text);
    else builder.addInline(text.length > 1 ? `${mark}(${text})` : mark + text);
  },
  cell(element, walk, builder) {
    if (element.parent?.children.find((sibling) => sibling.type === "tag") !== element) builder.addInline(" | ");
    walk(element.children, builder);
  },
  // Editors wrap each cell's text in a paragraph, which would put every cell on a line of its own.
  cellParagraph(element, walk, builder) {
    walk(element.children, builder);
    builder.addInline(" ");
  },
  // Options may name the items by letter, and editors ask for letters by a style.
  steps(element, walk, builder, options) {
    const type = LIST_STYLES[/(lower|upper)-(alpha|roman)/.exec(attribute(element, "style"))?.[0] ?? ""];
    const attribs = { type, ...element.attribs };
    builder.options.formatters?.orderedList?.({ ...element, attribs }, walk, builder, options);
  },
};

const formatted = (format: string, names: string[], options = {}): { selector: string; format: string }[] =>
  names.map((selector) => ({ selector, format, options }));

const convert = compile({
  wordwrap: false,
  whitespaceCharacters: " \t\r\n\f\u200b",
  baseElements: { selectors: [] },
  limits: { maxInputLength: Infinity },
  formatters,
  selectors: [
    ...formatted("picture", ["img"]),
    ...formatted("link", ["a"]),
    ...formatted("media", MEDIA),
    ...formatted("script", ["sup", "sub"]),
    ...formatted("cell", ["td", "th"]),
    ...formatted("cellParagraph", ["td > p", "th > p"]),
    ...formatted("steps", ["ol"]),
    ...formatted("skip", ["style", "head", "xml"]),
    ...formatted("block", ["hr", "blockquote", "h1", "h2", "h3", "h4", "h5", "h6"]),
    ...formatted("block", ["tr", "dt", "dd", "caption", "figcaption", "span.multilang"], {
      leadingLineBreaks: 1,
      trailingLineBreaks: 1,
    }),
    ...formatted("unorderedList", ["ul"], { itemPrefix: "• " }),
  ],
});

/** Editors indent code with no-break spaces. Anywhere else, a run of them is one space. */
function withPlainSpaces(line: string): string {
  return line.trimEnd().replace(/[ \u00a0]+/g, (run, at: number) => {
    if (!run.includes("\u00a0")) return run;
    return at > 0 ? " " : " ".repeat(run.length > 1 ? run.length : 0);
  });
}

export function htmlText(html: string): Readable {
  const readable: Readable = { text: "", pictures: [], lost: [] };
  const text = (convert as (html: string, metadata: Readable) => string)(html, readable);
  const lines = text.split("\n").map(withPlainSpaces);
  const tidy = lines.join("\n").replace(/\n{3,}/g, "\n\n");
  return { ...readable, text: tidy.trim() };
}
