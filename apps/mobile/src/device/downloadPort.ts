import type { FileLink } from "@companion/core/contracts/files";
import type { LessonType } from "@companion/core/contracts/courses";

export interface LocalFile {
  uri: string;
  /** The lesson's own download folder. */
  folderUri: string;
}

interface Transfer {
  signal: AbortSignal;
  onBytes(received: number): void;
}

export class DiskFull extends Error {}

/** One user's downloads. Each has a folder of its own, named by its id. */
export interface DownloadFolders {
  /** Resolves only when every byte is stored. Throws `DiskFull` for lack of space. */
  fetch(folder: string, link: FileLink, transfer: Transfer): Promise<LocalFile>;
  /** Asked anew each time: iOS moves an app's files when it updates the app. */
  locate(folder: string, fileName: string): Promise<LocalFile | null>;
  list(): Promise<string[]>;
  remove(folder: string): Promise<void>;
}

export interface DownloadPort {
  lessonTypes: readonly LessonType[];
  foldersOf(userId: string): DownloadFolders;
}
