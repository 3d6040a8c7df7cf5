import type { AlreadyPublished } from "@companion/core/contracts/publishing";
import type { Findings } from "../findings";
import type { ContentFiles } from "./ContentFiles";

/** What every part of one folder's reading shares. */
export interface FolderReading {
  files: ContentFiles;
  findings: Findings;
  published: AlreadyPublished;
  skipUnsupported: boolean;
  /** Of the files that are not Unicode. */
  encoding?: string;
}
