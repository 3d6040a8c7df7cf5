export interface PickedFile {
  name: string;
  /** Null when the system does not say. */
  size: number | null;
  /** A file address on a phone; the file itself in a browser. */
  source: string | Blob;
}

/** "photos" is the gallery without its videos. */
export type FileSource = "gallery" | "photos" | "documents";

/** No files when the learner backs out, and "denied" when they refuse access. */
export type PickFiles = (from: FileSource, most: number) => Promise<PickedFile[] | "denied">;
