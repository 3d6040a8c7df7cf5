import { createHash } from "node:crypto";
import type { AuthoredQuestion } from "@companion/core/quizzes/authoredQuestion";

/** One question of a file. Reading is put off so that a broken one costs only itself. */
export interface BankEntry {
  line: number;
  /** Its title or first words, by which messages name it. */
  label: string;
  read: (reading: Reading) => AuthoredQuestion;
}

/** Thrown to leave one question out. The message says why. */
export class Skipped extends Error {}

export const unsupported = (type: string): Skipped => new Skipped(`The question type "${type}" is not supported`);

/** What reading one question turns up besides the question. */
export class Reading {
  /** How the question differs from the file. */
  readonly notes = new Set<string>();
  readonly pictures = new Map<string, Uint8Array>();

  note(difference: string): void {
    this.notes.add(difference);
  }

  /** Names a picture by its content, since banks reuse names such as image.png. */
  keepPicture(bytes: Uint8Array, extension: string): string {
    const name = `embedded-${createHash("sha256").update(bytes).digest("hex").slice(0, 16)}.${extension}`;
    this.pictures.set(name, bytes);
    return name;
  }
}

/** Enough of a text to find it by, on one line. */
export function quoted(text: string): string {
  const start = text.slice(0, 200).replace(/\s+/g, " ").trim();
  return `"${start.length > 60 ? `${start.slice(0, 59)}…` : start}"`;
}
