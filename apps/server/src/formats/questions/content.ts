import { extname } from "node:path";
import { unescape } from "node:querystring";
import type { Readable } from "./htmlText";
import { type Markup, readable } from "./markup";
import { quoted, type Reading } from "./reading";

/** Marked-up text, with the files that the bank embeds beside it (base64, by name). */
export interface Content extends Markup {
  files?: ReadonlyMap<string, string>;
}

const PICTURE_TYPE = /^(png|jpe?g|gif|webp|svg)$/i;
const DATA_ADDRESS = /^data:image\/([a-z]+)(?:\+xml)?;base64,/i;

/** For a prompt or an option, which shows one picture. A picture that cannot show leaves its description. */
export function textAndPicture(content: Content, reading: Reading): { text: string; image?: string } {
  const { text, pictures } = noteLosses(readable(content), reading);
  let image: string | undefined;
  for (const { source } of pictures) {
    if (image) reading.note(`Only one picture shows in one place, so ${pictureName(source)} is left out`);
    else image = keep(source, content, reading);
  }
  return { text: text || (pictures[0]?.description ?? ""), image };
}

/** For feedback and matching rows, which show no picture. */
export function textAlone(content: Content | undefined, reading: Reading): string {
  if (!content) return "";
  const { text, pictures } = noteLosses(readable(content), reading);
  for (const { source } of pictures) {
    reading.note(`Feedback and matching rows show no picture, so ${pictureName(source)} is left out`);
  }
  return text || (pictures[0]?.description ?? "");
}

function noteLosses(found: Readable, reading: Reading): Readable {
  for (const part of found.lost) reading.note(`${part} is left out: questions hold text and pictures`);
  return found;
}

function keep(source: string, { files }: Content, reading: Reading): string | undefined {
  const inline = DATA_ADDRESS.exec(source);
  const name = fileName(source);
  const base64 = inline ? source.slice(inline[0].length) : files?.get(name);
  const type = inline?.[1] ?? extname(name).slice(1);
  if (/^(https?:)?\/\//i.test(source)) {
    reading.note(`The picture at ${quoted(source)} is left out: web addresses are never fetched`);
  } else if (!base64?.trim()) {
    reading.note(`The picture ${pictureName(source)} is missing from the file`);
  } else if (!PICTURE_TYPE.test(type)) {
    reading.note(`The picture ${pictureName(source)} is left out: it is not PNG, JPEG, GIF, WebP or SVG`);
  } else {
    return reading.keepPicture(Buffer.from(base64, "base64"), type.toLowerCase());
  }
  return undefined;
}

const fileName = (source: string): string => unescape(source.slice(source.lastIndexOf("/") + 1).split("?")[0] ?? "");
const pictureName = (source: string): string =>
  DATA_ADDRESS.test(source) ? "an embedded one" : quoted(fileName(source));
