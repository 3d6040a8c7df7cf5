/** What a reader has to say of one line. It does not know the file's name. */
export interface Remark {
  line: number;
  reason: string;
}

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

const SHOWN_AT_MOST = 200;

export function describeFindings(findings: Finding[]): string {
  const more = findings.length > SHOWN_AT_MOST ? [`…and ${findings.length - SHOWN_AT_MOST} more.`] : [];
  return [...findings.slice(0, SHOWN_AT_MOST).map(describeFinding), ...more].join("\n");
}
