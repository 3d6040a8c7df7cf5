import { Parser } from "htmlparser2";
import { lineCounter } from "../../lineCounter";
import { UnreadableFile } from "../../unreadableFile";

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
  /** All that it holds as written, where that is HTML without CDATA. */
  bareHtml?: string;
}

export interface XmlQuestion {
  line: number;
  element: XmlElement;
  /** The element whose end tag is missing, if any. For "quiz", this stands for whatever questions were lost. */
  unclosed?: "quiz" | "question" | "text";
}

const DEEPEST = 200;
const CHUNK = 1 << 16;
const MOODLE_PARTS = new Set(["text", "file", "feedback", "answer"]);
const CDATA_MARK = /<!\[CDATA\[|\]\]>/g;

/** Each <question> as a small tree, a few at a time, so that a large bank is never one large tree. */
export function* xmlQuestions(xml: string): Generator<XmlQuestion> {
  const lineAt = lineCounter(xml);
  const open: { element: XmlElement; line: number; contentStart: number }[] = [];
  const ready: XmlQuestion[] = [];
  let unclosed: XmlQuestion["unclosed"];
  const parser: Parser = new Parser(
    {
      onopentag(name, attributes) {
        const line = lineAt(parser.startIndex);
        if (open.length >= DEEPEST) throw new UnreadableFile(`Tags nest deeper than the limit of ${DEEPEST}.`, line);
        const element = { name, attributes, children: [], text: "" };
        const parent = open.at(-1)?.element;
        if (name === "question") unclosed = undefined;
        else parent?.children.push(element);
        open.push({ element, line, contentStart: parser.endIndex + 1 });
      },
      ontext(text) {
        const element = open.at(-1)?.element;
        if (element && element.name !== "quiz") element.text += text;
      },
      onclosetag(name, implied) {
        const closed = open.pop();
        if (!closed) return;
        const { element, line, contentStart } = closed;
        if (name === "text" && (implied ? element.children.length > 0 : ranOn(element))) unclosed = name;
        if (holdsBareHtml(element)) element.bareHtml = xml.slice(contentStart, parser.startIndex);
        if (name === "question") {
          if (implied) unclosed = name;
          ready.push({ line, element, unclosed });
        }
        // A last question that was cut has said so already, and <quiz/> is whole.
        if (name === "quiz" && implied && unclosed !== "question" && !xml.endsWith("/>", contentStart)) {
          ready.push({ line, element, unclosed: name });
        }
      },
    },
    { xmlMode: true },
  );
  for (let at = 0; at < xml.length; at += CHUNK) {
    parser.write(xml.slice(at, at + CHUNK));
    yield* ready.splice(0);
  }
  parser.end();
  yield* ready;
}

function holdsBareHtml({ name, children }: XmlElement): boolean {
  return children.length > 0 && (name === "text" || !children.some((each) => MOODLE_PARTS.has(each.name)));
}

/** A CDATA that is never closed takes in all up to the end of the next one. */
function ranOn({ text }: XmlElement): boolean {
  return text.includes("</text>") && text.includes("<![CDATA[");
}

export const childrenNamed = (parent: XmlElement, name: string): XmlElement[] =>
  parent.children.filter((each) => each.name === name);

export const child = (parent: XmlElement, name: string): XmlElement | undefined =>
  parent.children.find((each) => each.name === name);

/** Moodle wraps most values in <text>; converters do not always. */
export function valueOf(element?: XmlElement): string {
  if (!element) return "";
  const { text, bareHtml } = child(element, "text") ?? element;
  return (bareHtml?.replace(CDATA_MARK, "") ?? text).trim();
}
