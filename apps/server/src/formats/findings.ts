export interface Finding {
  file: string;
  line: number | null;
  reason: string;
}

/** Reading goes on past a fault, so that an author sees all of them at once. */
export interface Findings {
  /** Any of these stops the command, and nothing is kept. */
  faults: Finding[];
  /** Kept all the same, but worth the author's eye. */
  notes: Finding[];
}

export function describeFinding({ file, line, reason }: Finding): string {
  return `${file}${line === null ? "" : `:${line}`}: ${reason}`;
}

export function inFileOrder(findings: Finding[]): Finding[] {
  return findings.toSorted((a, b) => a.file.localeCompare(b.file) || (a.line ?? 0) - (b.line ?? 0));
}
