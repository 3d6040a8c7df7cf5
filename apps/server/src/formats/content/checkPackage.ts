import { createReadStream } from "node:fs";
import { text } from "node:stream/consumers";
import { type PackageKind, readPackage } from "../packages/readPackage";
import { UnreadableFile } from "../unreadableFile";
import type { Field } from "./Field";

const PAGE_BYTES_SEARCHED = 5_000_000;
const FILE_BESIDE = /\s(?:src|href)=["'](?![a-z]+:|\/\/|#)([^"'<>]{1,200}\.\w{2,5})["']/i;

/** Checks a zip or a single page before it is uploaded, and notes at `field` what is odd about it. */
export async function checkPackage(field: Field, path: string, kind: PackageKind): Promise<object> {
  const isPage = kind === "interactive" && !/\.zip$/i.test(path);
  const notes = isPage ? await pageNotes(path) : (await readPackage(path, kind)).notes;
  for (const note of notes) field.note(`${field.text()}: ${note}`);
  return {};
}

async function pageNotes(path: string): Promise<string[]> {
  if (!/\.html?$/i.test(path)) throw new UnreadableFile("An interactive lesson's file is an HTML page or a zip.");
  const [, beside] = FILE_BESIDE.exec(await text(createReadStream(path, { end: PAGE_BYTES_SEARCHED }))) ?? [];
  return beside
    ? [`The page names ${beside}, which is not published with it. Zip the page together with its files.`]
    : [];
}
