import type { Content } from "../content";
import type { TextFormat } from "../markup";
import { childrenNamed, valueOf, type XmlElement } from "./xmlQuestions";

const FORMATS = new Map<string | undefined, TextFormat>([
  ["html", "html"],
  ["moodle_auto_format", "auto"],
  ["markdown", "markdown"],
  ["plain_text", "plain"],
]);

/** An element's text, in the format that it names or else the inherited one, with the files that it embeds. */
export function xmlContent(element: XmlElement | undefined, inherited: TextFormat): Content {
  const files = element ? childrenNamed(element, "file") : [];
  return {
    source: valueOf(element),
    format: FORMATS.get(element?.attributes.format) ?? inherited,
    files: new Map(files.map((file) => [file.attributes.name ?? "", file.text])),
  };
}
