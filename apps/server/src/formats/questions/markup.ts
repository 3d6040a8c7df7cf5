import { htmlText, type Readable } from "./htmlText";
import { markdownAsHtml } from "./markdown";
import { Skipped } from "./reading";

/** `auto` is Moodle's default: typed text, in which HTML also works. */
export type TextFormat = "html" | "auto" | "markdown" | "plain";

export interface Markup {
  source: string;
  format: TextFormat;
}

const MOST_TAGS = 2_000;
const TAG_START = /<(\/?)([a-z][a-z0-9:]*)(?=[\s/>])/gi;
/** A > inside quotes, as in alt="a > b", does not end the tag. */
const ATTRIBUTES = String.raw`[^<>=]*(?:=(?:"[^"<]*"|(?!"[^"<]*"))[^<>=]*)*`;
const TOKEN = new RegExp(
  String.raw`<(/?)([a-z][a-z0-9:]*)(?:[\s/]${ATTRIBUTES})?>|<(?!!--|!\[)|&(?!#?\w{1,32};)`,
  "gi",
);
/** A block's tag with the line ends that only lay it out, any other tag, or a line end that was meant. */
const TAG_OR_BREAK = /\n?<\/?(?:p|br|div|[uod]l|li|pre|table|t[rdh]|tbody|thead|h\d)\b[^<>]*>\n?|<[^<>]*>|\n/gi;
const ENTITY = /&#?\w{1,32};/;
const words = (list: string): Set<string> => new Set(list.split(" "));
const FORMATTING = words(
  "a abbr audio b big blockquote caption center cite code colgroup dd div dl dt em figcaption figure font " +
    "h1 h2 h3 h4 h5 h6 i iframe kbd li mark o:p ol p pre s samp small span strike strong sub sup " +
    "table tbody td tfoot th thead tr tt u ul var video",
);
const EMPTY_ELEMENTS = words("br hr img col source track wbr embed meta link");
const END_TAG_OPTIONAL = words("p li td th tr dt dd");

const asTyped = ({ source }: Markup): Readable => ({ text: source.trim(), pictures: [], lost: [] });

/** HTML becomes text. What only looks like it, such as "the <html> tag" or "a<b", stays as typed. */
export function readable(markup: Markup): Readable {
  if (markup.format === "plain") return asTyped(markup);
  const source = markup.format === "markdown" ? markdownAsHtml(markup.source) : markup.source;
  const declared = markup.format === "html";
  if (!/[<&]/.test(source)) return asTyped({ ...markup, source });
  const { html, tags } = escapeLookalikes(source, declared);
  if (tags > MOST_TAGS) throw new Skipped(`One of its texts is over the limit of ${MOST_TAGS} HTML tags`);
  if (tags === 0 && !ENTITY.test(source)) return asTyped({ ...markup, source });
  return htmlText(declared ? html : html.replace(TAG_OR_BREAK, (token) => (token === "\n" ? "<br>" : token)));
}

function escapeLookalikes(source: string, declared: boolean): { html: string; tags: number } {
  const seen = new Set<string>();
  for (const [, slash, name] of source.matchAll(TAG_START)) seen.add(`${slash}${name}`.toLowerCase());
  const isPaired = (name: string): boolean => seen.has(name) && seen.has(`/${name}`);
  const startsWithTag = source.trimStart().startsWith("<");

  function isMarkup(tag: string, name: string, at: number): boolean {
    if (isPaired(name)) return declared || FORMATTING.has(name);
    if (name === "li" && (isPaired("ul") || isPaired("ol"))) return true;
    if (!EMPTY_ELEMENTS.has(name)) return declared && startsWithTag && END_TAG_OPTIONAL.has(name);
    if (name === "img") return /\ssrc\s*=/i.test(tag);
    const standsAsAWord =
      source[at - 1] === " " && /^( \p{Ll}|[?.,])/u.test(source.slice(at + tag.length, at + tag.length + 2));
    return declared || ((name === "br" || name === "hr") && !standsAsAWord);
  }

  let tags = 0;
  const html = source.replace(TOKEN, (token: string, _slash, name: string | undefined, at: number) => {
    if (!name || !isMarkup(token, name.toLowerCase(), at)) return token === "&" ? "&amp;" : `&lt;${token.slice(1)}`;
    tags += 1;
    return token;
  });
  return { html, tags };
}
