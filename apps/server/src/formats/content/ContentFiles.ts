import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { realpath, stat } from "node:fs/promises";
import { basename, dirname, isAbsolute, parse, relative, resolve, sep } from "node:path";
import type { PublishedFile } from "@companion/core/contracts/publishing";
import { limits } from "@companion/core/limits";
import { sizeInWords } from "../sizeInWords";
import { UnreadableFile } from "../unreadableFile";
import { type PictureUse, resizePicture } from "./media";

export interface FoundFile {
  path: string;
  /** Relative to the content folder, for messages. */
  shownAs: string;
  size: number;
}

/** A file to upload: a lesson's is streamed from its path, and a resized picture is held in memory. */
export type LocalFile = PublishedFile & ({ purpose: "lesson"; path: string } | { purpose: "picture"; bytes: Buffer });

/** The files that a content folder names. None may lie outside it, by `..` or by a link. */
export class ContentFiles {
  readonly byHash = new Map<string, LocalFile>();
  private readonly readings = new Map<string, Promise<unknown>>();

  constructor(
    private readonly root: string,
    private readonly onReading: (file: FoundFile) => void,
  ) {}

  /** Finds `name` as written in the file `namedIn`. */
  async find(name: string, namedIn: string, maxBytes: number = limits.publishedFileBytes): Promise<FoundFile> {
    if (/^https?:/i.test(name))
      throw new UnreadableFile("Web addresses are never fetched. Put the file in the folder.");
    const written = resolve(this.root, dirname(namedIn), name.replaceAll("\\", "/"));
    const path = await realpath(this.inside(written)).catch(() => null);
    if (!path) throw new UnreadableFile("There is no such file. Check its spelling and letter case.");

    const details = await stat(this.inside(path));
    if (!details.isFile()) throw new UnreadableFile("This is not a file.");
    if (details.size === 0 && !/\.ya?ml$/i.test(name)) throw new UnreadableFile("The file is empty.");
    if (details.size > maxBytes)
      throw new UnreadableFile(`The file is larger than the limit of ${sizeInWords(maxBytes)}.`);
    return { path, shownAs: relative(this.root, written).replaceAll(sep, "/"), size: details.size };
  }

  /** Reads a file once for each use, however many lessons name it. */
  once<Facts>(use: string, file: FoundFile, read: (path: string) => Promise<Facts>): Promise<Facts> {
    const job = `${use} ${file.path}`;
    if (!this.readings.has(job)) this.readings.set(job, read(file.path));
    return this.readings.get(job) as Promise<Facts>;
  }

  async addLessonFile(file: FoundFile): Promise<PublishedFile> {
    this.onReading(file);
    const hash = createHash("sha256");
    for await (const chunk of createReadStream(file.path)) hash.update(chunk as Buffer);
    const published = { sha256: hash.digest("hex"), name: basename(file.shownAs), size: file.size };
    this.byHash.set(published.sha256, { ...published, purpose: "lesson", path: file.path });
    return published;
  }

  /** `picture` is a path, or the bytes of one that a bank embeds. */
  async addPicture(picture: string | Uint8Array, fileName: string, use: PictureUse): Promise<PublishedFile> {
    const bytes = await resizePicture(picture, use);
    const name = `${parse(fileName).name.slice(0, 200)}.webp`;
    const published = { sha256: createHash("sha256").update(bytes).digest("hex"), name, size: bytes.length };
    this.byHash.set(published.sha256, { ...published, purpose: "picture", bytes });
    return published;
  }

  private inside(path: string): string {
    const fromRoot = relative(this.root, path);
    if (fromRoot.split(sep)[0] === ".." || isAbsolute(fromRoot)) {
      throw new UnreadableFile("The file is outside the content folder. Move it inside.");
    }
    return path;
  }
}
