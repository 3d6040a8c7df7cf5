import { readFile } from "node:fs/promises";
import { parse } from "node:path";
import type { AlreadyPublished, PublishedFile } from "@companion/core/contracts/publishing";
import { limits } from "@companion/core/limits";
import { UnreadableFile } from "../unreadableFile";
import type { ContentFiles } from "./ContentFiles";
import type { Field } from "./Field";
import type { Findings } from "../findings";
import { type PictureUse, resizePicture } from "./media";
import { readYaml } from "./readYaml";

/** What every part of one folder's reading shares. */
export interface Reading {
  files: ContentFiles;
  findings: Findings;
  published: AlreadyPublished;
  skipUnsupported: boolean;
  /** Of the files that are not Unicode. */
  encoding?: string;
}

export async function openYaml({ files, findings, encoding }: Reading, file: string): Promise<Field | null> {
  try {
    const { path } = await files.find(file, ".", limits.contentFileBytes);
    return readYaml(await readFile(path), file, findings, encoding);
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error;
    findings.faults.push({ file, line: error.line ?? null, reason: error.message });
    return null;
  }
}

export function readPicture({ files }: Reading, field: Field, use: PictureUse): Promise<PublishedFile | null> {
  return field.attempt(async () => {
    const { path } = await files.find(field.text() ?? "", field.file);
    return files.addPicture(await resizePicture(path, use), `${parse(path).name}.webp`);
  });
}
