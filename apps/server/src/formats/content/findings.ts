export interface Finding {
  /** Relative to the content folder. */
  file: string;
  line: number | null;
  reason: string;
}

/** Reading goes on past a fault, so that an author sees all of them at once. */
export interface Findings {
  /** Any of these stops the publish. */
  faults: Finding[];
  /** Published all the same, but worth the author's eye. */
  notes: Finding[];
}

/** Thrown about a file that a field names, and reported at that field's line. */
export class FileFault extends Error {}

export function describeFinding({ file, line, reason }: Finding): string {
  return `${file}${line === null ? "" : `:${line}`}: ${reason}`;
}

export function inFileOrder(findings: Finding[]): Finding[] {
  return findings.toSorted((a, b) => a.file.localeCompare(b.file) || (a.line ?? 0) - (b.line ?? 0));
}
