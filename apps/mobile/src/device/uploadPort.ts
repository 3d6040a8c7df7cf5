import type { PickedFile } from "./filePickersPort";

export interface Upload {
  url: string;
  headers: Record<string, string>;
  file: PickedFile;
  signal: AbortSignal;
  onPercent(percent: number): void;
}

/** Posts a file as the multipart field `file`. It resolves with any reply, and rejects when none came. */
export type PostFile = (upload: Upload) => Promise<{ status: number; body: string }>;
